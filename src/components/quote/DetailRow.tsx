import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, Row, Text } from '../ui';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A compact line of a calculation, inside a card or a sheet. */
export function DetailRow({ label, value, color, isTotal = false }: DetailRowProps): ReactElement {
  return (
    <Row gap="md">
      <Text
        variant="label"
        weight={isTotal ? 'semibold' : 'regular'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'label'} color={color} tabular>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
