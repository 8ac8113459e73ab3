import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { useTheme } from './theme';

/** Returns the props that give a text input's keyboard the app's theme and language. */
export function useKeyboardProps(returnKeyType: TextInputProps['returnKeyType']): TextInputProps {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return {
    returnKeyType,
    // An iOS number pad has no return key. React Native adds one above it, by default in English.
    inputAccessoryViewButtonLabel: t(returnKeyType === 'next' ? 'common.next' : 'common.done'),
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
  };
}
