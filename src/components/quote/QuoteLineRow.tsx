import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatAmount } from '../../hooks/useFormatMoney';
import { useLanguage } from '../../hooks/useLanguage';
import {
  calculateSetProfit,
  getBilledAreaM2,
  type PricedLine,
  sumAmounts,
} from '../../services/calculation/pricing';
import { formatDecimal } from '../../utils';
import { Badge, Button, Column, Icon, Row, spacing, Touchable } from '../ui';
import { DetailRow } from './DetailRow';
import { getProfitColor } from './getProfitColor';
import { LineSummary } from './LineSummary';

interface QuoteLineRowProps {
  line: PricedLine;
  isExpanded: boolean;
  onToggle: () => void;
  onEditPrice: () => void;
}

function LineDetails({
  line,
  onEditPrice,
}: Pick<QuoteLineRowProps, 'line' | 'onEditPrice'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatAmount = useFormatAmount();
  const { door, price } = line;
  const { profiles, glass, accessories, labour } = line.components;
  const margin = calculateSetProfit(line);
  const areaRate =
    door.priceOverride?.mode === 'perM2' &&
    t('quote.line.perM2', {
      area: formatDecimal(getBilledAreaM2(door, door.priceOverride.minAreaM2), language, 2),
      price: formatAmount(door.priceOverride.amount),
    });

  return (
    <Column gap="sm" style={styles.details}>
      <DetailRow
        label={t('quote.line.materials')}
        value={formatAmount(sumAmounts([profiles, glass, accessories]))}
      />
      <DetailRow label={t('quote.line.labour')} value={formatAmount(labour)} />
      <DetailRow
        label={t('quote.line.margin')}
        value={formatAmount(margin)}
        color={getProfitColor(margin)}
      />
      <DetailRow label={t('doors.price.perSet')} value={formatAmount(price)} isTotal />
      {areaRate && <DetailRow label={t('doors.price.modes.perM2')} value={areaRate} />}
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('quote.line.setPrice')}
        accessibilityLabel={t('quote.line.setPriceOf', { label: door.label })}
        onPress={onEditPrice}
      />
    </Column>
  );
}

export function QuoteLineRow({
  line,
  isExpanded,
  onToggle,
  onEditPrice,
}: QuoteLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { door } = line;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <LineSummary
          label={door.label}
          modelName={door.snapshot.modelName}
          elevation={door.elevation}
          qty={door.qty}
          unitPrice={line.price}
          amount={line.amount}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />
          }
        >
          {door.priceOverride && (
            <Row wrap gap="xs" style={styles.badges}>
              <Badge label={t('quote.line.ownPrice')} tone="info" />
              {line.isBelowCost && (
                <Badge label={t('quote.belowCost')} tone="warning" icon={TriangleAlert} />
              )}
            </Row>
          )}
        </LineSummary>
      </Touchable>
      {isExpanded && <LineDetails line={line} onEditPrice={onEditPrice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
  details: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
