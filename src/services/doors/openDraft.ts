import type { Door, DoorInput, Language } from '../api/records';
import { findModelRecords, type ModelRecords } from '../calculation/door';
import { applyModel, createFormValues, type DefaultsContext } from './defaults';
import { areFormValuesEqual, type DoorDraft } from './draft';
import { toFormValues, type DoorFormValues } from './formSchema';

export function createDraft(
  doorId: string,
  baseRevision: number | null,
  values: DoorFormValues,
): DoorDraft {
  return { version: 1, doorId, baseRevision, initialValues: values, values };
}

export function createEditDraft(door: Door, language: Language): DoorDraft {
  return createDraft(door.id, door.revision, toFormValues(door, language));
}

/** Holds a rejected edit as unsaved changes to `storedDoor`, or as a new door if there is none. */
export function createRejectedDraft(
  rejectedDoor: DoorInput,
  storedDoor: Door | undefined,
  language: Language,
): DoorDraft {
  const values = toFormValues(rejectedDoor, language);
  return storedDoor
    ? { ...createEditDraft(storedDoor, language), values }
    : createDraft(rejectedDoor.id, null, values);
}

/** A stored draft of a new door is finished once the project has a door with its id. */
export function isUnsavedDraft(
  draft: DoorDraft | null,
  doors: readonly { id: string }[],
): draft is DoorDraft {
  return draft !== null && !doors.some(({ id }) => id === draft.doorId);
}

/** Keeps only the fields that the user changed, so that an old draft reverts no later edit. */
function rebaseDraft(draft: DoorDraft, currentValues: DoorFormValues): DoorDraft {
  const { initialValues } = draft;
  const changedEntries = Object.entries(draft.values).filter(
    ([name, value]) => !areFormValuesEqual({ ...initialValues, [name]: value }, initialValues),
  );
  const values = { ...currentValues, ...Object.fromEntries(changedEntries) };
  return { ...draft, initialValues: currentValues, values };
}

interface OpenDraftInput extends DefaultsContext {
  storedDraft: DoorDraft | null;
  /** The door to edit, or null for a new one. */
  door: Door | null;
  doors: readonly Door[];
  /** The model of `door`, or the one picked for a new door. */
  records: ModelRecords;
  language: Language;
  createId: () => string;
}

/** Continues the stored draft if it holds unsaved input, and otherwise starts one. */
export function openDraft(input: OpenDraftInput): { draft: DoorDraft; isRestored: boolean } {
  const { storedDraft, door, records } = input;
  if (door) {
    const draft = createEditDraft(door, input.language);
    const restoredDraft = storedDraft && rebaseDraft(storedDraft, draft.values);
    const isRestored =
      restoredDraft !== null &&
      findModelRecords(input.catalog, restoredDraft.values.modelId) !== null &&
      !areFormValuesEqual(restoredDraft.values, draft.values);
    return { draft: isRestored ? restoredDraft : draft, isRestored };
  }
  if (isUnsavedDraft(storedDraft, input.doors)) {
    const values = applyModel(storedDraft.values, records, input);
    return { draft: { ...storedDraft, values }, isRestored: true };
  }
  const values = createFormValues(records, input);
  return { draft: createDraft(input.createId(), null, values), isRestored: false };
}
