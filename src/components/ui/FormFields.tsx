import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { Select, type SelectProps } from './Select';
import { Stepper, type StepperProps } from './Stepper';
import { TextField, type TextFieldProps } from './TextField';
import { useAsyncPress, type PressHandler } from './useAsyncPress';
import { useFieldErrorText } from './useFieldErrorText';

interface FieldBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Name;
}

export interface TextBinding<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  /** The field that the keyboard's Next key moves to. */
  next?: FieldPath<Values>;
  /** Runs on the keyboard's Done key. */
  onSubmit?: PressHandler;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText'>;
type BoundTextProps = Omit<TextFieldProps, 'label'> &
  Pick<NumberFieldProps, 'value' | 'onChangeText'>;

/** Returns the props that connect a text input to a form field. */
export function useTextBinding<Values extends FieldValues, Output>({
  form,
  name,
  next,
  onSubmit,
}: TextBinding<Values, Output>): BoundTextProps {
  const { field, fieldState } = useController({ control: form.control, name });
  const getErrorText = useFieldErrorText();
  const { handlePress: submitForm } = useAsyncPress(onSubmit);
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: getErrorText(fieldState.error?.message),
    ...(next && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    }),
    ...(onSubmit && !next && { returnKeyType: 'done', onSubmitEditing: submitForm }),
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  next,
  onSubmit,
  ...fieldProps
}: TextBinding<Values, Output> & Unbound<TextFieldProps>): ReactElement {
  const boundProps = useTextBinding({ form, name, next, onSubmit });
  return <TextField {...boundProps} {...fieldProps} error={fieldProps.error ?? boundProps.error} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  form,
  name,
  next,
  onSubmit,
  ...fieldProps
}: TextBinding<Values, Output> & Unbound<NumberFieldProps>): ReactElement {
  const boundProps = useTextBinding({ form, name, next, onSubmit });
  return (
    <NumberField {...boundProps} {...fieldProps} error={fieldProps.error ?? boundProps.error} />
  );
}

export function FormStepper<Values extends FieldValues, Output>({
  form,
  name,
  ...stepperProps
}: FieldBinding<Values, Output> & Unbound<StepperProps>): ReactElement {
  const { value, onChangeText, error } = useTextBinding({ form, name });
  return <Stepper value={value} onChangeText={onChangeText} error={error} {...stepperProps} />;
}

export function FormSelect<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  form,
  name,
  ...selectProps
}: FieldBinding<Values, Output, Name> &
  Unbound<SelectProps<FieldPathValue<Values, Name>>>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const getErrorText = useFieldErrorText();
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      error={getErrorText(fieldState.error?.message)}
      {...selectProps}
    />
  );
}

export function FormSegmentedControl<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  form,
  name,
  ...controlProps
}: FieldBinding<Values, Output, Name> &
  Unbound<SegmentedControlProps<FieldPathValue<Values, Name>>>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <SegmentedControl value={field.value} onChange={field.onChange} showsLabel {...controlProps} />
  );
}
