import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLanguage } from '../../hooks/useLanguage';
import { type BarGroup, getBarYieldPct, isBarCut } from '../../services/calculation/planning';
import { formatDecimal, joinDetails } from '../../utils';
import { BarDiagram } from '../drawing';
import { MIN_TOUCH_SIZE, Row, RowGroup, spacing, Text, Touchable } from '../ui';
import { CutCheckbox } from './CutCheckbox';
import { CutCounter } from './CutCounter';
import { formatBarsTitle } from './labels';
import type { MarkBars } from './useBarMarking';

interface BarCardProps {
  group: BarGroup;
  /** A bar that was cut from other stock names its own length. */
  planStockLengthMm: number;
  onOpen: (groupKey: string) => void;
  onMark: MarkBars;
}

const CARD_BORDER_WIDTH = 1;

/** Known before layout, so that a recycled row has its final height at once. */
function useDiagramWidth(): number {
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - insets.left - insets.right;
  return screenWidth - 2 * (spacing.lg + CARD_BORDER_WIDTH + spacing.card);
}

export const BarCard = memo(function BarCard({
  group,
  planStockLengthMm,
  onOpen,
  onMark,
}: BarCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const diagramWidth = useDiagramWidth();
  const { bars } = group;
  const title = joinDetails([formatBarsTitle(bars, t), bars.length > 1 && `×${bars.length}`]);
  const details = joinDetails([
    group.stockLengthMm !== planStockLengthMm &&
      t('cutting.summary.stock', { lengthMm: group.stockLengthMm }),
    t('cutting.bar.offcut', { offcutMm: group.offcutMm }),
    `${formatDecimal(getBarYieldPct(group), language, 1)}%`,
  ]);
  const lengths = group.pieces.map((piece) => piece.lengthMm).join(' + ');

  return (
    <RowGroup>
      <View>
        <Touchable
          aria-label={`${title}: ${lengths}. ${details}`}
          onPress={() => onOpen(group.key)}
          style={styles.body}
        >
          <Row wrap gap="none" justify="space-between" style={styles.header}>
            <Text weight="semibold" style={styles.title}>
              {title}
              {bars.every(isBarCut) && (
                <Text weight="medium" color="success">{` · ${t('cutting.bar.cut')}`}</Text>
              )}
            </Text>
            <Text variant="caption" color="textMuted" tabular>
              {details}
            </Text>
          </Row>
          <BarDiagram bar={group} width={diagramWidth} />
        </Touchable>
        <View style={styles.checkbox}>
          <CutCheckbox bars={bars} onMark={onMark} />
        </View>
      </View>
      {bars.length > 1 && <CutCounter bars={bars} onMark={onMark} />}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    paddingLeft: MIN_TOUCH_SIZE - spacing.card,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1, paddingRight: spacing.sm },
  // A sibling of the card's button, because screen readers cannot reach a nested control.
  checkbox: { position: 'absolute', left: 1, top: 0 },
});
