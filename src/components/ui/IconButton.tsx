import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { MIN_TOUCH_SIZE, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 22,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, style]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
