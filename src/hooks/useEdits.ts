import type { Edits } from '../services/sync/workspace';
import { useWorkspace } from './StoreProvider';

export type { RecordReference } from '../services/sync/deletions';
export type { RecordEdit } from '../services/sync/edits';

/** The functions keep their identity. */
export function useEdits(): Edits {
  return useWorkspace().edits;
}
