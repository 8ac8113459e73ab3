import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { accessorySchema } from '../../services/catalog/schemas';
import { formatFieldNumber } from '../../services/forms';
import { FormNumberField, FormTextField, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { DraftSheetProps, RecordDraft } from './drafts';
import { useSaveDraft } from './useSaveDraft';

export function AccessorySheet({
  draft,
  onClose,
}: DraftSheetProps<RecordDraft<'accessories'>>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveDraft = useSaveDraft(onClose);
  const { record } = draft;
  const form = useZodForm(accessorySchema, {
    name: record.name,
    unit: record.unit,
    unitPrice: formatFieldNumber('money', record.unitPrice, language),
  });
  const saveAccessory = form.handleSubmit((values) =>
    saveDraft({ ...draft, record: { ...record, ...values } }),
  );

  return (
    <DraftFormSheet
      draft={draft}
      isDirty={form.formState.isDirty}
      onSave={saveAccessory}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label={t('catalog.accessory.name')} next="unit" />
      <FormTextField
        form={form}
        name="unit"
        label={t('catalog.accessory.unit')}
        autoCapitalize="none"
        next="unitPrice"
      />
      <FormNumberField
        form={form}
        name="unitPrice"
        kind="money"
        size="large"
        label={t('catalog.accessory.price')}
        hint={t('catalog.priceHint')}
        onSubmit={saveAccessory}
      />
    </DraftFormSheet>
  );
}
