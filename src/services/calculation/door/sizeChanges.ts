import type { CutPart, DoorResult, Pane } from '../../api/records';

interface Change<T> {
  partName: string;
  /** Null for an added item. */
  before: T | null;
  /** Null for a removed item. */
  after: T | null;
}

export type SizeChange = ({ kind: 'part' } & Change<CutPart>) | ({ kind: 'pane' } & Change<Pane>);

type Contents = Pick<DoorResult, 'parts' | 'panes'>;

function removeFirst<T>(items: T[], isMatch: (item: T) => boolean): T | null {
  const index = items.findIndex(isMatch);
  return index < 0 ? null : (items.splice(index, 1)[0] ?? null);
}

/** Cancels equal items, preferring those of one name, then pairs the rest by name. */
function findChanges<T extends { partName: string }>(
  beforeItems: readonly T[],
  afterItems: readonly T[],
  isEqual: (first: T, second: T) => boolean,
): Change<T>[] {
  const unmatched = [...afterItems];
  const changes: Change<T>[] = beforeItems
    .filter(
      (before) =>
        !removeFirst(
          unmatched,
          (item) => item.partName === before.partName && isEqual(item, before),
        ),
    )
    .filter((before) => !removeFirst(unmatched, (item) => isEqual(item, before)))
    .map((before) => ({
      partName: before.partName,
      before,
      after: removeFirst(unmatched, (item) => item.partName === before.partName),
    }));
  return changes.concat(
    unmatched.map((after) => ({ partName: after.partName, before: null, after })),
  );
}

function isSameCut(first: CutPart, second: CutPart): boolean {
  return (
    first.profileId === second.profileId &&
    first.lengthMm === second.lengthMm &&
    first.startAngle === second.startAngle &&
    first.endAngle === second.endAngle &&
    first.count === second.count
  );
}

function isSamePane(first: Pane, second: Pane): boolean {
  return (
    first.glassTypeId === second.glassTypeId &&
    first.widthMm === second.widthMm &&
    first.heightMm === second.heightMm &&
    first.count === second.count
  );
}

/** Lists what a cutter or glass supplier would make differently. Renames and order are ignored. */
export function findSizeChanges(before: Contents, after: Contents): SizeChange[] {
  const partChanges = findChanges(before.parts, after.parts, isSameCut);
  const paneChanges = findChanges(before.panes, after.panes, isSamePane);
  return [
    ...partChanges.map((change): SizeChange => ({ kind: 'part', ...change })),
    ...paneChanges.map((change): SizeChange => ({ kind: 'pane', ...change })),
  ];
}
