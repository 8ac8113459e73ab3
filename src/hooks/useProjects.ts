import type { Project } from '../services/api/records';
import { useAppSelector, useRuntime } from './StoreProvider';

/** Most recently edited first. */
export function useProjects(): Project[] {
  return useAppSelector(useRuntime().selectors.selectProjects);
}

/** Returns undefined for an unknown or deleted project. */
export function useProject(projectId: string | undefined): Project | undefined {
  const { selectProjectsById } = useRuntime().selectors;
  return useAppSelector((state) => selectProjectsById(state)[projectId ?? '']);
}
