import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CuttingPlansView } from '../../hooks/useCuttingPlans';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ErrorState } from '../ui';
import { NoDoorsState } from './NoDoorsState';
import { PlanningProgress } from './PlanningProgress';

interface PlanningFallbackProps {
  projectId: string;
  view: CuttingPlansView;
  emptyTitle: string;
  emptyMessage: string;
}

/** Says why a screen of a loaded project has no cutting plans to list. */
export function PlanningFallback({
  projectId,
  view,
  emptyTitle,
  emptyMessage,
}: PlanningFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (view.status === 'planning') return <PlanningProgress progress={view.progress} />;
  if (view.status !== 'failed')
    return <NoDoorsState projectId={projectId} title={emptyTitle} message={emptyMessage} />;
  return (
    <ErrorState
      title={t('cutting.planning.failedTitle')}
      message={view.error === null ? t('cutting.planning.refused') : getErrorMessage(view.error)}
      onRetry={view.retry}
    />
  );
}
