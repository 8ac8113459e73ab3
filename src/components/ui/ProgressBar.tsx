import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const progressPct = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progressPct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 8, borderRadius: radius.pill },
}));
