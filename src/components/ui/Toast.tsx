import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';
import type { ToastOptions } from './uiContext';
import { useAsyncPress } from './useAsyncPress';
import { useEntryAnimation } from './useEntryAnimation';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 88;
const FAB_CLEARANCE = 136;
const ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

interface ToastProps extends ToastOptions {
  isOverlayOpen: boolean;
  isFabVisible: boolean;
  onDismiss: () => void;
}

export function Toast({
  message,
  tone = 'success',
  action,
  isOverlayOpen,
  isFabVisible,
  onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useEntryAnimation();
  const durationMs = action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const { handlePress } = useAsyncPress(() => {
    onDismiss();
    return action?.onPress();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onDismiss]);

  const position =
    isOverlayOpen || Keyboard.isVisible()
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + (isFabVisible ? FAB_CLEARANCE : FOOTER_CLEARANCE) };

  return (
    <View style={[styles.container, position, !action && styles.passThrough]}>
      <Animated.View role="status" style={[styles.toast, { opacity }]}>
        <Icon icon={ICONS[tone]} color={tone === 'danger' ? 'dangerSurface' : 'background'} />
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={handlePress} style={styles.action}>
            <Text weight="bold" color="primarySurface">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.24)',
  },
  message: { flex: 1, paddingVertical: spacing.card },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
