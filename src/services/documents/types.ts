/**
 * The inputs of the documents. Each type leaves out what its reader must not see, so a template
 * cannot print it. None holds a cost or a margin, and only `QuoteInput` holds money.
 */
import type { Elevation, MaterialKind, QuoteRevisionInput } from '../api/records';
import type { AccessoryMaterial, GlassMaterial } from '../calculation/materials';
import type { CountedPiece, ReassignedPiece, StockSettings } from '../calculation/planning';
import type { BarPiece, EndAngles } from '../drawing';

/** What the top of every page says. */
export interface DocumentHeading {
  workshop: { name: string; address: string; phone: string };
  projectName: string;
  exportedAt: string;
}

/** For the client: no cut sizes. */
export interface QuoteInput {
  revision: QuoteRevisionInput;
  logoDataUri: string | null;
}

/** Each `count` is that of one set. */
export interface DoorSheet {
  label: string;
  modelName: string;
  systemName: string;
  color: string;
  accessorySetName: string | null;
  note: string;
  qty: number;
  elevation: Elevation;
  parts: (EndAngles & {
    partName: string;
    profileLabel: string;
    lengthMm: number;
    count: number;
  })[];
  panes: {
    partName: string;
    glassName: string;
    widthMm: number;
    heightMm: number;
    count: number;
  }[];
  accessories: { name: string; unit: string; count: number }[];
}

/** Identical bars that are either all cut or all uncut. */
export interface CuttingRow extends StockSettings {
  barNumbers: string;
  barCount: number;
  isCut: boolean;
  pieces: BarPiece[];
  offcutMm: number;
}

export interface CuttingTable {
  code: string;
  name: string;
  color: string;
  stock: StockSettings;
  barCountsByLengthMm: ReadonlyMap<number, number>;
  yieldPct: number;
  offcutMm: number;
  /** Null without the profile's kg/m. */
  barWeightKg: number | null;
  rows: CuttingRow[];
  reassignedPieces: ReassignedPiece[];
  surplusPieces: CountedPiece[];
  oversizePieces: CountedPiece[];
}

/** For the cutter: no money. */
export interface ProductionInput {
  heading: DocumentHeading;
  doors: DoorSheet[];
  cuttingTables: CuttingTable[];
  glass: GlassMaterial[];
}

export interface BarOrder {
  /** Makers share codes, and a profile may have no code, so the supplier needs the system. */
  systemName: string;
  code: string;
  name: string;
  color: string;
  stockLengthMm: number;
  barCount: number;
  /** Null without the profile's kg/m. */
  barWeightKg: number | null;
  /** Pieces longer than the stock, which `barCount` leaves out. */
  oversizePieces: { lengthMm: number; pieceCount: number }[];
}

export interface OrderItems {
  /** Aluminum, uPVC and steel come from different suppliers. */
  bars: Record<MaterialKind, BarOrder[]>;
  glass: GlassMaterial[];
  accessories: AccessoryMaterial[];
}

/** For suppliers: no money and no client. */
export interface OrdersInput extends OrderItems {
  heading: DocumentHeading;
}

export type DocumentInput =
  | { kind: 'quote'; quote: QuoteInput }
  | { kind: 'production'; production: ProductionInput }
  | { kind: 'orders'; orders: OrdersInput }
  | { kind: 'full'; production: ProductionInput; quote: QuoteInput };
