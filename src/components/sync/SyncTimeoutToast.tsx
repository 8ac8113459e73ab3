import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../ui';

/** Offers a retry when a background sync times out. */
export function SyncTimeoutToast(): null {
  const { t } = useTranslation();
  const toast = useToast();
  const { timeoutCount, syncNow } = useSyncStatus();
  const showToast = useEffectEvent(() =>
    toast.show({
      message: t('errors.timeout'),
      tone: 'danger',
      action: { label: t('common.retry'), onPress: syncNow },
    }),
  );
  useEffect(() => {
    if (timeoutCount > 0) showToast();
  }, [timeoutCount]);
  return null;
}
