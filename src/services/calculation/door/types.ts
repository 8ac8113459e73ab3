import type {
  DoorModelInput,
  DoorResult,
  DoorSpec,
  ProfileSystemInput,
  WorkshopInput,
} from '../../api/records';
import type { Catalog } from '../catalog';
import type { FormulaError } from '../formula';

export interface CalculationContext {
  catalog: Catalog;
  workshop: Pick<WorkshopInput, 'labourPerM2' | 'wastePct' | 'kerfMm' | 'endTrimMm'>;
}

export interface ModelRecords {
  model: DoorModelInput;
  system: ProfileSystemInput;
}

export type CalculatedDoor = DoorSpec & DoorResult;

export type DoorError =
  | { code: 'widthOutOfRange' | 'heightOutOfRange'; minMm: number; maxMm: number }
  | { code: 'parameterOutOfRange'; name: string; label: string; minMm: number; maxMm: number }
  | { code: 'quantityOutOfRange' }
  | { code: 'invalidPart' | 'missingPartRecord'; partName: string }
  /** `partName` is null for a formula of the layout. */
  | { code: 'formula'; partName: string | null; error: FormulaError }
  | { code: 'missingConstant'; name: string; label: string }
  | { code: 'unknownColor'; color: string }
  | { code: 'invalidLayout' | 'missingModel' | 'missingGlassType' | 'missingAccessorySet' };

/** `result` is null exactly when `errors` is not empty. */
export interface DoorCalculation {
  result: DoorResult | null;
  errors: DoorError[];
}
