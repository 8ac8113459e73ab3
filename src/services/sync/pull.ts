import { readData } from '../api/client';
import {
  getProjectId,
  isContentKind,
  RECORD_KINDS,
  type AnyRecord,
  type RecordKind,
} from '../api/kinds';
import type { SyncPage } from '../api/records';
import type { paths } from '../api/schema';
import { cacheCleared, changesPulled, projectCached } from '../store/cacheSlice';
import { applyChange, createContentTables, type Change } from '../store/tables';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';

type SyncQuery = paths['/sync']['get']['parameters']['query'];

export function toChange(kind: RecordKind, record: AnyRecord): Change {
  const { id, revision } = record;
  return { kind, id, projectId: getProjectId(record), revision, record };
}

function listChanges(page: SyncPage): Change[] {
  return [
    ...RECORD_KINDS.flatMap((kind) =>
      [page[kind] ?? []].flat().map((record) => toChange(kind, record)),
    ),
    ...page.tombstones.map((tombstone) => ({ ...tombstone, record: null })),
  ];
}

/** Reads every page before it resolves, so that the cache never holds part of a revision. */
async function fetchChanges(
  { api, workshopId }: WorkspaceContext,
  query: SyncQuery,
  isNeeded: (change: Change) => boolean = () => true,
): Promise<{ revision: number; changes: Change[] }> {
  const changeLists: Change[][] = [];
  const headers = { 'X-Workshop-Id': workshopId };
  let cursor: string | undefined;
  for (;;) {
    const page = await readData(
      api.GET('/sync', { headers, params: { query: { ...query, cursor } } }),
    );
    changeLists.push(listChanges(page).filter(isNeeded));
    if (page.nextCursor === null) return { revision: page.revision, changes: changeLists.flat() };
    cursor = page.nextCursor;
  }
}

/** Brings the index and the cached projects up to the server's revision. */
export async function pullChanges(context: WorkspaceContext, cache: CacheManager): Promise<void> {
  const { revision: sinceRevision, cachedProjectIds } = context.getState().cache;
  if (sinceRevision === null) {
    context.dispatch(changesPulled(await fetchChanges(context, { scope: 'index' })));
    cache.cacheNewProjects(context.getState().queue.pendingMutations);
    return;
  }

  const pulled = await fetchChanges(
    context,
    { scope: 'all', sinceRevision },
    ({ kind, projectId }) => !isContentKind(kind) || cachedProjectIds.includes(projectId ?? ''),
  );
  if (pulled.revision < sinceRevision && !context.isClosed()) {
    // The server was restored from a backup, so the cache holds revisions that no longer exist.
    context.dispatch(cacheCleared());
    return pullChanges(context, cache);
  }
  for (const projectId of new Set(pulled.changes.map((change) => change.projectId))) {
    if (projectId !== null) await cache.loadProject(projectId);
  }
  context.dispatch(changesPulled(pulled));
}

/** Caches the whole contents of a project. */
export async function pullProject(context: WorkspaceContext, projectId: string): Promise<void> {
  const { changes } = await fetchChanges(context, { projectId });
  const contents = createContentTables();
  for (const change of changes) {
    if (isContentKind(change.kind)) applyChange(contents[change.kind], change);
  }
  context.dispatch(projectCached({ projectId, contents }));
}
