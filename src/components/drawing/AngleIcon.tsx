import { memo, type ReactElement } from 'react';

import { drawAngleIcon, type EndAngles } from '../../services/drawing';
import { DrawingView } from './DrawingView';

/** A piece's two ends. Screen readers skip it, so state the angles in text beside it. */
export const AngleIcon = memo(function AngleIcon(angles: EndAngles): ReactElement {
  return <DrawingView drawing={drawAngleIcon(angles)} />;
});
