/** Each table with its pending mutations applied. A mutation of another table leaves it as it is. */
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { isContentKind, type ContentKind, type IndexKind, type RecordKind } from '../api/kinds';
import { getProjectIds, type Mutation, type Operation } from './mutations';
import { mergeSummary, overlayTable } from './overlay';
import { createStableSelector, type Selector } from './stableSelector';
import type { RootState } from './store';
import type { RecordAddress, Table } from './tables';

interface TableSelectors {
  getIndexSelector: <K extends IndexKind>(kind: K) => Selector<Table<K>>;
  getContentSelector: <K extends ContentKind>(kind: K, projectId: string) => Selector<Table<K>>;
  /** The rows also sum their pending doors. */
  selectProjectsById: Selector<Table<'projects'>>;
  selectTable: (state: RootState, address: RecordAddress) => Table;
}

const EMPTY_TABLE = {};

export const selectPendingMutations: Selector<Mutation[]> = (state) => state.queue.pendingMutations;
export const selectWorkshopId: Selector<string> = (state) =>
  state.session.account?.membership?.workshopId ?? '';

function createMutationsSelector(isMatch: (operation: Operation) => boolean): Selector<Mutation[]> {
  return createStableSelector([selectPendingMutations], (mutations) =>
    mutations.filter(({ operation }) => isMatch(operation)),
  );
}

function createTableSelector<K extends RecordKind>(
  kind: K,
  selectCachedTable: Selector<Table>,
  isMatch: (operation: Operation) => boolean,
): Selector<Table<K>> {
  const overlay = lruMemoize(overlayTable<K>);
  const selectMutations = createMutationsSelector(isMatch);
  return (state) =>
    overlay(
      kind,
      selectCachedTable(state) as Table<K>,
      selectMutations(state),
      selectWorkshopId(state),
    );
}

export function createTableSelectors(): TableSelectors {
  const getIndexSelector = weakMapMemoize(<K extends IndexKind>(kind: K) =>
    createTableSelector(
      kind,
      (state) => state.cache.index[kind],
      (operation) =>
        operation.kind === kind || (kind === 'projects' && operation.kind === 'quoteRevisions'),
    ),
  );

  const getContentSelector = weakMapMemoize(<K extends ContentKind>(kind: K, projectId: string) =>
    createTableSelector(
      kind,
      (state) => state.cache.contents[projectId]?.[kind] ?? EMPTY_TABLE,
      (operation) => operation.kind === kind && operation.projectId === projectId,
    ),
  );

  const selectDoorProjectIds = createStableSelector(
    [createMutationsSelector(({ kind }) => kind === 'doors')],
    (mutations) => [...new Set(mutations.flatMap(({ operation }) => getProjectIds(operation)))],
  );

  const mergeSummaries = lruMemoize(
    (projects: Table<'projects'>, doorsByProjectId: Record<string, Table<'doors'>>) => {
      const table = { ...projects };
      for (const [projectId, doors] of Object.entries(doorsByProjectId)) {
        const project = table[projectId];
        if (project) table[projectId] = mergeSummary(doors, project);
      }
      return table;
    },
  );

  const selectEditedDoors = lruMemoize(
    (state: RootState) =>
      Object.fromEntries(
        selectDoorProjectIds(state)
          .filter((projectId) => projectId in state.cache.contents)
          .map((projectId) => [projectId, getContentSelector('doors', projectId)(state)]),
      ),
    { resultEqualityCheck: shallowEqual },
  );

  const selectProjectsById: TableSelectors['selectProjectsById'] = (state) =>
    mergeSummaries(getIndexSelector('projects')(state), selectEditedDoors(state));

  function selectTable(state: RootState, { kind, projectId }: RecordAddress): Table {
    if (isContentKind(kind)) return getContentSelector(kind, projectId ?? '')(state);
    return kind === 'projects' ? selectProjectsById(state) : getIndexSelector(kind)(state);
  }

  return { getIndexSelector, getContentSelector, selectProjectsById, selectTable };
}
