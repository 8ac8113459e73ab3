/** What screens show: the cache with the pending mutations applied on top. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { compareText } from '../../utils';
import type { CatalogKind, RecordByKind, RecordKind } from '../api/kinds';
import type { CutMark, CutPlan, Door, Project, QuoteRevision, Workshop } from '../api/records';
import { getProjectIds, getRecordIds, isUserEdit, type Mutation } from './mutations';
import { sortDoors } from './projectSummary';
import { createStableSelector, type Selector } from './stableSelector';
import type { RootState } from './store';
import type { RecordAddress, Table } from './tables';
import { createTableSelectors, selectPendingMutations, selectWorkshopId } from './tableSelectors';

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

export function createSelectors(): Selectors {
  const { getIndexSelector, getContentSelector, selectProjectsById, selectTable } =
    createTableSelectors();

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
          Object.values(quotes).sort((a, b) => compareText(b.createdAt, a.createdAt)),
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

  return {
    selectWorkshop: (state) => getIndexSelector('workshop')(state)[selectWorkshopId(state)] ?? null,
    selectCatalog,
    selectProjectsById,
    selectProjects: createStableSelector([selectProjectsById], (projects) =>
      Object.values(projects).sort(
        (a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id),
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
