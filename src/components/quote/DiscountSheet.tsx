import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import type { ProjectPricing } from '../../hooks/useProjectPricing';
import { useQuoteEdits } from '../../hooks/useQuoteEdits';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Discount, Project } from '../../services/api/records';
import { calculateProfit, calculateProjectTotals } from '../../services/calculation/pricing';
import { formatFieldNumber } from '../../services/forms';
import { createDiscountSchema } from '../../services/forms/quoteSchemas';
import { Button, Column, FormNumberField, FormSegmentedControl, Sheet, useZodForm } from '../ui';
import { DetailRow } from './DetailRow';
import { getProfitColor } from './getProfitColor';

const MODES = ['amount', 'percent', 'agreedTotal'] as const;
const NUMBER_KINDS = { amount: 'money', percent: 'percent', agreedTotal: 'money' } as const;

interface DiscountSheetProps extends ProjectPricing {
  project: Project;
  onClose: () => void;
}

/** Shows the total and the profit for the typed discount, before it is saved. */
export function DiscountSheet({
  project,
  pricing,
  totals,
  onClose,
}: DiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { vatPct } = useWorkshop();
  const { saveTerms } = useQuoteEdits();
  const [baseRevision] = useState(project.revision);
  const stored = project.discount;

  const schema = createDiscountSchema(totals?.listedAmount ?? null);
  const form = useZodForm(schema, {
    mode: stored?.mode ?? 'amount',
    amount: '',
    percent: '',
    agreedTotal: '',
    ...(stored && {
      [stored.mode]: formatFieldNumber(NUMBER_KINDS[stored.mode], stored.value, language),
    }),
  });
  const values = useWatch({ control: form.control });
  const mode = values.mode ?? 'amount';
  const preview = calculateProjectTotals({
    subtotal: pricing.subtotal,
    project: { ...project, discount: schema.safeParse(values).data ?? null },
    vatPct,
  });
  const profit = calculateProfit({ pricing, totals: preview });
  const isAboveList = preview !== null && preview.discountAmount < 0;

  async function storeDiscount(discount: Discount | null): Promise<void> {
    await saveTerms(project, { discount }, baseRevision);
    onClose();
  }
  const saveDiscount = form.handleSubmit(storeDiscount);

  return (
    <Sheet
      title={t('quote.discount.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveDiscount} />}
    >
      <FormSegmentedControl
        form={form}
        name="mode"
        label={t('quote.discount.mode')}
        showsLabel={false}
        options={MODES.map((value) => ({ value, label: t(`quote.discount.modes.${value}`) }))}
      />
      <FormNumberField
        key={mode}
        form={form}
        name={mode}
        kind={NUMBER_KINDS[mode]}
        size="large"
        label={t(`quote.discount.fields.${mode}`)}
        hint={mode === 'agreedTotal' ? t('quote.discount.agreedHint') : undefined}
        onSubmit={saveDiscount}
      />
      <Column gap="sm">
        <DetailRow
          label={t(isAboveList ? 'quote.discount.adjustment' : 'quote.discount.title')}
          value={formatAmount(preview && -preview.discountAmount)}
        />
        <DetailRow
          label={t(profit !== null && profit < 0 ? 'quote.belowCost' : 'quote.profit.unknown')}
          value={formatAmount(profit)}
          color={getProfitColor(profit)}
        />
        <DetailRow label={t('quote.total')} value={formatAmount(preview?.total)} isTotal />
      </Column>
      {stored && (
        <Button
          variant="dangerText"
          label={t('quote.discount.remove')}
          onPress={() => storeDiscount(null)}
        />
      )}
    </Sheet>
  );
}
