import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import type { Project } from '../../services/api/records';
import type { PricedLine } from '../../services/calculation/pricing';
import { calculateSetProfit } from '../../services/calculation/pricing';
import { formatPlainDecimal } from '../../utils';
import { MissingPricesNotice } from '../quote/MissingPricesNotice';
import { AmountRow, RowGroup, Section } from '../ui';

const COMPONENT_KEYS = ['profiles', 'glass', 'accessories', 'labour'] as const;

export function CostSection({
  line,
  project,
}: {
  line: PricedLine;
  project: Project;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatPrice = useFormatPrice();
  const { door, components, cost, price, amount, isBelowCost, missingPrices } = line;
  const profit = calculateSetProfit(line);

  function renderRow(label: string, value: number | null, isTotal = false): ReactElement {
    const hasWarning = value === null || value < 0;
    return (
      <AmountRow
        key={label}
        label={label}
        value={formatPrice(value)}
        color={hasWarning ? 'warning' : undefined}
        isTotal={isTotal}
      />
    );
  }

  const ownPriceLabel = t(isBelowCost ? 'quote.belowCost' : 'doors.result.profit');
  const pct = formatPlainDecimal(project.marginPct, language);
  const sets = t('projects.setCount', { count: door.qty });
  return (
    <Section title={t('doors.result.cost')} detail={t('doors.contents.perSet')}>
      <MissingPricesNotice projectId={project.id} missingPrices={missingPrices} />
      <RowGroup>
        {COMPONENT_KEYS.map((key) =>
          renderRow(t(`doors.result.components.${key}`), components[key]),
        )}
        {renderRow(t('doors.result.costTotal'), cost, true)}
        {renderRow(door.priceOverride ? ownPriceLabel : t('doors.result.margin', { pct }), profit)}
        {renderRow(t('doors.price.perSet'), price, true)}
        {door.qty > 1 && renderRow(t('doors.result.lineAmount', { sets }), amount)}
      </RowGroup>
    </Section>
  );
}
