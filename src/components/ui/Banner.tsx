import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, toneColors, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: PressHandler };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { handlePress } = useAsyncPress(action?.onPress);
  const color = tone === 'neutral' ? 'text' : toneColors[tone].foreground;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[toneColors[tone].background] }, style]}
    >
      <Icon icon={icon} size={18} color={color} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="regular" color={color}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={handlePress} style={styles.action}>
          <Text variant="label" weight="semibold" color={color} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    borderRadius: radius.input,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
