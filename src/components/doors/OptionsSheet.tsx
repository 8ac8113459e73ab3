import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ModelOptions } from '../../services/doors/modelOptions';
import type { DoorPreview } from '../../services/doors/previewDoor';
import { Button, FormTextField, Row, Sheet } from '../ui';
import { MaterialFields } from './MaterialFields';
import { ModelFields } from './ModelFields';
import { OpeningFields } from './OpeningFields';
import { PriceFields } from './PriceFields';
import { PriceStat } from './PriceStat';
import type { DoorFormState } from './useDoorForm';

interface SheetProps {
  state: DoorFormState;
  onClose: () => void;
}

interface OptionsSheetProps extends SheetProps {
  modelOptions: ModelOptions;
  preview: DoorPreview;
}

/** The door's materials, opening, price and note. Changes apply to the form at once. */
export function OptionsSheet(props: OptionsSheetProps): ReactElement {
  const { state, modelOptions, preview, onClose } = props;
  const { form, values, records } = state;
  const { t } = useTranslation();

  async function closeIfValid(): Promise<void> {
    if (await form.trigger(['priceOverride', 'note'])) onClose();
  }

  return (
    <Sheet
      title={t('doors.form.options')}
      onClose={onClose}
      footer={
        <Row gap="md">
          <PriceStat
            pricing={preview.pricing}
            isOwnPrice={values.priceOverride.mode !== 'margin'}
          />
          <Button label={t('common.done')} onPress={closeIfValid} style={styles.doneButton} />
        </Row>
      }
    >
      <MaterialFields
        form={form}
        values={values}
        system={records.system}
        hasGlass={modelOptions.hasGlass}
      />
      <OpeningFields form={form} modelOptions={modelOptions} elevation={preview.elevation} />
      <PriceFields form={form} mode={values.priceOverride.mode} />
      <FormTextField form={form} name="note" label={t('doors.options.note')} multiline />
    </Sheet>
  );
}

/** The door's label, system and model. */
export function IdentitySheet({ state, onClose }: SheetProps): ReactElement {
  const { form, values, records, otherDoors, changeModel } = state;
  const { t } = useTranslation();
  const labelKey = values.label.trim().toLowerCase();
  const isLabelInUse = otherDoors.some(({ label }) => label.toLowerCase() === labelKey);

  async function closeIfValid(): Promise<void> {
    if (await form.trigger('label')) onClose();
  }

  return (
    <Sheet
      title={t('doors.form.identity')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={closeIfValid} />}
    >
      <FormTextField
        form={form}
        name="label"
        label={t('doors.form.label')}
        hint={isLabelInUse ? t('doors.form.labelInUse') : undefined}
        autoCorrect={false}
        selectTextOnFocus
        onSubmit={closeIfValid}
      />
      <ModelFields records={records} onChange={changeModel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ doneButton: { width: '48%' } });
