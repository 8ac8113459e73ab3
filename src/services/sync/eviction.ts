import type { Cache } from '../store/cacheSlice';

const PREFETCHED_PROJECT_COUNT = 10;
export const MAX_CACHED_PROJECT_COUNT = 30;
/** The total length of the cached projects' JSON. */
const MAX_CACHED_LENGTH = 20_000_000;

/** Returns the projects that changed last on the server. */
export function getRecentProjectIds(cache: Cache): string[] {
  return Object.values(cache.index.projects)
    .sort((a, b) => b.revision - a.revision)
    .slice(0, PREFETCHED_PROJECT_COUNT)
    .map(({ id }) => id);
}

interface EvictionInput {
  /** Most recently opened first. */
  cachedProjectIds: string[];
  pinnedProjectIds: ReadonlySet<string>;
  getProjectLength: (projectId: string) => number;
}

/** Returns the least recently opened projects that must go for the cache to fit its limits. */
export function findProjectsToEvict(input: EvictionInput): string[] {
  const { cachedProjectIds, pinnedProjectIds, getProjectLength } = input;
  let projectCount = cachedProjectIds.length;
  let totalLength = cachedProjectIds.reduce((sum, id) => sum + getProjectLength(id), 0);
  const evictedIds: string[] = [];
  for (const projectId of [...cachedProjectIds].reverse()) {
    if (projectCount <= MAX_CACHED_PROJECT_COUNT && totalLength <= MAX_CACHED_LENGTH) break;
    if (pinnedProjectIds.has(projectId)) continue;
    evictedIds.push(projectId);
    projectCount -= 1;
    totalLength -= getProjectLength(projectId);
  }
  return evictedIds;
}
