import { useEffect, useMemo } from 'react';

import type { ProjectContents } from '../services/store/selectors';
import { useAppSelector, useRuntime, useWorkspace } from './StoreProvider';

export interface ProjectContentsView extends ProjectContents {
  /** The lists are empty unless it is `ready`. `unavailable` needs a connection. */
  status: 'loading' | 'unavailable' | 'ready';
  retry: () => void;
}

const NO_CONTENTS: ProjectContents = { doors: [], cutPlans: [], cutMarks: [], quoteRevisions: [] };

export function useProjectContents(projectId: string): ProjectContentsView {
  const { selectContents, selectProjectsById } = useRuntime().selectors;
  const { openProject, syncNow } = useWorkspace();
  useEffect(() => openProject(projectId), [openProject, projectId]);

  const contents = useAppSelector((state) => selectContents(state, projectId));
  const status = useAppSelector((state): ProjectContentsView['status'] => {
    const { cache, connection } = state;
    if (projectId in cache.contents) return 'ready';
    if (cache.cachedProjectIds.includes(projectId)) return 'loading';
    const canPull = connection.failure === null && projectId in selectProjectsById(state);
    return canPull ? 'loading' : 'unavailable';
  });

  return useMemo(
    () => ({ ...(contents ?? NO_CONTENTS), status, retry: () => void syncNow() }),
    [contents, status, syncNow],
  );
}
