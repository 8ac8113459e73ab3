import type {
  CutMarkInput,
  CutPlanInput,
  DoorInput,
  PlannedPiece,
  ProfileSnapshot,
  WorkshopInput,
} from '../../api/records';
import type { BarPiece } from '../../drawing';
import type { Catalog } from '../catalog';

export type PlannableDoor = Pick<
  DoorInput,
  'id' | 'label' | 'qty' | 'color' | 'parts' | 'snapshot'
>;

/** Everything that a project's cutting plans depend on. */
export interface PlanningSource {
  projectId: string;
  doors: readonly PlannableDoor[];
  cutPlans: readonly CutPlanInput[];
  cutMarks: readonly CutMarkInput[];
  catalog: Pick<Catalog, 'profiles'>;
  workshop: Pick<WorkshopInput, 'kerfMm' | 'endTrimMm'>;
}

export interface StockSettings {
  stockLengthMm: number;
  kerfMm: number;
  endTrimMm: number;
}

export interface CountedPiece extends PlannedPiece {
  pieceCount: number;
}

/** Pieces that were cut for one door and now serve `target`, which has their length and angles. */
export interface ReassignedPiece extends CountedPiece {
  target: PlannedPiece;
}

/** The pieces that a project needs of one profile in one color. */
export interface ProfileDemand {
  key: string;
  profileId: string;
  color: string;
  pieces: CountedPiece[];
}

export interface PlannedBar {
  /** The bar's number is `barIndex + 1`. */
  barIndex: number;
  /** The record on which a new mark of this bar goes. */
  planId: string;
  /** The records on which it is marked. Empty while the bar is uncut. */
  markedPlanIds: string[];
}

/** Identical bars, cut or not. */
export interface BarGroup<TPiece extends PlannedPiece = BarPiece> extends StockSettings {
  /** Derived from the pieces and the stock, so it stays the same in a later plan. */
  key: string;
  pieces: TPiece[];
  offcutMm: number;
  /** In order of `barIndex`. */
  bars: PlannedBar[];
}

/** The state of the cutting of one profile in one color, with doors under their present labels. */
export interface ProfilePlan {
  key: string;
  profileId: string;
  color: string;
  /** Null when only cut bars remain of a profile that has since been deleted. */
  profile: ProfileSnapshot | null;
  stock: StockSettings;
  /** False until a stored plan holds exactly `remainingPieces`. Only cut bars are listed meanwhile. */
  isUpToDate: boolean;
  /** The `sequence` of the current stored plan, or 0 without one. */
  sequence: number;
  /** A superseded plan that fits again, as after an edit is undone. Null while up to date. */
  restorableRecords: CutPlanInput[] | null;
  requiredPieces: CountedPiece[];
  /** Required and not yet cut, oversize pieces included. */
  remainingPieces: CountedPiece[];
  barGroups: BarGroup[];
  oversizePieces: CountedPiece[];
  /** Cut, and no longer needed. */
  surplusPieces: CountedPiece[];
  reassignedPieces: ReassignedPiece[];
  barCount: number;
  cutBarCount: number;
  /** The sum of all bars' offcuts. */
  offcutMm: number;
  yieldPct: number;
  /** True only when `barCount` meets the proven lower bound. */
  isOptimal: boolean;
}
