import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CostComponents } from '../../services/calculation/pricing';
import { Column, radius, Row, Text, useTheme } from '../ui';

const SEGMENT_NAMES = ['profiles', 'glass', 'accessories', 'labour', 'margin'] as const;

/** Where the selling price goes. The legend gives each share as text. */
export function CostBar({
  components,
  profit,
}: {
  components: CostComponents;
  profit: number;
}): ReactElement {
  const { t } = useTranslation();
  const { costColors } = useTheme();
  const amounts = { ...components, margin: profit };
  const segments = SEGMENT_NAMES.map((name) => ({ name, amount: amounts[name] ?? 0 })).filter(
    ({ amount }) => amount > 0,
  );
  const sum = segments.reduce((total, { amount }) => total + amount, 0);

  return (
    <Column gap="sm">
      <View style={styles.bar}>
        {segments.map(({ name, amount }) => (
          <View
            key={name}
            style={{ flex: (amount / sum) * 100, backgroundColor: costColors[name] }}
          />
        ))}
      </View>
      <Row wrap gap="md" style={styles.legend}>
        {segments.map(({ name, amount }) => (
          <Row key={name} gap="xs">
            <View style={[styles.dot, { backgroundColor: costColors[name] }]} />
            <Text variant="caption" color="textMuted">
              {`${t(`quote.profit.components.${name}`)} ${Math.round((amount / sum) * 100)}%`}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  legend: { rowGap: 2 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
