import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Icon, MIN_TOUCH_SIZE, Text, Touchable, useTheme, type IconComponent } from '../ui';

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isSlow, pendingCount, problemCount, failure } = useSyncStatus();

  function getState(): { icon: IconComponent | null; label: string } {
    if (isSlow) return { icon: null, label: t('sync.syncing') };
    if (pendingCount > 0)
      return { icon: CloudUpload, label: t('sync.pending', { count: pendingCount }) };
    if (failure || problemCount > 0) return { icon: CloudAlert, label: t('sync.failed') };
    return { icon: CloudCheck, label: t('sync.synced') };
  }

  const { icon, label } = getState();
  return (
    <Touchable onPress={() => router.navigate('/sync')} style={styles.indicator}>
      {icon ? (
        <Icon icon={icon} size={16} color="textMuted" />
      ) : (
        <ActivityIndicator color={colors.textMuted} />
      )}
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
