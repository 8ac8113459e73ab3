/** Applies pending mutations on top of cached records, as the server will apply them. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AnyRecord, RecordKind } from '../api/kinds';
import type { Door, DoorInput, DoorPrice, DoorSpec, Project } from '../api/records';
import type { Mutation, SavedRecord } from './mutations';
import { getStatusAfter, summarizeDoors } from './projectSummary';
import type { Table } from './tables';

const NEW_PROJECT_FIELDS = { status: 'draft', ...summarizeDoors({}) };

const CALCULATION_INPUTS = [
  'modelId',
  'widthMm',
  'heightMm',
  'glassTypeId',
  'color',
  'accessorySetId',
  'hingeSide',
  'opensInward',
] as const;

function haveEqualCalculationInputs(a: DoorSpec, b: DoorSpec): boolean {
  const parameterNames = Object.keys({ ...a.parameters, ...b.parameters });
  return (
    CALCULATION_INPUTS.every((name) => a[name] === b[name]) &&
    parameterNames.every((name) => a.parameters[name] === b.parameters[name])
  );
}

export function isPriceApplicable(door: Door, { computedAt }: DoorPrice): boolean {
  return Date.parse(door.computedAt) === Date.parse(computedAt);
}

// The merges are memoized, so that a pending record keeps its identity while others change.

const mergeInput = weakMapMemoize(
  (saved: SavedRecord, stored: AnyRecord | undefined, mutation: Mutation, workshopId: string) => {
    const { baseRevision, ...input } = { baseRevision: null, ...saved };
    return {
      ...(mutation.operation.kind === 'projects' && NEW_PROJECT_FIELDS),
      ...(mutation.operation.kind !== 'workshop' && { workshopId }),
      ...stored,
      ...input,
      updatedAt: mutation.editedAt,
      // A form opened on this record has not seen a later revision, which the edit hides.
      revision: baseRevision ?? 0,
    } as AnyRecord;
  },
);

export const mergeResult = weakMapMemoize((result: DoorInput, door: Door): Door => {
  if (!haveEqualCalculationInputs(door, result)) return door;
  const { parts, panes, accessories, elevation, snapshot, computedAt, cost, price } = result;
  return { ...door, parts, panes, accessories, elevation, snapshot, computedAt, cost, price };
});

export const mergePrice = weakMapMemoize((price: DoorPrice, door: Door): Door =>
  isPriceApplicable(door, price) ? { ...door, cost: price.cost, price: price.price } : door,
);

const mergeStatus = weakMapMemoize((mutation: Mutation, project: Project): Project => ({
  ...project,
  status: getStatusAfter(mutation.operation, project),
}));

export const mergeSummary = weakMapMemoize((doors: Table<'doors'>, project: Project): Project => ({
  ...project,
  ...summarizeDoors(doors),
}));

function applyMutation(table: Table, mutation: Mutation, workshopId: string): void {
  const { operation } = mutation;
  const doors = table as Table<'doors'>;
  switch (operation.type) {
    case 'save':
      for (const saved of operation.records) {
        table[saved.id] = mergeInput(saved, table[saved.id], mutation, workshopId);
      }
      break;
    case 'delete':
      delete table[operation.recordId];
      break;
    case 'restore':
      if (operation.record) table[operation.recordId] ??= operation.record;
      break;
    case 'saveResults':
      for (const result of operation.records) {
        const door = doors[result.id];
        if (door) doors[door.id] = mergeResult(result, door);
      }
      break;
    case 'savePrices':
      for (const price of operation.records) {
        const door = doors[price.id];
        if (door) doors[door.id] = mergePrice(price, door);
      }
      break;
  }
}

/**
 * `mutations` are those of the table's kind. For the projects table they also include saved quote
 * revisions, whose order among status edits matters.
 */
export function overlayTable<K extends RecordKind>(
  kind: K,
  cachedTable: Table<K>,
  mutations: Mutation[],
  workshopId: string,
): Table<K> {
  if (mutations.length === 0) return cachedTable;
  const table: Table = { ...cachedTable };
  for (const mutation of mutations) {
    if (mutation.operation.kind === kind) {
      applyMutation(table, mutation, workshopId);
    } else {
      const project = (table as Table<'projects'>)[mutation.operation.projectId ?? ''];
      if (project) table[project.id] = mergeStatus(mutation, project);
    }
  }
  return table as Table<K>;
}
