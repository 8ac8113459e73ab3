import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from './theme';

/** The bar that holds the main action of a screen or a sheet. */
export function Footer({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
