import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BarPiece, getPieceFill, resolvePaint } from '../../services/drawing';
import { formatAngles } from '../../utils';
import { AngleIcon } from '../drawing';
import { useDrawingPalette } from '../drawing/useDrawingPalette';
import { Column, radius, Row, spacing, Text } from '../ui';

interface PieceRowProps {
  piece: BarPiece;
  pieceCount: number;
}

/** A piece in type that can be read from the saw. */
export function PieceRow({ piece, pieceCount }: PieceRowProps): ReactElement {
  const backgroundColor = resolvePaint(getPieceFill(piece), useDrawingPalette());
  return (
    <Row gap="md" accessible style={styles.row}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <Column gap="none" fill>
        <Text variant="heading">{piece.doorLabel}</Text>
        <Text color="textMuted">{piece.partName}</Text>
        <Row>
          <AngleIcon startAngle={piece.startAngle} endAngle={piece.endAngle} />
          <Text weight="medium" tabular>
            {formatAngles(piece)}
          </Text>
        </Row>
      </Column>
      <Row align="baseline" gap="xs">
        <Text variant="display" tabular align="right" style={styles.length}>
          {piece.lengthMm}
        </Text>
        <Text variant="heading" tabular align="right" style={styles.count}>
          {`×${pieceCount}`}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
  swatch: { width: 8, alignSelf: 'stretch', borderRadius: radius.pill },
  length: { fontSize: 34, lineHeight: 42 },
  count: { minWidth: 28 },
});
