import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { Door, DoorSpec } from '../../services/api/records';
import { findModelRecords, type ModelRecords } from '../../services/calculation/door';
import {
  applyModel,
  createFormValues,
  createNextFormValues,
  LAST_CHOICES_KEY,
  lastChoicesSchema,
  rememberChoices,
} from '../../services/doors/defaults';
import {
  areFormValuesEqual,
  doorDraftSchema,
  getDraftKey,
  type DoorDraft,
} from '../../services/doors/draft';
import {
  doorFormSchema,
  type DoorFields,
  type DoorFormValues,
} from '../../services/doors/formSchema';
import { createDraft, createEditDraft, openDraft } from '../../services/doors/openDraft';
import { getNextLabel } from '../../services/doors/suggestLabel';
import { useUnsavedChangesGuard, useZodForm } from '../ui';

/** A plain reset forgets the inputs, and the Next key could no longer focus them. */
const RESET_OPTIONS = { keepFieldsRef: true };

export type DoorFormControl = UseFormReturn<DoorFormValues, unknown, DoorFields>;

interface DoorFormInput {
  projectId: string;
  /** The door to edit, or null for a new one. */
  door: Door | null;
  doors: readonly Door[];
  /** The model that the form opens with. */
  initialRecords: ModelRecords;
}

export interface DoorFormState {
  form: DoorFormControl;
  values: DoorFormValues;
  records: ModelRecords;
  /** What the form opened with. Sync never changes it. */
  draft: DoorDraft;
  otherDoors: readonly Door[];
  isRestored: boolean;
  changeModel: (modelId: string) => void;
  /** Drops what was typed, and shows the stored door or a blank one. */
  discardInput: () => void;
  /** After a save: remembers its choices, then starts the next door or allows leaving. */
  finishDoor: (spec: DoorSpec, options: { addsAnother: boolean }) => void;
}

/** The Door form's values. Each keystroke is stored, so that the form survives the app's exit. */
export function useDoorForm(input: DoorFormInput): DoorFormState {
  const { projectId, door, doors, initialRecords } = input;
  const catalog = useCatalog();
  const language = useLanguage();
  const { createId } = useServices();
  const [lastChoices, setLastChoices] = useStoredValue(LAST_CHOICES_KEY, lastChoicesSchema);
  const draftKey = getDraftKey(projectId, door?.id);
  const [storedDraft, storeDraft] = useStoredValue(draftKey, doorDraftSchema);
  const [{ draft, isRestored }, setOpened] = useState(() =>
    openDraft({
      storedDraft,
      door,
      doors,
      catalog,
      lastChoices,
      language,
      createId,
      records: initialRecords,
    }),
  );
  const form = useZodForm(doorFormSchema, draft.values);
  // useWatch types its result as partial, but every field has a default value.
  const values = useWatch({ control: form.control }) as DoorFormValues;
  const otherDoors = useMemo(() => doors.filter(({ id }) => id !== draft.doorId), [doors, draft]);
  const records = useMemo(
    () => findModelRecords(catalog, values.modelId) ?? initialRecords,
    [catalog, values.modelId, initialRecords],
  );
  const defaultsContext = { catalog, doors: otherDoors, lastChoices };

  // Null once the form is closed, because a field that loses focus still reformats its text.
  const openDraftRef = useRef<DoorDraft | null>(draft);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (state) => {
          const current = openDraftRef.current;
          if (!current) return;
          // The store freezes what it holds, and the form mutates its own values.
          const typedDraft = doorDraftSchema.safeParse({ ...current, values: state.values }).data;
          if (!typedDraft) return;
          const isChanged = !areFormValuesEqual(typedDraft.values, current.initialValues);
          storeDraft(isChanged ? typedDraft : null);
        },
      }),
    [form, storeDraft],
  );

  function closeDraft(): void {
    openDraftRef.current = null;
    storeDraft(null);
  }

  function startDraft(newDraft: DoorDraft): void {
    closeDraft();
    form.reset(newDraft.values, RESET_OPTIONS);
    openDraftRef.current = newDraft;
    setOpened({ draft: newDraft, isRestored: false });
  }

  const isDirty = !areFormValuesEqual(values, draft.initialValues);
  const { allowLeave } = useUnsavedChangesGuard(isDirty, closeDraft);

  return {
    form,
    values,
    records,
    draft,
    otherDoors,
    isRestored,
    changeModel(modelId) {
      const newRecords = findModelRecords(catalog, modelId);
      if (!newRecords) return;
      const newValues = applyModel(form.getValues(), newRecords, defaultsContext);
      // A saved door's label may already be written on cut pieces.
      form.reset(door ? { ...newValues, label: values.label } : newValues, RESET_OPTIONS);
    },
    discardInput() {
      startDraft(
        door
          ? createEditDraft(door, language)
          : createDraft(createId(), null, createFormValues(records, defaultsContext)),
      );
    },
    finishDoor(spec, { addsAnother }) {
      if (!door) setLastChoices(rememberChoices(lastChoices, spec, records.model));
      if (addsAnother) {
        const nextValues = createNextFormValues(values, getNextLabel(spec.label, otherDoors));
        startDraft(createDraft(createId(), null, nextValues));
      } else {
        closeDraft();
        allowLeave();
      }
    },
  };
}
