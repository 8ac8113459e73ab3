import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, useTheme } from './theme';

const SPINNER_DELAY_MS = 1000;

/** Stays blank for the first second, so that a fast reply causes no flicker. */
export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View aria-live="polite" style={styles.container}>
      {isSpinnerVisible && (
        <>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text color="textMuted" align="center">
            {message ?? t('common.loading')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
