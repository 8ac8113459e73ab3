import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CuttingPlansView } from '../../hooks/useCuttingPlans';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ErrorState, LoadingState } from '../ui';
import { NoDoorsState } from './NoDoorsState';
import { PlanningProgress } from './PlanningProgress';

interface PlanningFallbackProps {
  projectId: string;
  view: CuttingPlansView;
  emptyTitle: string;
  emptyMessage: string;
}

/** Says why a screen that rests on the cutting plans has nothing to list. */
export function PlanningFallback({
  projectId,
  view,
  emptyTitle,
  emptyMessage,
}: PlanningFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  switch (view.status) {
    case 'loading':
      return <LoadingState />;
    case 'unavailable':
      return (
        <ErrorState
          icon={CloudOff}
          title={t('projects.detail.unavailableTitle')}
          message={t('projects.detail.unavailableMessage')}
          onRetry={view.retry}
        />
      );
    case 'planning':
      return <PlanningProgress progress={view.progress} />;
    case 'failed':
      return (
        <ErrorState
          title={t('cutting.planning.failedTitle')}
          message={
            view.error === null ? t('cutting.planning.refused') : getErrorMessage(view.error)
          }
          onRetry={view.retry}
        />
      );
    case 'ready':
      return <NoDoorsState projectId={projectId} title={emptyTitle} message={emptyMessage} />;
  }
}
