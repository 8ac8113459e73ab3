import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';

/** Muted text between cards, aligned with the section titles. */
export function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
