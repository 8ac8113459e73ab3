import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoorModelInput } from '../../services/api/records';
import type { SampleSize } from '../../services/calculation/calibration';
import type { SampleTexts } from '../../services/library/sampleForm';
import { FormNumberField, FormSegmentedControl, Row, Section } from '../ui';

export type SampleFormState = UseFormReturn<SampleTexts, unknown, SampleSize>;

interface SampleSizeFieldsProps {
  form: SampleFormState;
  model: DoorModelInput;
  hasDirection: boolean;
  /** The field after the last size. */
  next?: FieldPath<SampleTexts>;
}

export function SampleSizeFields(props: SampleSizeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, model, hasDirection, next } = props;
  const fields: { name: FieldPath<SampleTexts>; label: string }[] = [
    { name: 'widthMm', label: t('calibration.size.width') },
    { name: 'heightMm', label: t('calibration.size.height') },
    ...model.parameters.map(({ name, label }) => ({
      name: `parameters.${name}` as const,
      label: t('doors.form.sizeLabel', { name: label || name }),
    })),
  ];
  return (
    <Section title={t('calibration.size.title')}>
      <Row wrap align="flex-start">
        {fields.map(({ name, label }, index) => (
          <FormNumberField
            key={name}
            form={form}
            name={name}
            next={fields[index + 1]?.name ?? next}
            kind="length"
            size="large"
            label={label}
            style={styles.field}
          />
        ))}
      </Row>
      {hasDirection && (
        <FormSegmentedControl
          form={form}
          name="opensInward"
          label={t('doors.options.direction')}
          options={[
            { value: false, label: t('doors.options.outward') },
            { value: true, label: t('doors.options.inward') },
          ]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: '40%', flexGrow: 1 } });
