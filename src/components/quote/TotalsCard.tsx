import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import type { ProjectPricing } from '../../hooks/useProjectPricing';
import { useQuoteEdits } from '../../hooks/useQuoteEdits';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Discount, Project } from '../../services/api/records';
import { formatPlainDecimal } from '../../utils';
import { AmountRow, Icon, ListRow, RowGroup, Switch, Touchable } from '../ui';

interface TotalsCardProps extends ProjectPricing {
  project: Project;
  onEditDiscount: () => void;
  /** An index past the last charge adds one. */
  onEditCharge: (chargeIndex: number) => void;
}

function EditableAmountRow({
  onPress,
  ...rowProps
}: ComponentProps<typeof AmountRow> & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <AmountRow {...rowProps} accessory={<Icon icon={Pencil} size={15} color="primary" />} />
    </Touchable>
  );
}

export function TotalsCard({
  project,
  pricing,
  totals,
  onEditDiscount,
  onEditCharge,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { vatPct } = useWorkshop();
  const { saveTerms } = useQuoteEdits();
  const { discount, extraCharges } = project;
  const vatLabel = t('quote.vat', { percent: formatPlainDecimal(vatPct, language) });

  function getDiscountLabel({ mode, value }: Discount): string {
    if (mode === 'amount') return t('quote.discount.title');
    if (mode === 'agreedTotal') return t('quote.discount.agreedTitle');
    return t('quote.discount.percentTitle', { percent: formatPlainDecimal(value, language) });
  }

  return (
    <RowGroup>
      <AmountRow label={t('quote.subtotal')} value={formatAmount(pricing.subtotal)} />
      {extraCharges.map(({ label, amount }, chargeIndex) => (
        <EditableAmountRow
          key={chargeIndex}
          label={label}
          value={formatAmount(amount)}
          onPress={() => onEditCharge(chargeIndex)}
        />
      ))}
      {discount && (
        <EditableAmountRow
          label={getDiscountLabel(discount)}
          value={formatAmount(totals && -totals.discountAmount)}
          onPress={onEditDiscount}
        />
      )}
      <AmountRow
        label={vatLabel}
        value={project.vatOn ? formatAmount(totals?.vatAmount) : ''}
        accessory={
          <Switch
            label={vatLabel}
            value={project.vatOn}
            onChange={(vatOn) => saveTerms(project, { vatOn }, project.revision)}
          />
        }
      />
      {!discount && (
        <ListRow
          icon={BadgePercent}
          color="primary"
          title={t('quote.discount.add')}
          onPress={onEditDiscount}
        />
      )}
      <ListRow
        icon={Plus}
        color="primary"
        title={t('quote.charge.add')}
        onPress={() => onEditCharge(extraCharges.length)}
      />
    </RowGroup>
  );
}
