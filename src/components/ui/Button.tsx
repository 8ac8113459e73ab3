import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  text: { foreground: 'primary', background: null },
  dangerText: { foreground: 'danger', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  disabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const { foreground, background } = VARIANT_COLORS[variant];
  const isBusy = isPending || isLoading;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isLoading ? undefined : handlePress}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} />}
      <Text
        variant={background ? 'subheading' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  filled: { minHeight: 52, paddingHorizontal: spacing.lg, borderRadius: radius.button },
  label: { flexShrink: 1 },
});
