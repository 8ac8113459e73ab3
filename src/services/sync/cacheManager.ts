/** Keeps the stored cache in step with the store, and decides which projects it holds. */
import { projectCached, projectLoaded, projectOpened, projectsEvicted } from '../store/cacheSlice';
import { getProjectIds, type Mutation } from '../store/mutations';
import { createContentTables } from '../store/tables';
import type { WorkspaceContext } from './context';
import { findProjectsToEvict, getRecentProjectIds } from './eviction';

const CACHE_WRITE_DELAY_MS = 300;

export interface CacheManager {
  /** Brings a cached project's contents into memory. An unreadable project leaves the cache. */
  loadProject: (projectId: string) => Promise<void>;
  /** Keeps the project cached until the returned function is called. */
  pinProject: (projectId: string) => () => void;
  /** Returns the uncached projects that are on screen. */
  getRequiredProjectIds: () => string[];
  /** Returns the uncached projects that changed last, each once for each of its revisions. */
  getPrefetchProjectIds: () => string[];
  /** Caches the projects that `mutations` create as empty, so that they open offline. */
  cacheNewProjects: (mutations: Mutation[]) => void;
  /** Removes an acknowledged mutation from storage once the stored cache holds its effect. */
  releaseMutation: (mutationId: string) => void;
  /** Runs `write`. If it fails, evicts every project that can go and runs it once more. */
  retryAfterEviction: (write: () => Promise<void>) => Promise<void>;
  flush: () => Promise<void>;
  stop: () => void;
}

export function createCacheManager(context: WorkspaceContext): CacheManager {
  const { getState, dispatch, storage } = context;
  const openProjectIds: string[] = [];
  const acknowledgedIds = new Set<string>();
  /** The revision of each project when it was evicted, so that prefetching does not undo that. */
  const evictedRevisions = new Map<string, number | undefined>();
  let writtenCache = getState().cache;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = context.subscribe(() => {
    if (getState().cache !== writtenCache) scheduleFlush();
  });

  function scheduleFlush(): void {
    if (!context.isClosed()) timer ??= setTimeout(flush, CACHE_WRITE_DELAY_MS);
  }

  function getPinnedProjectIds(): Set<string> {
    const { pendingMutations, rejectedMutations } = getState().queue;
    const mutations = [...pendingMutations, ...rejectedMutations.map(({ mutation }) => mutation)];
    return new Set([
      ...openProjectIds,
      ...mutations.flatMap(({ operation }) => getProjectIds(operation)),
    ]);
  }

  function evictProjects(projectIds: string[]): void {
    const { projects } = getState().cache.index;
    for (const id of projectIds) evictedRevisions.set(id, projects[id]?.revision);
    if (projectIds.length > 0) dispatch(projectsEvicted(projectIds));
  }

  /** Resolves with the acknowledged mutations whose effect the stored cache now holds. */
  function writeCache(): Promise<string[]> {
    return storage.withCache(async (cacheStorage) => {
      if (context.isClosed()) return [];
      evictProjects(
        findProjectsToEvict({
          cachedProjectIds: getState().cache.cachedProjectIds,
          pinnedProjectIds: getPinnedProjectIds(),
          getProjectLength: cacheStorage.getProjectLength,
        }),
      );
      const mutationIds = [...acknowledgedIds];
      const { cache } = getState();
      if (cache !== writtenCache) await cacheStorage.writeCache(cache);
      writtenCache = cache;
      return mutationIds;
    });
  }

  function evictUnpinnedProjects(): void {
    const pinnedIds = getPinnedProjectIds();
    evictProjects(getState().cache.cachedProjectIds.filter((id) => !pinnedIds.has(id)));
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    try {
      const mutationIds = await writeCache().catch(() => {
        evictUnpinnedProjects();
        return writeCache();
      });
      await storage.withQueue((queueStorage) => queueStorage.removeMutations(mutationIds));
      for (const id of mutationIds) acknowledgedIds.delete(id);
    } catch {
      // Nothing is lost: the next start replays the stored mutations on the older stored cache.
    }
  }

  function isUncached(projectId: string): boolean {
    const { index, cachedProjectIds } = getState().cache;
    return projectId in index.projects && !cachedProjectIds.includes(projectId);
  }

  return {
    async loadProject(projectId) {
      const isOnlyStored = (): boolean => {
        const { contents, cachedProjectIds } = getState().cache;
        return cachedProjectIds.includes(projectId) && !(projectId in contents);
      };
      if (!isOnlyStored()) return;
      await storage.withCache(async (cacheStorage) => {
        if (!isOnlyStored()) return;
        const contents = await cacheStorage.readProject(projectId);
        dispatch(contents ? projectLoaded({ projectId, contents }) : projectsEvicted([projectId]));
      });
    },
    pinProject(projectId) {
      openProjectIds.push(projectId);
      dispatch(projectOpened(projectId));
      return () => openProjectIds.splice(openProjectIds.indexOf(projectId), 1);
    },
    getRequiredProjectIds: () => [...new Set(openProjectIds)].filter(isUncached),
    getPrefetchProjectIds() {
      const { cache } = getState();
      return getRecentProjectIds(cache).filter(
        (id) => isUncached(id) && evictedRevisions.get(id) !== cache.index.projects[id]?.revision,
      );
    },
    cacheNewProjects(mutations) {
      const { revision, index } = getState().cache;
      if (revision === null) return;
      for (const { operation } of mutations) {
        if (operation.type !== 'save' || operation.kind !== 'projects') continue;
        for (const { id, baseRevision } of operation.records) {
          if (baseRevision !== null || id in index.projects) continue;
          dispatch(projectCached({ projectId: id, contents: createContentTables() }));
        }
      }
    },
    releaseMutation(mutationId) {
      acknowledgedIds.add(mutationId);
      scheduleFlush();
    },
    retryAfterEviction: (write) =>
      write().catch(async () => {
        evictUnpinnedProjects();
        await writeCache().catch(() => undefined);
        await write();
      }),
    flush,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
