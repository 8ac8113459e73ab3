import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStaleDoors } from '../../hooks/useStaleDoors';
import { Banner, spacing } from '../ui';

/** Warns against cutting or ordering to sizes that the formulas no longer give. It does not scroll. */
export function StaleLengthsBanner({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useStaleDoors(projectId)?.filter((door) => door.hasStaleLengths).length ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('cutting.staleLengths.message', { count })}
      action={{
        label: t('recalculate.action'),
        onPress: () => router.navigate(`/projects/${projectId}/recalculate`),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
