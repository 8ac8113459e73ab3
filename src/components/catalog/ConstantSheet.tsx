import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSystem } from '../../hooks/useUpdateSystem';
import { listSystemRecords } from '../../services/catalog/listing';
import { putNamedItem } from '../../services/catalog/namedItems';
import { createConstantSchema } from '../../services/catalog/schemas';
import { isConstantNameUsed, listDefinedNames } from '../../services/catalog/usage';
import { formatFieldNumber } from '../../services/forms';
import { FormNumberField, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { ConstantDraft, DraftSheetProps } from './drafts';
import { FormulaNameFields } from './FormulaNameFields';

export function ConstantSheet({ draft, onClose }: DraftSheetProps<ConstantDraft>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalog = useCatalog();
  const updateSystem = useUpdateSystem();
  const { system, item, isNew } = draft;
  const originalName = isNew ? undefined : item.name;
  const takenNames = listDefinedNames(system, listSystemRecords(catalog.models, system.id)).filter(
    (name) => name !== originalName,
  );
  const isNameLocked = !isNew && isConstantNameUsed(system, item.name, catalog);
  const form = useZodForm(createConstantSchema(takenNames), {
    name: item.name,
    label: item.label,
    value: formatFieldNumber('measure', item.value, language),
  });

  const saveConstant = form.handleSubmit(async (values) => {
    await updateSystem(
      system.id,
      ({ constants }) => ({
        constants: putNamedItem(constants, { ...item, ...values }, originalName),
      }),
      system.revision,
    );
    onClose();
  });

  return (
    <DraftFormSheet
      draft={draft}
      isDirty={form.formState.isDirty}
      onSave={saveConstant}
      onClose={onClose}
    >
      <FormulaNameFields
        form={form}
        next="value"
        lockReason={isNameLocked ? t('catalog.constant.nameLocked') : undefined}
        autoFocus={isNew}
      />
      <FormNumberField
        form={form}
        name="value"
        kind="measure"
        isSigned
        size="large"
        label={t('catalog.constant.value')}
        suffix="mm"
        hint={t('catalog.constant.valueHint')}
        onSubmit={saveConstant}
      />
    </DraftFormSheet>
  );
}
