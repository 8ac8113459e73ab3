import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Portal } from './Portal';
import { createThemedStyles, radius, spacing } from './theme';
import { useEntryAnimation } from './useEntryAnimation';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'fullHeight' | 'center';
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal panel over a backdrop. The backdrop and the Android back button request closing. */
export function Overlay(props: OverlayProps): ReactElement {
  const requestClose = useEffectEvent(props.onRequestClose);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  // Phones do not announce the dialog role.
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.label), [props.label]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <OverlayLayer {...props} />
    </Portal>
  );
}

function OverlayLayer({ label, placement, onRequestClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntryAnimation();
  const isSheet = placement !== 'center';
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isSheet ? 160 : 12, 0],
  });
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]} />
      <View
        style={[
          styles.fill,
          isSheet ? styles.bottom : styles.center,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onRequestClose}
          style={[
            isSheet ? styles.sheet : styles.dialog,
            placement === 'fullHeight' && styles.fill,
            { opacity: progress, transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  bottom: { justifyContent: 'flex-end', overflow: 'hidden' },
  center: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
