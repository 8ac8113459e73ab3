import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PRICE_MODES, type DoorFormValues } from '../../services/doors/formSchema';
import { FormNumberField, FormSegmentedControl, Row } from '../ui';
import type { DoorFormControl } from './useDoorForm';

interface PriceFieldsProps {
  form: DoorFormControl;
  mode: DoorFormValues['priceOverride']['mode'];
}

export function PriceFields({ form, mode }: PriceFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormSegmentedControl
        form={form}
        name="priceOverride.mode"
        label={t('doors.price.title')}
        options={PRICE_MODES.map((value) => ({ value, label: t(`doors.price.modes.${value}`) }))}
      />
      {mode !== 'margin' && (
        <Row align="flex-start">
          <FormNumberField
            form={form}
            name="priceOverride.amount"
            kind="money"
            label={t(`doors.price.${mode}`)}
            next={mode === 'perM2' ? 'priceOverride.minAreaM2' : undefined}
            style={styles.field}
          />
          {mode === 'perM2' && (
            <FormNumberField
              form={form}
              name="priceOverride.minAreaM2"
              kind="decimal"
              label={t('doors.price.minArea')}
              suffix="m²"
              style={styles.field}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
