import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Elevation } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import { Card, Column, spacing, Text } from '../ui';

const DRAWING_HEIGHT = 120;

/** The width of a card in a two-column grid on a padded screen. */
export function useModelCardWidth(): number {
  return (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2;
}

interface ModelCardProps {
  name: string;
  elevation: Elevation;
  caption?: string;
  /** Badges under the name. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ModelCard({
  name,
  elevation,
  caption,
  children,
  onPress,
}: ModelCardProps): ReactElement {
  const width = useModelCardWidth();
  return (
    <Card onPress={onPress} style={[styles.card, { width }]}>
      <DoorElevation
        elevation={elevation}
        width={width - 2 * spacing.card}
        height={DRAWING_HEIGHT}
      />
      <Column gap="xs" align="center" style={styles.texts}>
        <Text variant="label" weight="semibold" align="center">
          {name}
        </Text>
        {caption ? (
          <Text variant="caption" color="textMuted" align="center">
            {caption}
          </Text>
        ) : null}
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingHorizontal: spacing.sm },
  texts: { alignSelf: 'stretch' },
});
