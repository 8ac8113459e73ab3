import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { DoorModelInput } from '../../services/api/records';
import type { DoorError } from '../../services/calculation/door';
import type { DoorFormValues } from '../../services/doors/formSchema';
import type { DoorPreview } from '../../services/doors/previewDoor';
import { FieldMessage, NumberField, Row, useFieldErrorText } from '../ui';
import { useDoorErrorText } from './useDoorErrorText';
import type { DoorFormControl } from './useDoorForm';

type SizeFieldName = 'widthMm' | 'heightMm' | `parameters.${string}`;

/** Returns the field that `error` belongs to, or null for an error of the parts or options. */
export function getErrorFieldName(error: DoorError): SizeFieldName | null {
  if (error.code === 'widthOutOfRange') return 'widthMm';
  if (error.code === 'heightOutOfRange') return 'heightMm';
  return error.code === 'parameterOutOfRange' ? `parameters.${error.name}` : null;
}

interface SizeFieldProps {
  form: DoorFormControl;
  name: SizeFieldName;
  nextName: SizeFieldName | undefined;
  title: string;
  placeholder: string | undefined;
  isInvalid: boolean;
  isWide: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

function SizeField(props: SizeFieldProps): ReactElement {
  const { form, name, nextName, title, isWide, onFocusChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const label = t('doors.form.sizeLabel', { name: title });
  // A colleague may add a parameter to the model while the form is open.
  const { field } = useController({ control: form.control, name, defaultValue: '' });
  const { ref, value, onChange } = field;
  return (
    <NumberField
      {...fieldProps}
      ref={ref}
      aria-label={label}
      // A third of a small screen has no room for a parameter's name and its unit.
      label={!isWide && name.startsWith('parameters.') ? title : label}
      kind="length"
      size="large"
      value={value}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={() => (nextName ? form.setFocus(nextName) : Keyboard.dismiss())}
      style={isWide ? styles.wideField : styles.field}
    />
  );
}

interface SizeFieldsProps {
  form: DoorFormControl;
  values: DoorFormValues;
  model: DoorModelInput;
  preview: DoorPreview;
  /** `typed` leaves out the fields that are still blank. */
  shownErrors: 'none' | 'typed' | 'all';
  isCompact: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

/** The width, the height and the model's parameters, with their errors under the row. */
export function SizeFields(props: SizeFieldsProps): ReactElement {
  const { form, values, model, preview, shownErrors, isCompact, onFocusChange } = props;
  const { t } = useTranslation();
  const getFieldErrorText = useFieldErrorText();
  const getDoorErrorText = useDoorErrorText();
  const fields: { name: SizeFieldName; title: string; text?: string; defaultMm?: number | null }[] =
    [
      { name: 'widthMm', title: t('doors.form.widthName'), text: values.widthMm },
      { name: 'heightMm', title: t('doors.form.heightName'), text: values.heightMm },
      ...model.parameters.map(({ name, label }) => ({
        name: `parameters.${name}` as const,
        title: label || name,
        text: values.parameters[name],
        defaultMm: preview.parameterDefaultsMm[name],
      })),
    ];

  const messages = fields.map(({ name, title, text }) => {
    if (shownErrors === 'none' || preview.result) return undefined;
    const rangeError = preview.errors.find((error) => getErrorFieldName(error) === name);
    if (rangeError) return getDoorErrorText(rangeError);
    const message = getFieldErrorText(preview.sizeMessages[name]);
    if (!message || (!text && shownErrors === 'typed')) return undefined;
    return t('doors.form.fieldError', { name: title, message });
  });

  const defaultedTitles = fields
    .filter(({ text, defaultMm }) => !text && typeof defaultMm === 'number')
    .map(({ title }) => title);

  return (
    <View>
      <Row wrap align="flex-end">
        {fields.map(({ name, title, defaultMm }, index) => (
          <SizeField
            key={name}
            form={form}
            name={name}
            nextName={fields[index + 1]?.name}
            title={title}
            placeholder={defaultMm?.toString()}
            isInvalid={messages[index] !== undefined}
            isWide={fields.length % 3 !== 0}
            onFocusChange={onFocusChange}
          />
        ))}
      </Row>
      {fields.map(({ name }, index) => (
        <FieldMessage key={name} error={messages[index]} />
      ))}
      {defaultedTitles.length > 0 && !isCompact && (
        <FieldMessage hint={t('doors.form.defaultUsed', { names: defaultedTitles.join(', ') })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '30%' },
  wideField: { flexGrow: 1, flexBasis: '45%' },
});
