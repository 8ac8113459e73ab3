import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { type Drawing, type Palette, resolvePaint, type Shape } from '../../services/drawing';
import { fontFamilies } from '../ui/theme';
import { useDrawingPalette } from './useDrawingPalette';

interface DrawingViewProps {
  drawing: Drawing;
  /** Without it, screen readers skip the drawing. */
  accessibilityLabel?: string;
}

function renderShape(shape: Shape, palette: Palette, key: number): ReactElement {
  if (shape.kind === 'path') {
    return (
      <Path
        key={key}
        d={shape.data}
        fill={resolvePaint(shape.fill, palette)}
        stroke={resolvePaint(shape.stroke, palette)}
        strokeWidth={shape.strokeWidth}
        strokeDasharray={shape.dashLengths}
        strokeLinejoin="round"
      />
    );
  }
  return (
    <Text
      key={key}
      x={shape.x}
      y={shape.y}
      fill={resolvePaint(shape.fill, palette)}
      fontFamily={shape.isBold ? fontFamilies.semibold : fontFamilies.regular}
      fontSize={shape.fontSize}
      textAnchor="middle"
      transform={shape.isVertical ? `rotate(-90 ${shape.x} ${shape.y})` : undefined}
    >
      {shape.text}
    </Text>
  );
}

export function DrawingView({ drawing, accessibilityLabel }: DrawingViewProps): ReactElement {
  const palette = useDrawingPalette();
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={!isLabelled}
    >
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.shapes.map((shape, index) => renderShape(shape, palette, index))}
      </Svg>
    </View>
  );
}
