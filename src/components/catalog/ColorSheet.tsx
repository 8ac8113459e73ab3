import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSystem } from '../../hooks/useUpdateSystem';
import { putNamedItem } from '../../services/catalog/namedItems';
import { createColorSchema } from '../../services/catalog/schemas';
import { formatFieldNumber } from '../../services/forms';
import { FormNumberField, FormTextField, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { ColorDraft, DraftSheetProps } from './drafts';

export function ColorSheet({ draft, onClose }: DraftSheetProps<ColorDraft>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateSystem = useUpdateSystem();
  const { system, item, isNew } = draft;
  const originalName = isNew ? undefined : item.name;
  const takenNames = system.colors.map(({ name }) => name).filter((name) => name !== originalName);
  const form = useZodForm(createColorSchema(takenNames), {
    name: item.name,
    surchargePct: formatFieldNumber('percent', item.surchargePct, language),
  });
  const { isDirty, dirtyFields } = form.formState;

  const saveColor = form.handleSubmit(async (values) => {
    await updateSystem(
      system.id,
      ({ colors }) => ({ colors: putNamedItem(colors, { ...item, ...values }, originalName) }),
      system.revision,
    );
    onClose();
  });

  return (
    <DraftFormSheet draft={draft} isDirty={isDirty} onSave={saveColor} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t('catalog.color.name')}
        hint={!isNew && dirtyFields.name ? t('catalog.color.renameHint') : undefined}
        autoFocus={isNew}
        next="surchargePct"
      />
      <FormNumberField
        form={form}
        name="surchargePct"
        kind="percent"
        label={t('catalog.color.surcharge')}
        hint={t('catalog.color.surchargeHint')}
        onSubmit={saveColor}
      />
    </DraftFormSheet>
  );
}
