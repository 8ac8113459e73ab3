export { optimizeCuts } from './optimizeCuts';
export type {
  CuttingOptions,
  CuttingPattern,
  CuttingProblem,
  CuttingResult,
  PieceGroup,
} from './types';
