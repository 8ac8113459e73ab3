import type { Project } from '../services/api/records';
import { useProjectContents } from './useProjectContents';

/** A cut bar counts too, because cutting often starts before anyone changes the status. */
export function useIsInProduction({ id, status }: Project): boolean {
  const { cutMarks } = useProjectContents(id);
  return status === 'inProduction' || cutMarks.some(({ isCut }) => isCut);
}
