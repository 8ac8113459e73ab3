import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { ErrorState, LoadingState } from '../ui';

/** What a screen that needs the server shows while `query` has no data. */
export function QueryState({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (!query.isError) return <LoadingState />;
  return (
    <ErrorState
      title={isOnline ? undefined : t('account.needsConnection')}
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}
