import type { EditableKind, InputByKind } from '../api/kinds';
import type { CutMarkInput, CutPlanInput, QuoteRevisionInput } from '../api/records';
import type { SavedRecord, SaveOperation } from '../store/mutations';
import type { CacheManager } from './cacheManager';
import type { WorkspaceContext } from './context';
import { toDrafts, type EnqueueMutations } from './mutationQueue';
import { groupRecords } from './operations';
import { checkProjectLimits } from './projectLimits';

export type RecordEdit = {
  [K in EditableKind]: {
    kind: K;
    record: InputByKind[K];
    /** The record's revision when its form opened, or null for a new record. */
    baseRevision: number | null;
  };
}[EditableKind];

/** Each resolves once it is stored on the device, and otherwise rejects with `ApiError`. */
export interface SaveActions {
  /** Stores all of `edits` or none, and sends them in order. */
  saveRecords: (edits: RecordEdit[]) => Promise<void>;
  saveCutPlans: (plans: CutPlanInput[]) => Promise<void>;
  saveCutMarks: (projectId: string, marks: CutMarkInput[]) => Promise<void>;
  saveQuoteRevision: (quoteRevision: QuoteRevisionInput) => Promise<void>;
}

export function createSaveActions(
  context: WorkspaceContext,
  cache: CacheManager,
  enqueueMutations: EnqueueMutations,
): SaveActions {
  const { selectors, getState } = context;

  function toSavedRecord({ kind, record, baseRevision }: RecordEdit): SavedRecord {
    if (kind !== 'projects') return { ...record, baseRevision };
    // An unchanged status is left out, so that this edit cannot undo a colleague's status.
    const { status, ...project } = record;
    const isChanged = status !== selectors.selectProjectsById(getState())[record.id]?.status;
    return { ...project, ...(isChanged && { status }), baseRevision };
  }

  async function checkLimits(operations: SaveOperation[]): Promise<void> {
    const doors = operations.flatMap(({ kind, records }) => (kind === 'doors' ? records : []));
    for (const projectId of new Set(doors.map((door) => door.projectId))) {
      await cache.loadProject(projectId);
      checkProjectLimits(
        selectors.selectContents(getState(), projectId)?.doors ?? [],
        doors.filter((door) => door.projectId === projectId),
      );
    }
  }

  async function saveEntries(entries: Parameters<typeof groupRecords>[0]): Promise<void> {
    await enqueueMutations(() => toDrafts(groupRecords(entries)));
  }

  return {
    async saveRecords(edits) {
      await enqueueMutations(async () => {
        const operations = groupRecords(
          edits.map((edit) => ({ kind: edit.kind, record: toSavedRecord(edit) })),
        );
        await checkLimits(operations);
        return toDrafts(operations);
      });
    },
    saveCutPlans: (plans) => saveEntries(plans.map((record) => ({ kind: 'cutPlans', record }))),
    saveCutMarks: (projectId, marks) =>
      saveEntries(
        marks.map((mark) => ({
          kind: 'cutMarks',
          record: { ...mark, id: `${mark.planId}:${mark.barIndex}`, projectId },
        })),
      ),
    saveQuoteRevision: (record) => saveEntries([{ kind: 'quoteRevisions', record }]),
  };
}
