import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing, type ColorName, type TextVariant } from './theme';

interface ValueProps {
  label: string;
  value: string;
  color?: ColorName;
}

export function KeyValueRow({ label, value, color }: ValueProps): ReactElement {
  return (
    <Row gap="lg" style={styles.row}>
      <Text color="textMuted" style={styles.key}>
        {label}
      </Text>
      <Text weight="medium" color={color} align="right" style={styles.fill}>
        {value}
      </Text>
    </Row>
  );
}

interface AmountRowProps extends ValueProps {
  isTotal?: boolean;
  /** Shown right after the label, such as a `Switch`. */
  accessory?: ReactNode;
}

export function AmountRow({
  label,
  value,
  color,
  isTotal = false,
  accessory,
}: AmountRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Row fill>
        <Text weight={isTotal ? 'semibold' : 'regular'} style={styles.label}>
          {label}
        </Text>
        {accessory}
      </Row>
      <Text variant={isTotal ? 'heading' : 'body'} color={color} tabular align="right">
        {value}
      </Text>
    </Row>
  );
}

/** A caption above a large number, as in a summary card or a footer. */
export function Stat({
  label,
  value,
  color,
  variant = 'title',
}: ValueProps & { variant?: TextVariant }): ReactElement {
  return (
    <Column gap="none" style={styles.shrink}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant={variant}
        weight="bold"
        color={color}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
  key: { maxWidth: '50%' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
