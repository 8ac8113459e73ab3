import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useFormatFormulaError } from '../../hooks/useFormatFormulaError';
import { useLanguage } from '../../hooks/useLanguage';
import type { FormulaScope } from '../../services/calculation/formula';
import { insertFormulaText, type TextSelection } from '../../services/catalog/insertFormulaText';
import { isBlockingError, previewFormula } from '../../services/catalog/modelProblems';
import { MAX_MEASURE_DECIMALS } from '../../services/limits';
import { formatPlainDecimal } from '../../utils';
import { ASCII_INPUT_PROPS, Text, TextField, useTextBinding, type TextBinding } from '../ui';
import { FormulaExcerpt } from './FormulaExcerpt';
import type { FormulaKeys } from './useFormulaKeys';

const MAX_SINGLE_LINE_LENGTH = 28;

interface FormulaFieldProps<Values extends FieldValues, Output> extends TextBinding<
  Values,
  Output
> {
  label: string;
  hint?: string;
  scope: FormulaScope;
  keys: FormulaKeys;
  /** A length is rounded to 1 mm, and a count is not. */
  isCount?: boolean;
}

/** A formula with its live result, or its error at its position. */
export function FormulaField<Values extends FieldValues, Output>({
  label,
  hint,
  scope,
  keys,
  isCount = false,
  ...binding
}: FormulaFieldProps<Values, Output>): ReactElement {
  const language = useLanguage();
  const formatFormulaError = useFormatFormulaError();
  const boundProps = useTextBinding(binding);
  const { form, name } = binding;
  const expression = boundProps.value;
  // Decided once, because iOS replaces the native input, and drops focus, when this changes.
  const [isMultiline] = useState(expression.length > MAX_SINGLE_LINE_LENGTH);
  const selection = useRef<TextSelection | null>(null);
  // The selection is controlled only right after a key inserts text, so typing never fights it.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  const insertText = useEffectEvent((text: string) => {
    const result = insertFormulaText(expression, selection.current, text);
    selection.current = { start: result.cursorIndex, end: result.cursorIndex };
    form.setFocus(name);
    boundProps.onChangeText(result.expression);
    setForcedSelection(selection.current);
  });
  useEffect(() => keys.registerField(name, (text) => insertText(text)), [keys, name]);

  const isBlank = expression.trim() === '';
  const { value, error } = isBlank
    ? { value: null, error: null }
    : previewFormula(expression, scope, isCount ? MAX_MEASURE_DECIMALS : 0);
  const message = error ? formatFormulaError(error) : undefined;
  const isBlocking = isBlockingError(error);

  return (
    <View>
      <TextField
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        {...boundProps}
        {...ASCII_INPUT_PROPS}
        label={label}
        error={isBlocking ? message : boundProps.error}
        hint={message ?? hint}
        selection={forcedSelection}
        onFocus={() => keys.activateField(name)}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        trailing={
          value !== null && (
            <Text
              variant="heading"
              weight="bold"
              color={value < 0 || (value === 0 && !isCount) ? 'danger' : 'primary'}
              tabular
            >
              = {formatPlainDecimal(value, language)}
            </Text>
          )
        }
      />
      {error && isBlocking && error.sourceName === null && (
        <FormulaExcerpt expression={expression} error={error} />
      )}
    </View>
  );
}
