import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { isMissingFromCatalog, type MissingPrice } from '../../services/calculation/pricing';
import { formatNameList } from '../../services/i18n/formatNames';
import { Banner } from '../ui';

const MAX_NAME_COUNT = 4;

interface MissingPricesNoticeProps {
  projectId: string;
  missingPrices: readonly MissingPrice[];
}

/** Names the values that the catalog lacks. Once it has them, `RecalculateBanner` takes over. */
export function MissingPricesNotice({
  projectId,
  missingPrices,
}: MissingPricesNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const listedPrices = missingPrices.filter((item) => isMissingFromCatalog(item, catalog));
  if (listedPrices.length === 0) return null;

  const names = listedPrices.map(({ kind, name }) =>
    kind === 'profileWeight' ? t('quote.missing.weight', { name }) : name,
  );

  return (
    <Banner
      tone="warning"
      title={t('quote.missing.title')}
      message={formatNameList(names, MAX_NAME_COUNT, t)}
      action={{
        label: t('quote.missing.enter'),
        onPress: () => router.navigate(`/projects/${projectId}/prices`),
      }}
    />
  );
}
