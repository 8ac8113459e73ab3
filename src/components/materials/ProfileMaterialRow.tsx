import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { calculatePurchaseCost, type ProfileMaterial } from '../../services/calculation/materials';
import { formatInteger, formatMetres, formatMoney, formatWeight, joinDetails } from '../../utils';
import { formatProfileTitle } from '../cutting/labels';
import { ListRow } from '../ui';

interface ProfileMaterialRowProps {
  projectId: string;
  material: ProfileMaterial;
}

export function ProfileMaterialRow({ projectId, material }: ProfileMaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const cost = calculatePurchaseCost(material, useCatalog());
  const { profile, weightKg, barCount, cutBarCount } = material;
  const stockText = joinDetails([
    material.color,
    t('cutting.summary.stock', { lengthMm: [...material.barCountsByLengthMm.keys()].join('/') }),
  ]);
  const usageText = joinDetails([
    formatMetres(material.lengthMm, language),
    weightKg !== null && formatWeight(weightKg, language),
    cutBarCount > 0 && t('materials.cutBarCount', { count: cutBarCount }),
  ]);
  const missingText = t(profile.price === null ? 'catalog.noPrice' : 'catalog.noWeight');
  return (
    <ListRow
      title={formatProfileTitle(profile, t)}
      subtitle={`${stockText}\n${usageText}`}
      value={t('materials.barCount', {
        count: barCount,
        amount: formatInteger(barCount, language),
      })}
      valueCaption={cost === null ? missingText : formatMoney(cost, language)}
      onPress={() =>
        router.navigate(`/projects/${projectId}/cutting?plan=${encodeURIComponent(material.key)}`)
      }
    />
  );
}
