import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import { useUploadedImage } from '../../hooks/useImages';
import type { Elevation } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import { Card, Column, spacing, Text } from '../ui';

const DRAWING_HEIGHT = 120;

/** The width of a card in a two-column grid on a padded screen. */
function useModelCardWidth(): number {
  return (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / 2;
}

/** Stops a line from breaking inside "2 leaves". */
function keepCountsWithNouns(name: string): string {
  return name.replace(/(\d) /g, '$1\u00a0');
}

interface ModelPictureProps {
  imageUri: string;
  width: number;
  fallback: ReactElement;
}

function ModelPicture({ imageUri, width, fallback }: ModelPictureProps): ReactElement {
  const dataUri = useUploadedImage(imageUri);
  if (dataUri === null) return fallback;
  return (
    <Image
      source={{ uri: dataUri }}
      resizeMode="contain"
      style={{ width, height: DRAWING_HEIGHT }}
    />
  );
}

interface ModelCardProps {
  name: string;
  elevation: Elevation;
  /** An uploaded picture, shown in place of the drawing once the device has it. */
  imageUri?: string | null;
  caption?: string;
  /** Defaults to a column of the two-column grid. */
  width?: number;
  /** Badges under the name. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ModelCard({
  name,
  elevation,
  imageUri,
  caption,
  width: fixedWidth,
  children,
  onPress,
}: ModelCardProps): ReactElement {
  const columnWidth = useModelCardWidth();
  const width = fixedWidth ?? columnWidth;
  const drawingWidth = width - 2 * spacing.card;
  const drawing = (
    <DoorElevation elevation={elevation} width={drawingWidth} height={DRAWING_HEIGHT} />
  );
  return (
    <Card onPress={onPress} style={[styles.card, { width }]}>
      {imageUri ? (
        <ModelPicture imageUri={imageUri} width={drawingWidth} fallback={drawing} />
      ) : (
        drawing
      )}
      <Column gap="xs" align="center" style={styles.texts}>
        <Text variant="label" weight="semibold" align="center">
          {keepCountsWithNouns(name)}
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
