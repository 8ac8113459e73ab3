import { router, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner, spacing } from '../ui';

function ProblemBanner({ problemCount }: { problemCount: number }): ReactElement | null {
  const { t } = useTranslation();
  if (usePathname() === '/sync') return null;
  return (
    <Banner
      tone="warning"
      message={t('sync.problems', { count: problemCount })}
      action={{ label: t('sync.review'), onPress: () => router.navigate('/sync') }}
      style={styles.banner}
    />
  );
}

export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const { isOnline, problemCount } = useSyncStatus();
  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('sync.offline')} style={styles.banner} />}
      {problemCount > 0 && <ProblemBanner problemCount={problemCount} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
