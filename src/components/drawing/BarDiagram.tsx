import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Bar, drawBar } from '../../services/drawing';
import { DrawingView } from './DrawingView';

interface BarDiagramProps {
  bar: Bar;
  width: number;
}

/** Larger text would push every label out of its piece. */
const MAX_FONT_SCALE = 1.3;

export const BarDiagram = memo(function BarDiagram({ bar, width }: BarDiagramProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return <DrawingView drawing={drawBar(bar, { width, fontScale })} />;
});
