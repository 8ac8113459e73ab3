import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import type { ProjectPricing } from '../../hooks/useProjectPricing';
import { MAX_AMOUNT_VND } from '../../services/limits';
import { Banner } from '../ui';
import { MissingPricesNotice } from './MissingPricesNotice';

/** Says why a total or a cost is unknown. */
export function PricingNotices({
  projectId,
  pricing,
  totals,
}: ProjectPricing & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const isOverLimit = pricing.isOverLimit || (pricing.subtotal !== null && totals === null);
  return (
    <>
      <MissingPricesNotice projectId={projectId} missingPrices={pricing.missingPrices} />
      {isOverLimit && (
        <Banner
          tone="danger"
          message={t('quote.overLimit', { limit: formatAmount(MAX_AMOUNT_VND) })}
        />
      )}
    </>
  );
}
