import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ErrorState, LoadingState, Screen } from '../ui';

/** Shown after sign-in, until the device holds the workshop. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { failure, syncNow } = useSyncStatus();
  return (
    <Screen>
      {failure === null ? (
        <LoadingState />
      ) : (
        <ErrorState
          icon={CloudOff}
          title={t('auth.loading.failedTitle')}
          message={t('auth.loading.failedMessage')}
          onRetry={syncNow}
        />
      )}
    </Screen>
  );
}
