import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSystem } from '../../hooks/useUpdateSystem';
import { systemSchema } from '../../services/catalog/schemas';
import { FormSegmentedControl, FormTextField, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { DraftSheetProps, RecordDraft } from './drafts';
import { useSaveDraft } from './useSaveDraft';

export function SystemSheet({
  draft,
  onClose,
}: DraftSheetProps<RecordDraft<'systems'>>): ReactElement {
  const { t } = useTranslation();
  const saveDraft = useSaveDraft(onClose);
  const updateSystem = useUpdateSystem();
  const { record, baseRevision } = draft;
  const form = useZodForm(systemSchema, {
    name: record.name,
    material: record.material,
    source: record.source,
  });

  const saveSystem = form.handleSubmit(async (values) => {
    if (baseRevision === null) {
      await saveDraft({ ...draft, record: { ...record, ...values } });
      router.navigate(`/systems/${record.id}`);
    } else {
      await updateSystem(record.id, () => values, baseRevision);
      onClose();
    }
  });

  return (
    <DraftFormSheet
      draft={draft}
      isDirty={form.formState.isDirty}
      onSave={saveSystem}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('catalog.system.name')}
        autoFocus={baseRevision === null}
        next="source"
      />
      <FormSegmentedControl
        form={form}
        name="material"
        label={t('catalog.material')}
        options={systemSchema.shape.material.options.map((value) => ({
          value,
          label: t(`catalog.materials.${value}`),
        }))}
      />
      <FormTextField
        form={form}
        name="source"
        label={t('catalog.system.source')}
        hint={t('catalog.system.sourceHint')}
        multiline
      />
    </DraftFormSheet>
  );
}
