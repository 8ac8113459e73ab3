import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { glassTypeSchema } from '../../services/catalog/schemas';
import { formatFieldNumber } from '../../services/forms';
import { FormNumberField, FormTextField, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { DraftSheetProps, RecordDraft } from './drafts';
import { useSaveDraft } from './useSaveDraft';

export function GlassTypeSheet({
  draft,
  onClose,
}: DraftSheetProps<RecordDraft<'glassTypes'>>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveDraft = useSaveDraft(onClose);
  const { record } = draft;
  const form = useZodForm(glassTypeSchema, {
    name: record.name,
    thicknessMm: formatFieldNumber('decimal', record.thicknessMm, language),
    pricePerM2: formatFieldNumber('money', record.pricePerM2, language),
  });
  const saveGlassType = form.handleSubmit((values) =>
    saveDraft({ ...draft, record: { ...record, ...values } }),
  );

  return (
    <DraftFormSheet
      draft={draft}
      isDirty={form.formState.isDirty}
      onSave={saveGlassType}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={t('catalog.glassType.name')}
        placeholder={t('catalog.glassType.namePlaceholder')}
        next="thicknessMm"
      />
      <FormNumberField
        form={form}
        name="thicknessMm"
        kind="decimal"
        label={t('catalog.glassType.thickness')}
        suffix="mm"
        next="pricePerM2"
      />
      <FormNumberField
        form={form}
        name="pricePerM2"
        kind="money"
        size="large"
        label={t('catalog.glassType.price')}
        hint={t('catalog.priceHint')}
        onSubmit={saveGlassType}
      />
    </DraftFormSheet>
  );
}
