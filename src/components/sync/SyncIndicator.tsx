import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, MIN_TOUCH_SIZE, Text, Touchable, useTheme } from '../ui';
import { useSyncSummary } from './useSyncSummary';

export function SyncIndicator(): ReactElement {
  const { colors } = useTheme();
  const { icon, label } = useSyncSummary();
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
