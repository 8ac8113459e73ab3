/** What screens show: the cache with the pending mutations applied on top. */
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  isContentKind,
  type CatalogKind,
  type ContentKind,
  type IndexKind,
  type RecordByKind,
  type RecordKind,
} from '../api/kinds';
import type { CutMark, CutPlan, Door, Project, QuoteRevision, Workshop } from '../api/records';
import {
  getProjectIds,
  getRecordIds,
  isUserEdit,
  type Mutation,
  type Operation,
} from './mutations';
import { mergeSummary, overlayTable } from './overlay';
import { sortDoors } from './projectSummary';
import type { RootState } from './store';
import type { RecordAddress, Table } from './tables';

type Selector<T> = (state: RootState) => T;

export type StoredCatalog = { readonly [K in CatalogKind]: Readonly<Table<K>> };

export interface ProjectContents {
  /** In list order. */
  doors: Door[];
  cutPlans: CutPlan[];
  cutMarks: CutMark[];
  /** Newest first. */
  quoteRevisions: QuoteRevision[];
}

export interface Selectors {
  selectWorkshop: Selector<Workshop | null>;
  selectCatalog: Selector<StoredCatalog>;
  selectProjectsById: Selector<Readonly<Table<'projects'>>>;
  /** Most recently edited first. */
  selectProjects: Selector<Project[]>;
  /** Returns null while the project's contents are not in memory. */
  selectContents: (state: RootState, projectId: string) => ProjectContents | null;
  selectRecord: <K extends RecordKind>(
    state: RootState,
    address: RecordAddress & { kind: K },
  ) => RecordByKind[K] | undefined;
  selectPendingEdits: Selector<Mutation[]>;
  /** The records with a pending edit, and their projects. */
  selectPendingIds: Selector<ReadonlySet<string>>;
}

const EMPTY_TABLE = {};

/** Keeps only the last result, and keeps its identity when a new result has the same members. */
const createStableSelector = <Inputs extends unknown[], Result>(
  inputs: { [I in keyof Inputs]: Selector<Inputs[I]> },
  combine: (...values: Inputs) => Result,
): Selector<Result> => {
  const memoizedCombine = lruMemoize(combine, { resultEqualityCheck: shallowEqual });
  return (state) => memoizedCombine(...(inputs.map((select) => select(state)) as Inputs));
};

const selectPendingMutations: Selector<Mutation[]> = (state) => state.queue.pendingMutations;
const selectWorkshopId: Selector<string> = (state) =>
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

function compareDescending(a: string, b: string): number {
  return a < b ? 1 : a > b ? -1 : 0;
}

export function createSelectors(): Selectors {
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

  /** Deleting a system takes its profiles and models with it. */
  function createSystemChildSelector<K extends 'profiles' | 'models'>(kind: K): Selector<Table<K>> {
    return createStableSelector(
      [getIndexSelector(kind), getIndexSelector('systems')],
      (table, systems) =>
        Object.fromEntries(Object.entries(table).filter(([, { systemId }]) => systemId in systems)),
    );
  }

  const selectCatalog = createStableSelector(
    [
      getIndexSelector('systems'),
      createSystemChildSelector('profiles'),
      getIndexSelector('glassTypes'),
      getIndexSelector('accessories'),
      getIndexSelector('accessorySets'),
      createSystemChildSelector('models'),
    ],
    (systems, profiles, glassTypes, accessories, accessorySets, models) => ({
      systems,
      profiles,
      glassTypes,
      accessories,
      accessorySets,
      models,
    }),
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

  const selectProjectsById: Selectors['selectProjectsById'] = (state) =>
    mergeSummaries(getIndexSelector('projects')(state), selectEditedDoors(state));

  const getContentsSelector = weakMapMemoize((projectId: string) =>
    createStableSelector(
      [
        createStableSelector([getContentSelector('doors', projectId)], sortDoors),
        createStableSelector([getContentSelector('cutPlans', projectId)], (plans) =>
          Object.values(plans),
        ),
        createStableSelector([getContentSelector('cutMarks', projectId)], (marks) =>
          Object.values(marks),
        ),
        createStableSelector([getContentSelector('quoteRevisions', projectId)], (quotes) =>
          Object.values(quotes).sort((a, b) => compareDescending(a.createdAt, b.createdAt)),
        ),
      ],
      (doors, cutPlans, cutMarks, quoteRevisions) => ({
        doors,
        cutPlans,
        cutMarks,
        quoteRevisions,
      }),
    ),
  );

  const selectPendingEdits = createStableSelector([selectPendingMutations], (mutations) =>
    mutations.filter(isUserEdit),
  );

  function selectTable(state: RootState, { kind, projectId }: RecordAddress): Table {
    if (isContentKind(kind)) return getContentSelector(kind, projectId ?? '')(state);
    return kind === 'projects' ? selectProjectsById(state) : getIndexSelector(kind)(state);
  }

  return {
    selectWorkshop: (state) => getIndexSelector('workshop')(state)[selectWorkshopId(state)] ?? null,
    selectCatalog,
    selectProjectsById,
    selectProjects: createStableSelector([selectProjectsById], (projects) =>
      Object.values(projects).sort(
        (a, b) => compareDescending(a.updatedAt, b.updatedAt) || compareDescending(a.id, b.id),
      ),
    ),
    selectContents: (state, projectId) =>
      projectId in state.cache.contents ? getContentsSelector(projectId)(state) : null,
    selectRecord: <K extends RecordKind>(state: RootState, address: RecordAddress & { kind: K }) =>
      (selectTable(state, address) as Table<K>)[address.id],
    selectPendingEdits,
    selectPendingIds: createSelector(
      [selectPendingEdits],
      (mutations) =>
        new Set(
          mutations.flatMap(({ operation }) => [
            ...getRecordIds(operation),
            ...getProjectIds(operation),
          ]),
        ),
    ),
  };
}

export function selectStalledMutation({ queue, connection }: RootState): Mutation | null {
  const [mutation] = queue.pendingMutations;
  return mutation?.id === connection.stalledMutationId && isUserEdit(mutation) ? mutation : null;
}
