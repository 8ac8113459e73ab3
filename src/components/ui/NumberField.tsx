import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { formatFieldNumber, parseFieldNumber, type NumberKind } from '../../services/forms';
import { TextField, type TextFieldProps } from './TextField';

const SUFFIXES: Partial<Record<NumberKind, string>> = { money: '₫', percent: '%' };
const FRACTIONAL_KINDS: NumberKind[] = ['decimal', 'measure', 'percent'];
// Only Android's numeric keypad has a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps extends TextFieldProps {
  kind: NumberKind;
  /** Offers a keypad with a minus sign. */
  isSigned?: boolean;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field with a numeric keypad. On blur it shows the number as it was understood. */
export function NumberField({
  kind,
  isSigned = false,
  onBlur,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const language = useLanguage();
  const { value, onChangeText } = fieldProps;
  const unsignedKeyboardType = FRACTIONAL_KINDS.includes(kind) ? 'decimal-pad' : 'number-pad';

  function formatText(): void {
    const parsedValue = parseFieldNumber(kind, value);
    if (parsedValue === null || Math.abs(parsedValue) > Number.MAX_SAFE_INTEGER) return;
    const formattedText = formatFieldNumber(kind, parsedValue, language);
    if (formattedText !== value) onChangeText(formattedText);
  }

  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      returnKeyType="done"
      selectTextOnFocus
      suffix={SUFFIXES[kind]}
      {...fieldProps}
      onBlur={(event) => {
        formatText();
        onBlur?.(event);
      }}
    />
  );
}
