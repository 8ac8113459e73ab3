import path from 'node:path';
import { z } from 'zod';

import { calculateDoor, type DoorCalculation } from '../../src/services/calculation/door';
import { readJsonLines } from '../commandLine';
import { createFileCatalog } from '../createCatalog';
import { buildDoorSpec, buildWorkshop } from '../testing/factories';
import {
  getLibraryModel,
  getLibrarySystem,
  type ExpandedLibrary,
  type ExpandedSystem,
} from './loadLibrary';

export const REFERENCE_DOORS_PATH = path.resolve('dev/library/reference-doors.jsonl');

const referenceDoorSchema = z.object({
  id: z.string(),
  systemKey: z.string(),
  modelKey: z.string(),
  widthMm: z.number(),
  heightMm: z.number(),
  parameters: z.record(z.string(), z.number()).default({}),
  opensInward: z.boolean().default(false),
  expectedParts: z.array(
    z.object({
      profileCode: z.string(),
      lengthMm: z.number(),
      angles: z.tuple([z.number(), z.number()]),
      pieceCount: z.number(),
    }),
  ),
  expectedPanes: z.array(
    z.object({ widthMm: z.number(), heightMm: z.number(), paneCount: z.number() }),
  ),
});

export type ReferenceDoor = z.infer<typeof referenceDoorSchema>;
export type LibraryDoor = Pick<ReferenceDoor, 'modelKey' | 'widthMm' | 'heightMm'> &
  Partial<Pick<ReferenceDoor, 'parameters' | 'opensInward'>>;
/** Piece counts by description, such as `C3328 2200 45/90` or `glass 716×2009`. */
export type CutList = Record<string, number>;

export function readReferenceDoors(filePath: string): ReferenceDoor[] {
  return readJsonLines(filePath, 'reference door', (value) => {
    const { data, error } = referenceDoorSchema.safeParse(value);
    if (error) throw new Error(z.prettifyError(error));
    return data;
  });
}

export function calculateLibraryDoor(system: ExpandedSystem, door: LibraryDoor): DoorCalculation {
  const { modelKey, widthMm, heightMm, parameters = {}, opensInward = false } = door;
  const spec = buildDoorSpec({
    modelId: getLibraryModel(system, modelKey).id,
    color: system.file.system.colors[0]?.name ?? '',
    widthMm,
    heightMm,
    parameters,
    opensInward,
  });
  return calculateDoor({
    spec,
    catalog: createFileCatalog(system.file),
    workshop: buildWorkshop(),
  });
}

function mergeCutList(
  parts: ReferenceDoor['expectedParts'],
  panes: ReferenceDoor['expectedPanes'],
): CutList {
  const cutList: CutList = {};
  const addPieces = (description: string, count: number): void => {
    cutList[description] = (cutList[description] ?? 0) + count;
  };
  for (const { profileCode, lengthMm, angles, pieceCount } of parts) {
    addPieces(`${profileCode} ${lengthMm} ${[...angles].sort().join('/')}`, pieceCount);
  }
  for (const { widthMm, heightMm, paneCount } of panes) {
    addPieces(`glass ${widthMm}×${heightMm}`, paneCount);
  }
  return cutList;
}

/** Throws when the door cannot be calculated. */
export function calculateCutList(system: ExpandedSystem, door: LibraryDoor): CutList {
  const { result, errors } = calculateLibraryDoor(system, door);
  if (!result) throw new Error(`calculateDoor failed: ${JSON.stringify(errors)}`);
  const { profiles } = createFileCatalog(system.file);
  return mergeCutList(
    result.parts.map((part) => ({
      profileCode: profiles[part.profileId]?.code ?? '',
      lengthMm: part.lengthMm,
      angles: [part.startAngle, part.endAngle],
      pieceCount: part.count,
    })),
    result.panes.map((pane) => ({ ...pane, paneCount: pane.count })),
  );
}

/** Returns one line for each piece whose calculated count differs from the sheet's. */
export function findDifferences(library: ExpandedLibrary, door: ReferenceDoor): string[] {
  const expected = mergeCutList(door.expectedParts, door.expectedPanes);
  let actual: CutList;
  try {
    actual = calculateCutList(getLibrarySystem(library, door.systemKey), door);
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)];
  }
  return Object.keys({ ...expected, ...actual })
    .filter((piece) => expected[piece] !== actual[piece])
    .map((piece) => `${piece}: expected ${expected[piece] ?? 0}, calculated ${actual[piece] ?? 0}`);
}
