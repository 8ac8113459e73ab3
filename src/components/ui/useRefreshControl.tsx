import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from './theme';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: PressHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
