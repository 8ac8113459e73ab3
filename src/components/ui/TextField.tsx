import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { FieldMessage, useFieldStyles } from './FieldFrame';
import { Row } from './Stack';
import { Text } from './Text';
import { fontFamilies, useTheme } from './theme';
import { useKeyboardProps } from './useKeyboardProps';

/** For formulas, their names and codes. These keyboards bypass Telex, which turns `w` into `ư`. */
export const ASCII_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** A unit after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** `large` is for the measurements that a screen is about. */
  size?: 'regular' | 'large';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  hint,
  suffix,
  trailing,
  size = 'regular',
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const keyboardProps = useKeyboardProps(inputProps.returnKeyType);
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      >
        <View style={fieldStyles.content}>
          <Text
            variant="caption"
            color="textMuted"
            importantForAccessibility="no"
            accessibilityElementsHidden
          >
            {label}
          </Text>
          <Row gap="xs">
            <TextInput
              ref={inputRef}
              aria-label={label}
              // VoiceOver has no live regions, so it reads the error when the field gains focus.
              accessibilityHint={error ?? hint}
              {...keyboardProps}
              {...inputProps}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[
                fieldStyles.input,
                size === 'large' && styles.large,
                inputProps.multiline && styles.multiline,
                inputProps.editable === false && { color: colors.textMuted },
              ]}
            />
            {suffix ? <Text color="textMuted">{suffix}</Text> : null}
          </Row>
        </View>
        {trailing}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  large: {
    minHeight: 28,
    fontFamily: fontFamilies.bold,
    fontSize: 22,
    fontVariant: ['tabular-nums'],
  },
  multiline: { minHeight: 66, paddingTop: 2, textAlignVertical: 'top' },
});
