import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../ui';

/** A large number over its caption. Figures share a wrapping `Row`. */
export function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Column gap="none" accessible style={styles.figure}>
      <Text variant="title" tabular>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
