import type { DoorInput, MaterialKind, ProjectInput, WorkshopInput } from '../api/records';
import { getGlassLabel, getProfileLabel } from '../calculation/door';
import {
  calculateWeightKg,
  type Materials,
  type ProfileMaterial,
  summarizeMaterials,
} from '../calculation/materials';
import {
  type BarGroup,
  formatBarNumbers,
  isBarCut,
  type ProfilePlan,
} from '../calculation/planning';
import type {
  BarOrder,
  CuttingRow,
  CuttingTable,
  DocumentHeading,
  DoorSheet,
  OrderItems,
  OrdersInput,
  ProductionInput,
} from './types';

export interface ProductionSource {
  workshop: WorkshopInput;
  project: ProjectInput;
  doors: readonly DoorInput[];
  /** Up to date for `doors`. */
  plans: readonly ProfilePlan[];
  exportedAt: string;
}

function buildHeading({ workshop, project, exportedAt }: ProductionSource): DocumentHeading {
  const { name, address, phone } = workshop;
  return { workshop: { name, address, phone }, projectName: project.name, exportedAt };
}

function buildDoorSheet(door: DoorInput): DoorSheet {
  const { label, color, note, qty, elevation } = door;
  const { modelName, systemName, accessorySetName, profiles, glassTypes } = door.snapshot;
  return {
    label,
    modelName,
    systemName,
    color,
    accessorySetName,
    note,
    qty,
    elevation,
    parts: door.parts.map(({ profileId, ...part }) => {
      const profile = profiles.find(({ id }) => id === profileId);
      return { ...part, profileLabel: profile ? getProfileLabel(profile) : '' };
    }),
    panes: door.panes.map(({ glassTypeId, ...pane }) => {
      const glassType = glassTypes.find(({ id }) => id === glassTypeId);
      return { ...pane, glassName: glassType ? getGlassLabel(glassType) : '' };
    }),
    accessories: door.accessories.map(({ name, unit, quantity }) => ({
      name,
      unit,
      count: quantity,
    })),
  };
}

/** Cut bars get a row of their own, so that a new printout never has them cut again. */
function buildCuttingRows(group: BarGroup): CuttingRow[] {
  const { stockLengthMm, kerfMm, endTrimMm, pieces, offcutMm } = group;
  return [true, false].flatMap((isCut) => {
    const bars = group.bars.filter((bar) => isBarCut(bar) === isCut);
    if (bars.length === 0) return [];
    const barNumbers = formatBarNumbers(bars);
    return {
      stockLengthMm,
      kerfMm,
      endTrimMm,
      pieces,
      offcutMm,
      isCut,
      barNumbers,
      barCount: bars.length,
    };
  });
}

function buildCuttingTables(plans: readonly ProfilePlan[], materials: Materials): CuttingTable[] {
  return plans.flatMap((plan) => {
    const material = materials.profiles.find(({ key }) => key === plan.key);
    if (!material) return [];
    const { color, stock, yieldPct, offcutMm, reassignedPieces, surplusPieces, oversizePieces } =
      plan;
    return {
      code: material.profile.code,
      name: material.profile.name,
      barCountsByLengthMm: material.barCountsByLengthMm,
      barWeightKg: material.barWeightKg,
      rows: plan.barGroups.flatMap(buildCuttingRows),
      color,
      stock,
      yieldPct,
      offcutMm,
      reassignedPieces,
      surplusPieces,
      oversizePieces,
    };
  });
}

export function buildProductionInput(source: ProductionSource): ProductionInput {
  const materials = summarizeMaterials(source.doors, source.plans);
  return {
    heading: buildHeading(source),
    doors: source.doors.map(buildDoorSheet),
    cuttingTables: buildCuttingTables(source.plans, materials),
    glass: materials.glass,
  };
}

/** One order for each stock length, of which there are several only after that length changed. */
function buildBarOrders(
  { profile, color, barCountsByLengthMm, oversizePieces }: ProfileMaterial,
  systemName: string,
): BarOrder[] {
  const oversizeLengths = oversizePieces.map(({ lengthMm, pieceCount }) => ({
    lengthMm,
    pieceCount,
  }));
  return Array.from(barCountsByLengthMm, ([stockLengthMm, barCount], orderIndex) => ({
    systemName,
    code: profile.code,
    name: profile.name,
    color,
    stockLengthMm,
    barCount,
    barWeightKg: calculateWeightKg(profile, stockLengthMm * barCount),
    oversizePieces: orderIndex === 0 ? oversizeLengths : [],
  }));
}

export function buildOrderItems(
  { profiles, glass, accessories }: Materials,
  doors: readonly DoorInput[],
): OrderItems {
  const systemNamesByProfileId = new Map(
    doors.flatMap(({ snapshot }) =>
      snapshot.profiles.map(({ id }) => [id, snapshot.systemName] as const),
    ),
  );
  const listBars = (material: MaterialKind): BarOrder[] =>
    profiles
      .filter(({ profile }) => profile.material === material)
      .flatMap((item) => buildBarOrders(item, systemNamesByProfileId.get(item.profile.id) ?? ''));
  return {
    bars: { aluminum: listBars('aluminum'), upvc: listBars('upvc'), steel: listBars('steel') },
    glass,
    accessories,
  };
}

export function buildOrdersInput(source: ProductionSource): OrdersInput {
  const materials = summarizeMaterials(source.doors, source.plans);
  return { heading: buildHeading(source), ...buildOrderItems(materials, source.doors) };
}
