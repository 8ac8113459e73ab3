import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldMessage, useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { fontFamilies, spacing } from './theme';
import { useKeyboardProps } from './useKeyboardProps';

export interface StepperProps {
  label: string;
  /** The typed text, which the form's schema parses. */
  value: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  /** Shown under the number. Defaults to `label`. */
  caption?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  onChangeText,
  min,
  max,
  caption = label,
  error,
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const keyboardProps = useKeyboardProps('done');
  const count = Number.parseInt(value, 10) || 0;

  function addToCount(step: number): void {
    onChangeText(String(Math.min(max, Math.max(min, count + step))));
  }

  return (
    <View style={style}>
      <View style={[fieldStyles.frame, styles.frame, error ? fieldStyles.invalid : null]}>
        <IconButton
          icon={Minus}
          size={18}
          label={t('common.decrease')}
          disabled={count <= min}
          onPress={() => addToCount(-1)}
        />
        <View style={styles.center}>
          <TextInput
            aria-label={label}
            value={value}
            onChangeText={onChangeText}
            inputMode="numeric"
            {...keyboardProps}
            selectTextOnFocus
            style={[fieldStyles.input, styles.input]}
          />
          <Text variant="caption" color="textMuted" align="center" numberOfLines={1}>
            {caption}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          size={18}
          label={t('common.increase')}
          disabled={count >= max}
          onPress={() => addToCount(1)}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 60, gap: 0, paddingHorizontal: 0 },
  center: { flex: 1, paddingVertical: spacing.xs },
  input: {
    flex: undefined,
    width: '100%',
    fontFamily: fontFamilies.semibold,
    fontSize: 18,
    textAlign: 'center',
  },
});
