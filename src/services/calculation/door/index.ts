export { calculateDoor } from './calculateDoor';
export {
  findCatalogChanges,
  getProfileLabel,
  mergeCatalogChanges,
  type CatalogChange,
} from './catalogChanges';
export { findModelRecords } from './catalogValues';
export { findOptionErrors, getSizeRanges, hasPartRecord, type SizeRange } from './doorErrors';
export { getModelElevation, getTypicalSize } from './elevation';
export { evaluateModel, type ModelOutcome } from './evaluateModel';
export { evaluateLength, toOutcome, type FormulaOutcome, type RuleOutcome } from './evaluateRule';
export { findStaleDoors, type StaleDoor } from './findStaleDoors';
export { getGlassLabel } from './getGlassLabel';
export {
  BUILT_IN_NAMES,
  createModelScope,
  findDuplicateNames,
  findParameterValue,
  type ModelAtSize,
  type ModelFormulas,
} from './modelScope';
export { releaseKeptLengths, repriceDoor } from './repriceDoor';
export { findSizeChanges, type SizeChange } from './sizeChanges';
export type {
  CalculatedDoor,
  CalculationContext,
  DoorCalculation,
  DoorError,
  ModelRecords,
} from './types';
export { findUsedNames, getMissingConstants, getUsedConstants } from './usedConstants';
