import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { IconComponent } from '../ui';

/** The state of sync in a few words. `icon` is null while a spinner should show instead. */
export function useSyncSummary(): { icon: IconComponent | null; label: string } {
  const { t } = useTranslation();
  const { isOnline, isSlow, pendingCount, problemCount, failure } = useSyncStatus();
  if (isSlow) return { icon: null, label: t('sync.syncing') };
  if (pendingCount > 0)
    return { icon: CloudUpload, label: t('sync.pending', { count: pendingCount }) };
  if (!isOnline) return { icon: CloudOff, label: t('sync.offlineShort') };
  if (failure || problemCount > 0) return { icon: CloudAlert, label: t('sync.failed') };
  return { icon: CloudCheck, label: t('sync.synced') };
}
