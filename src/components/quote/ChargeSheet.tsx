import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useQuoteEdits } from '../../hooks/useQuoteEdits';
import type { ExtraCharge, Project } from '../../services/api/records';
import { formatFieldNumber } from '../../services/forms';
import { extraChargeSchema } from '../../services/forms/quoteSchemas';
import { Button, Chips, FormNumberField, FormTextField, Sheet, useZodForm } from '../ui';

interface ChargeSheetProps {
  project: Project;
  /** An index past the last charge adds one. */
  chargeIndex: number;
  onClose: () => void;
}

export function ChargeSheet({ project, chargeIndex, onClose }: ChargeSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveTerms } = useQuoteEdits();
  // `chargeIndex` refers to the charges as they were when the sheet opened.
  const [{ extraCharges, revision: baseRevision }] = useState(project);
  const charge = extraCharges[chargeIndex];
  const form = useZodForm(extraChargeSchema, {
    label: charge?.label ?? '',
    amount: formatFieldNumber('money', charge?.amount ?? null, language),
  });
  const label = useWatch({ control: form.control, name: 'label' });
  const suggestions = [t('quote.charge.transport'), t('quote.charge.installation')];

  async function replaceCharge(replacements: ExtraCharge[]): Promise<void> {
    const charges = [
      ...extraCharges.slice(0, chargeIndex),
      ...replacements,
      ...extraCharges.slice(chargeIndex + 1),
    ];
    await saveTerms(project, { extraCharges: charges }, baseRevision);
    onClose();
  }

  function chooseLabel(suggestion: string): void {
    form.setValue('label', suggestion, { shouldDirty: true, shouldValidate: true });
    form.setFocus('amount');
  }

  const saveCharge = form.handleSubmit((values) => replaceCharge([values]));

  return (
    <Sheet
      title={t('quote.charge.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveCharge} />}
    >
      <Chips
        label={t('quote.charge.suggestions')}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={label}
        onChange={chooseLabel}
      />
      <FormTextField form={form} name="label" label={t('quote.charge.label')} next="amount" />
      <FormNumberField
        form={form}
        name="amount"
        kind="money"
        label={t('quote.charge.amount')}
        onSubmit={saveCharge}
      />
      {charge && (
        <Button
          variant="dangerText"
          label={t('quote.charge.remove')}
          onPress={() => replaceCharge([])}
        />
      )}
    </Sheet>
  );
}
