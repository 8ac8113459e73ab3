import type { ReactElement } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Catalog } from '../../services/calculation/catalog';
import { getGlassLabel } from '../../services/calculation/door';
import type { PriceTexts } from '../../services/library/importForm';
import type { MissingPrice } from '../../services/library/missingPrices';
import { joinDetails } from '../../utils';
import { FormNumberField, Section } from '../ui';

const SECTION_KINDS = ['pricePerKg', 'pricePerBar', 'weight', 'glass', 'accessory'] as const;

interface PriceFieldsProps<Values extends { prices: PriceTexts }, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  prices: MissingPrice[];
  systems: Catalog['systems'];
}

export function PriceFields<Values extends { prices: PriceTexts }, Output>({
  form,
  prices,
  systems,
}: PriceFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const sections = SECTION_KINDS.map((kind) => ({
    kind,
    items: prices.filter((price) => price.kind === kind),
  })).filter(({ items }) => items.length > 0);
  const orderedPrices = sections.flatMap(({ items }) => items);
  const hasSeveralSystems = Object.keys(systems).length > 1;

  function getFieldName({ key }: MissingPrice): FieldPath<Values> {
    return `prices.${key}` as FieldPath<Values>;
  }

  function getLabel(price: MissingPrice): string {
    if (price.kind === 'glass') return getGlassLabel(price.record);
    if (price.kind === 'accessory') return price.record.name;
    const { code, name, material, systemId } = price.record;
    const words = price.kind === 'pricePerKg' ? [t(`catalog.materials.${material}`)] : [code, name];
    return joinDetails([...words, hasSeveralSystems && systems[systemId]?.name]);
  }

  function getSuffix(price: MissingPrice): string {
    if (price.kind === 'weight') return t('library.prices.weightUnit');
    const unit =
      price.kind === 'accessory' ? price.record.unit : t(`library.prices.units.${price.kind}`);
    return t('library.prices.perUnit', { unit });
  }

  function renderField(price: MissingPrice): ReactElement {
    const nextPrice = orderedPrices[orderedPrices.indexOf(price) + 1];
    return (
      <FormNumberField
        key={price.key}
        form={form}
        name={getFieldName(price)}
        next={nextPrice && getFieldName(nextPrice)}
        kind={price.kind === 'weight' ? 'decimal' : 'money'}
        label={getLabel(price)}
        suffix={getSuffix(price)}
      />
    );
  }

  return (
    <>
      {sections.map(({ kind, items }) => (
        <Section key={kind} title={t(`library.prices.sections.${kind}`)}>
          {items.map(renderField)}
        </Section>
      ))}
    </>
  );
}
