import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../ui';

/** Colors the native containers and the window, which show behind screens during a transition. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const { background } = colors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
