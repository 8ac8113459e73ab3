import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { Materials } from '../../services/calculation/materials';
import { formatInteger, formatMoney, formatSquareMetres, formatWeight } from '../../utils';
import { Figure } from '../cutting/Figure';
import { Button, Card, Row, Stat } from '../ui';

interface MaterialsSummaryProps {
  projectId: string;
  materials: Materials;
  purchaseCost: number | null;
}

export function MaterialsSummary({
  projectId,
  materials,
  purchaseCost,
}: MaterialsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const costLabel = t('materials.summary.purchaseCost');
  const { barCount, barWeightKg, glassAreaMm2 } = materials.totals;
  return (
    <Card>
      {purchaseCost === null ? (
        <Row justify="space-between">
          <Stat
            label={costLabel}
            value={t('materials.summary.missingPrice')}
            variant="heading"
            color="warning"
          />
          <Button
            variant="text"
            label={t('quote.missing.enter')}
            onPress={() => router.navigate(`/projects/${projectId}/prices`)}
          />
        </Row>
      ) : (
        <Stat label={costLabel} value={formatMoney(purchaseCost, language)} variant="display" />
      )}
      <Row wrap gap="md" align="flex-start">
        <Figure
          value={formatInteger(barCount, language)}
          caption={t('cutting.summary.bars', { count: barCount })}
        />
        {barWeightKg !== null && (
          <Figure
            value={formatWeight(barWeightKg, language)}
            caption={t('materials.summary.weight')}
          />
        )}
        {glassAreaMm2 > 0 && (
          <Figure
            value={formatSquareMetres(glassAreaMm2, language)}
            caption={t('materials.summary.glass')}
          />
        )}
      </Row>
    </Card>
  );
}
