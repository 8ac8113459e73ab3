import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isBarCut, type PlannedBar } from '../../services/calculation/planning';
import { IconButton, Row, spacing, Text } from '../ui';
import type { MarkBars } from './useBarMarking';

interface CutCounterProps {
  bars: PlannedBar[];
  onMark: MarkBars;
}

/** Marks identical bars one at a time, in order of their numbers. */
export function CutCounter({ bars, onMark }: CutCounterProps): ReactElement {
  const { t } = useTranslation();
  const cutBars = bars.filter(isBarCut);
  const uncutBars = bars.filter((bar) => !isBarCut(bar));
  return (
    <Row gap="none" style={styles.counter}>
      <Text variant="label" tabular style={styles.count}>
        {t('cutting.bar.cutCount', { cutCount: cutBars.length, uncutCount: uncutBars.length })}
      </Text>
      <IconButton
        icon={Minus}
        color="primary"
        label={t('cutting.bar.unmarkOne')}
        disabled={cutBars.length === 0}
        onPress={() => onMark(cutBars.slice(-1), false)}
      />
      <IconButton
        icon={Plus}
        color="primary"
        label={t('cutting.bar.markOne')}
        disabled={uncutBars.length === 0}
        onPress={() => onMark(uncutBars.slice(0, 1), true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { paddingLeft: spacing.card, paddingRight: spacing.xs },
  count: { flex: 1 },
});
