import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { DoorPricing } from '../../services/calculation/pricing';
import { formatMoney } from '../../utils';
import { Stat } from '../ui';

interface PriceStatProps {
  pricing: (DoorPricing & { isEstimate?: boolean }) | null;
  /** The door overrides the price that its cost and the margin give. */
  isOwnPrice: boolean;
}

function getLabelKey({ pricing, isOwnPrice }: PriceStatProps): ParseKeys {
  if (pricing?.isBelowCost) return 'quote.belowCost';
  if (isOwnPrice) return 'doors.price.ownPerSet';
  return pricing?.isEstimate ? 'doors.price.estimatePerSet' : 'doors.price.perSet';
}

/** The price of one set, for a footer. */
export function PriceStat(props: PriceStatProps): ReactElement {
  const { pricing } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const price = pricing?.price ?? null;
  const isPriceMissing = price === null && Boolean(pricing?.missingPrices.length);
  const emptyText = isPriceMissing ? t('projects.priceMissing') : '—';
  return (
    <View style={styles.container}>
      <Stat
        variant="heading"
        label={t(getLabelKey(props))}
        value={price === null ? emptyText : formatMoney(price, language)}
        color={isPriceMissing || pricing?.isBelowCost ? 'warning' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1, minWidth: 112 } });
