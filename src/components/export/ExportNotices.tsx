import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ExportReadiness } from '../../hooks/useExportReadiness';
import { PricingNotices } from '../quote/PricingNotices';
import { RecalculateBanner } from '../recalculate/RecalculateBanner';
import { Banner } from '../ui';

const MAX_LABEL_COUNT = 5;

interface ExportNoticesProps {
  projectId: string;
  readiness: ExportReadiness;
  onRecalculate: () => void;
}

/** Says why the chosen document cannot be exported, and how to fix that. */
export function ExportNotices({
  projectId,
  readiness,
  onRecalculate,
}: ExportNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  switch (readiness.status) {
    case 'noTotal':
      return (
        <>
          <RecalculateBanner projectId={projectId} />
          <PricingNotices projectId={projectId} {...readiness.prices} />
        </>
      );
    case 'staleLengths': {
      const { doorLabels } = readiness;
      const labels =
        doorLabels.slice(0, MAX_LABEL_COUNT).join(', ') +
        (doorLabels.length > MAX_LABEL_COUNT ? '…' : '');
      return (
        <Banner
          tone="warning"
          title={t('exporting.staleLengths.title')}
          message={t('exporting.staleLengths.message', { labels })}
          action={{ label: t('recalculate.action'), onPress: onRecalculate }}
        />
      );
    }
    case 'planningFailed':
      return (
        <Banner
          tone="danger"
          title={t('cutting.planning.failedTitle')}
          message={
            readiness.error === null
              ? t('cutting.planning.refused')
              : getErrorMessage(readiness.error)
          }
          action={{ label: t('common.retry'), onPress: readiness.retry }}
        />
      );
    default:
      return null;
  }
}
