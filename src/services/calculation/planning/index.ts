export {
  createCutMarks,
  formatBarNumbers,
  getBarYieldPct,
  getUsableLengthMm,
  isBarCut,
} from './bars';
export { getProfilePlans } from './getProfilePlans';
export { getCutColor } from './groupPieces';
export { optimizeCutsCached } from './optimizeCutsCached';
export { countPieces, getPieceKey, mergeEqualPieces, type PieceTally } from './pieces';
export { planProject, planRemainingPieces } from './planRemainingPieces';
export type {
  BarGroup,
  CountedPiece,
  PlannedBar,
  PlanningSource,
  ProfilePlan,
  ReassignedPiece,
  StockSettings,
} from './types';
