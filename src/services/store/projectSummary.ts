import { compareText } from '../../utils';
import type { Door, Project, ProjectSummary } from '../api/records';
import type { Operation } from './mutations';
import type { Table } from './tables';

const THUMBNAIL_COUNT = 4;

export function sortDoors(doors: Table<'doors'>): Door[] {
  return Object.values(doors).sort((a, b) => a.sortIndex - b.sortIndex || compareText(a.id, b.id));
}

/** Predicts the list row that the server derives from the same doors. */
export function summarizeDoors(doors: Table<'doors'>): ProjectSummary {
  const sortedDoors = sortDoors(doors);
  let doorCount = 0;
  let subtotal: number | null = 0;
  for (const { qty, price } of sortedDoors) {
    doorCount += qty;
    subtotal = subtotal === null || price === null ? null : subtotal + price * qty;
  }
  const thumbnails = sortedDoors.slice(0, THUMBNAIL_COUNT).map((door) => door.elevation);
  return { doorCount, subtotal, thumbnails };
}

/** Storing a quote revision moves a draft to quoted, and leaves any later status alone. */
export function getStatusAfter(operation: Operation, { status }: Project): Project['status'] {
  return operation.kind === 'quoteRevisions' && status === 'draft' ? 'quoted' : status;
}
