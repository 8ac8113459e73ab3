import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useEdits } from '../../hooks/useEdits';
import { useServices } from '../../hooks/useServices';
import { getTypicalSize } from '../../services/calculation/door';
import { getNextSortIndex } from '../../services/catalog/listing';
import {
  modelSchema,
  toModelFormValues,
  toPreviewModel,
  type ModelFormOutput,
  type ModelFormValues,
} from '../../services/catalog/modelForm';
import { findModelProblems } from '../../services/catalog/modelProblems';
import { MAX_DOOR_SIZE_MM } from '../../services/limits';
import { parseLengthMm } from '../../utils';
import { useGoBack, useToast, useUnsavedChangesGuard, useZodForm } from '../ui';
import type { ModelChanges, ModelForm, ModelPreview, OpenedModel, TestSize } from './editorTypes';

export const EDITOR_TABS = ['general', 'parts', 'values', 'layout'] as const;
type EditorTab = (typeof EDITOR_TABS)[number];

interface ModelEditorState {
  form: ModelForm;
  preview: ModelPreview;
  tab: EditorTab;
  setTab: (tab: EditorTab) => void;
  testSize: TestSize;
  setTestSize: (testSize: TestSize) => void;
  changeModel: (changes: ModelChanges) => void;
  saveModel: () => Promise<void>;
  /** Leaves without asking about unsaved changes. */
  leaveEditor: () => void;
}

function parseTestLength(text: string | null, fallbackMm: number): number {
  return Math.min(parseLengthMm(text ?? '') || fallbackMm, MAX_DOOR_SIZE_MM);
}

export function useModelEditor({
  model: initialModel,
  baseRevision,
  system: initialSystem,
}: OpenedModel): ModelEditorState {
  const { t } = useTranslation();
  const toast = useToast();
  const catalog = useCatalog();
  const { saveRecords } = useEdits();
  const { playSuccessHaptic } = useServices();
  const goBack = useGoBack('/models');
  const [tab, setTab] = useState<EditorTab>(baseRevision === null ? 'general' : 'parts');
  const [testSize, setTestSize] = useState<TestSize>({
    widthText: null,
    heightText: null,
    opensInward: false,
  });
  const form = useZodForm(modelSchema, toModelFormValues(initialModel));
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  // Every field has a default value, so the watched values are complete.
  const model = toPreviewModel(
    initialModel,
    useWatch({ control: form.control }) as ModelFormValues,
  );
  const typicalSize = getTypicalSize(model);
  const preview: ModelPreview = {
    model,
    system: catalog.systems[model.systemId] ?? initialSystem,
    widthMm: parseTestLength(testSize.widthText, typicalSize.widthMm),
    heightMm: parseTestLength(testSize.heightText, typicalSize.heightMm),
    opensInward: testSize.opensInward,
  };

  function leaveEditor(): void {
    allowLeave();
    goBack();
  }

  function showProblem(problemTab: EditorTab): void {
    const needsProfile =
      problemTab === 'parts' && !model.rules.some(({ kind }) => kind === 'profile');
    setTab(problemTab);
    toast.show({
      tone: 'danger',
      message: t(needsProfile ? 'models.rules.required' : 'models.editor.fixErrors'),
    });
  }

  async function storeModel(values: ModelFormOutput): Promise<void> {
    const [problemTab] = findModelProblems(preview, catalog);
    if (problemTab) return showProblem(problemTab);
    // The menu can deactivate the stored model while the form is open.
    const active = catalog.models[model.id]?.active ?? initialModel.active;
    const sortIndex =
      baseRevision === null ? getNextSortIndex(catalog, values.systemId) : initialModel.sortIndex;
    await saveRecords([
      { kind: 'models', record: { ...initialModel, ...values, active, sortIndex }, baseRevision },
    ]);
    playSuccessHaptic();
    leaveEditor();
    toast.show({ message: t('models.editor.saved', { name: values.name }) });
  }

  return {
    form,
    preview,
    tab,
    setTab,
    testSize,
    setTestSize,
    changeModel: (changes) => form.setValues(changes, { shouldDirty: true }),
    saveModel: form.handleSubmit(storeModel, () => showProblem('general')),
    leaveEditor,
  };
}
