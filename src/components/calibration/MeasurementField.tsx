import type { ReactElement } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MeasurableConstant, Measurement } from '../../services/calculation/calibration';
import type { SampleTexts } from '../../services/library/sampleForm';
import { Button, FormNumberField, ListRow, RowGroup } from '../ui';
import type { SampleFormState } from './SampleSizeFields';

export function getMeasurementFieldName({ name }: MeasurableConstant): `measurements.${string}` {
  return `measurements.${name}`;
}

interface MeasurementFieldProps {
  form: SampleFormState;
  constant: MeasurableConstant;
  /** Undefined until the sample has a size. */
  measurement: Measurement | undefined;
  next?: FieldPath<SampleTexts>;
  isOmitted: boolean;
  /** Without it, the part cannot be omitted. */
  onToggleOmitted?: () => void;
}

export function MeasurementField(props: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const { form, constant, measurement, next, isOmitted, onToggleOmitted } = props;
  const fieldName = getMeasurementFieldName(constant);
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: fieldName,
  });
  const name = constant.calibration.measurementLabel;
  const isBlank = field.value === '';

  function getErrorText(): string | undefined {
    const error = measurement?.error;
    // A half-typed length is always impossible, so errors wait until the field has been left.
    if (!error || fieldState.error || !(fieldState.isTouched || formState.isSubmitted)) {
      return undefined;
    }
    if (error.code === 'required' && !formState.isSubmitted) return undefined;
    return t(`calibration.errors.${error.code}`, { ...error, name, length: field.value });
  }

  const toggleButton = onToggleOmitted && (
    <Button
      variant="text"
      label={t(`calibration.measurements.${isOmitted ? 'restore' : 'omit'}`)}
      accessibilityLabel={t(`calibration.measurements.${isOmitted ? 'restore' : 'omit'}Label`, {
        name,
      })}
      onPress={onToggleOmitted}
    />
  );
  if (isOmitted) {
    return (
      <RowGroup>
        <ListRow
          title={name}
          subtitle={t('calibration.measurements.omitted')}
          color="textMuted"
          trailing={toggleButton}
        />
      </RowGroup>
    );
  }
  const lengthMm = measurement?.lengthMm ?? null;
  return (
    <FormNumberField
      form={form}
      name={fieldName}
      next={next}
      kind="length"
      label={name}
      placeholder={lengthMm === null ? '' : t('calibration.measurements.current', { lengthMm })}
      suffix={isBlank && toggleButton ? undefined : 'mm'}
      trailing={isBlank && toggleButton}
      error={getErrorText()}
    />
  );
}
