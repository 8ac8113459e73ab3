import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceClosed, workspaceOpened } from './actions';
import { getStatusAfter, summarizeDoors } from './projectSummary';
import { mutationAcknowledged } from './queueSlice';
import {
  applyChange,
  createIndexTables,
  findTable,
  type Change,
  type ContentTables,
  type Tables,
} from './tables';

/** The server's state as this device knows it, without pending mutations. */
export interface Cache extends Tables {
  /** The pull cursor: the cache holds every change up to it. Null before the first pull. */
  revision: number | null;
  /** Most recently opened or pulled first. `contents` holds those that were loaded from storage. */
  cachedProjectIds: string[];
}

interface ProjectContentsPayload {
  projectId: string;
  contents: ContentTables;
}

export function createEmptyCache(): Cache {
  return { revision: null, index: createIndexTables(), contents: {}, cachedProjectIds: [] };
}

function removeProjects(cache: Cache, projectIds: string[]): void {
  cache.cachedProjectIds = cache.cachedProjectIds.filter((id) => !projectIds.includes(id));
  for (const projectId of projectIds) delete cache.contents[projectId];
}

/** A reply holds doors without their project's row, and the device may not get to pull that. */
function summarizeProject(cache: Cache, projectId: string): void {
  const project = cache.index.projects[projectId];
  const contents = cache.contents[projectId];
  if (project && contents) Object.assign(project, summarizeDoors(current(contents.doors)));
}

function applyChanges(cache: Cache, changes: Change[]): void {
  for (const change of changes) {
    const table = findTable(cache, change);
    if (table) applyChange(table, change);
    else if (change.projectId !== null && cache.cachedProjectIds.includes(change.projectId)) {
      // The stored contents were not loaded, and would stay without this change.
      removeProjects(cache, [change.projectId]);
    }
  }
  const doorChanges = changes.filter(({ kind }) => kind === 'doors');
  for (const projectId of new Set(doorChanges.map((change) => change.projectId))) {
    summarizeProject(cache, projectId ?? '');
  }
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: createEmptyCache,
  reducers: {
    changesPulled(cache, action: PayloadAction<{ revision: number; changes: Change[] }>) {
      applyChanges(cache, action.payload.changes);
      cache.revision = action.payload.revision;
    },
    projectCached(cache, action: PayloadAction<ProjectContentsPayload>) {
      const { projectId, contents } = action.payload;
      if (cache.cachedProjectIds.includes(projectId)) return;
      cache.contents[projectId] = contents;
      cache.cachedProjectIds.unshift(projectId);
    },
    projectLoaded(cache, action: PayloadAction<ProjectContentsPayload>) {
      const { projectId, contents } = action.payload;
      if (cache.cachedProjectIds.includes(projectId)) cache.contents[projectId] ??= contents;
    },
    projectOpened(cache, { payload: projectId }: PayloadAction<string>) {
      const index = cache.cachedProjectIds.indexOf(projectId);
      if (index > 0) cache.cachedProjectIds.unshift(...cache.cachedProjectIds.splice(index, 1));
    },
    projectsEvicted(cache, action: PayloadAction<string[]>) {
      removeProjects(cache, action.payload);
    },
    cacheCleared: createEmptyCache,
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceOpened, (_cache, action) => action.payload.cache);
    builder.addCase(workspaceClosed, createEmptyCache);
    builder.addCase(mutationAcknowledged, (cache, action) => {
      const { mutation, revision, changes } = action.payload;
      // A replayed reply can be older than the last pull, and would bring back a deleted record.
      if (revision <= (cache.revision ?? 0)) return;
      applyChanges(cache, changes);

      const { operation } = mutation;
      const project = cache.index.projects[operation.projectId ?? ''];
      if (project) project.status = getStatusAfter(operation, project);
    });
  },
});

export const {
  changesPulled,
  projectCached,
  projectLoaded,
  projectOpened,
  projectsEvicted,
  cacheCleared,
} = cacheSlice.actions;
