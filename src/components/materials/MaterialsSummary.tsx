import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import type { Materials } from '../../services/calculation/materials';
import { formatInteger, formatMoney } from '../../utils';
import { formatSquareMetres, formatWeight } from '../../utils/formatMeasures';
import { Figure } from '../cutting/Figure';
import { Card, Row, Stat } from '../ui';

interface MaterialsSummaryProps {
  materials: Materials;
  purchaseCost: number | null;
}

export function MaterialsSummary({ materials, purchaseCost }: MaterialsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { barCount, barWeightKg, glassAreaMm2 } = materials.totals;
  return (
    <Card>
      <Stat
        label={t('materials.summary.purchaseCost')}
        value={
          purchaseCost === null
            ? t('materials.summary.missingPrice')
            : formatMoney(purchaseCost, language)
        }
        variant={purchaseCost === null ? 'heading' : 'display'}
        color={purchaseCost === null ? 'warning' : 'text'}
      />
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
