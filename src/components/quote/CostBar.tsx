import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import type { CostComponents } from '../../services/calculation/pricing';
import { Column, radius, Row, spacing, Text, useTheme } from '../ui';

const SEGMENT_NAMES = ['profiles', 'glass', 'accessories', 'labour', 'margin'] as const;

/** Where the selling price goes. The legend is in the order of the segments. */
export function CostBar({
  components,
  profit,
}: {
  components: CostComponents;
  profit: number;
}): ReactElement {
  const { t } = useTranslation();
  const { costColors } = useTheme();
  const formatAmount = useFormatAmount();
  const amounts = { ...components, margin: profit };
  const segments = SEGMENT_NAMES.map((name) => ({
    label: t(`quote.profit.components.${name}`),
    color: costColors[name],
    amount: amounts[name] ?? 0,
  })).filter(({ amount }) => amount > 0);
  const sum = segments.reduce((total, { amount }) => total + amount, 0);
  const description = segments
    .map(({ label, amount }) => `${label} ${formatAmount(amount)}`)
    .join(', ');

  return (
    <Column gap="sm" accessible role="img" aria-label={description}>
      <View style={styles.bar}>
        {segments.map(({ label, color, amount }) => (
          <View key={label} style={{ flex: (amount / sum) * 100, backgroundColor: color }} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="caption" color="textMuted" style={styles.label}>
              {label}
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  label: { fontSize: 12 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
