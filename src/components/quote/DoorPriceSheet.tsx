import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import { useQuoteEdits } from '../../hooks/useQuoteEdits';
import type { Door } from '../../services/api/records';
import {
  calculateSetPrice,
  getBilledAreaM2,
  type PricedLine,
} from '../../services/calculation/pricing';
import { PRICE_MODES, toFormValues } from '../../services/doors/formSchema';
import { doorPriceSchema } from '../../services/forms/quoteSchemas';
import { formatDecimal, formatPlainDecimal, formatSize, joinDetails } from '../../utils';
import {
  Banner,
  Button,
  Checkbox,
  Column,
  FormNumberField,
  FormSegmentedControl,
  RowGroup,
  Sheet,
  Text,
  useZodForm,
} from '../ui';
import { DetailRow } from './DetailRow';

interface DoorPriceSheetProps {
  line: PricedLine<Door>;
  /** The project's other doors of the same model, which can take the same price per m². */
  sameModelDoors: readonly Door[];
  marginPct: number;
  onClose: () => void;
}

export function DoorPriceSheet({
  line,
  sameModelDoors,
  marginPct,
  onClose,
}: DoorPriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { savePriceOverride } = useQuoteEdits();
  const { door, cost } = line;
  const [baseRevision] = useState(door.revision);
  const [appliesToModel, setAppliesToModel] = useState(false);
  const form = useZodForm(doorPriceSchema, {
    priceOverride: toFormValues(door, language).priceOverride,
  });
  const values = useWatch({ control: form.control });
  const mode = values.priceOverride?.mode;
  const typed = doorPriceSchema.safeParse(values).data;
  const price = typed ? calculateSetPrice({ ...door, ...typed }, { cost, marginPct }) : null;
  const canApplyToModel = mode !== 'perSet' && sameModelDoors.length > 0;

  const savePrice = form.handleSubmit(async ({ priceOverride }) => {
    const otherDoors = canApplyToModel && appliesToModel ? sameModelDoors : [];
    await savePriceOverride(
      [
        { door, baseRevision },
        ...otherDoors.map((other) => ({ door: other, baseRevision: other.revision })),
      ],
      priceOverride,
    );
    onClose();
  });

  return (
    <Sheet
      title={t('quote.price.title', { label: door.label })}
      subtitle={joinDetails([door.snapshot.modelName, formatSize(door)])}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={savePrice} />}
    >
      <FormSegmentedControl
        form={form}
        name="priceOverride.mode"
        label={t('quote.price.mode')}
        showsLabel={false}
        options={PRICE_MODES.map((value) => ({ value, label: t(`doors.price.modes.${value}`) }))}
      />
      {mode === 'margin' && (
        <Text color="textMuted">
          {t('quote.price.marginNote', { percent: formatPlainDecimal(marginPct, language) })}
        </Text>
      )}
      {mode === 'perSet' && (
        <FormNumberField
          form={form}
          name="priceOverride.amount"
          kind="money"
          size="large"
          label={t('quote.price.perSet')}
          onSubmit={savePrice}
        />
      )}
      {mode === 'perM2' && (
        <>
          <FormNumberField
            form={form}
            name="priceOverride.amount"
            kind="money"
            size="large"
            label={t('quote.price.perM2')}
            next="priceOverride.minAreaM2"
          />
          <FormNumberField
            form={form}
            name="priceOverride.minAreaM2"
            kind="decimal"
            suffix="m²"
            label={t('quote.price.minArea')}
            hint={t('quote.price.minAreaHint', {
              area: formatDecimal(getBilledAreaM2(door, 0), language, 2),
            })}
            onSubmit={savePrice}
          />
        </>
      )}
      {canApplyToModel && (
        <RowGroup>
          <Checkbox
            label={t('quote.price.applyToModel', { count: sameModelDoors.length })}
            description={sameModelDoors.map(({ label }) => label).join(', ')}
            value={appliesToModel}
            onChange={setAppliesToModel}
          />
        </RowGroup>
      )}
      <Column gap="sm">
        <DetailRow label={t('quote.price.cost')} value={formatAmount(cost)} />
        <DetailRow label={t('doors.price.perSet')} value={formatAmount(price)} isTotal />
      </Column>
      {price !== null && cost !== null && price < cost && (
        <Banner tone="warning" message={t('quote.belowCost')} />
      )}
    </Sheet>
  );
}
