import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useIsPending } from '../../hooks/useSyncStatus';
import type { ProfilePlan } from '../../services/calculation/planning';
import { formatDecimal, formatInteger, formatMetres, joinDetails } from '../../utils';
import { Badge, Card, Column, PendingMark, ProgressBar, Row, Text } from '../ui';
import { Figure } from './Figure';
import { formatProfileTitle } from './labels';

export function PlanSummary({
  projectId,
  plan,
}: {
  projectId: string;
  plan: ProfilePlan;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPending = useIsPending(projectId);
  const { barCount, cutBarCount, stock } = plan;
  const progressText = t('cutting.summary.cutProgress', { cutCount: cutBarCount, barCount });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="none" style={styles.titles}>
          <Text role="heading" variant="subheading">
            {formatProfileTitle(plan.profile, t)}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              plan.color,
              t('cutting.summary.stock', { lengthMm: stock.stockLengthMm }),
              stock.endTrimMm > 0 && t('cutting.summary.endTrim', { lengthMm: stock.endTrimMm }),
            ])}
          </Text>
        </Column>
        {plan.isOptimal && <Badge tone="success" label={t('cutting.summary.optimal')} />}
      </Row>
      {barCount > 0 && (
        <Row wrap gap="md" align="flex-start">
          <Figure
            value={formatInteger(barCount, language)}
            caption={t('cutting.summary.bars', { count: barCount })}
          />
          <Figure
            value={`${formatDecimal(plan.yieldPct, language, 1)}%`}
            caption={t('cutting.summary.yield')}
          />
          <Figure
            value={formatMetres(plan.offcutMm, language)}
            caption={t('cutting.summary.offcut')}
          />
        </Row>
      )}
      {barCount > 0 && (
        <Row gap="md">
          <Column fill>
            <ProgressBar fraction={cutBarCount / barCount} label={progressText} color="success" />
          </Column>
          <Text variant="caption" color="textMuted" tabular>
            {progressText}
          </Text>
          {isPending && <PendingMark />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
