import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import type { DoorPricing } from '../../services/calculation/pricing';
import { formatMoney } from '../../utils';
import { Stat } from '../ui';

interface PriceStatProps {
  pricing: (DoorPricing & { isEstimate?: boolean }) | null;
}

/** The price of one set, for a footer. */
export function PriceStat({ pricing }: PriceStatProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const price = pricing?.price ?? null;
  const isPriceMissing = price === null && Boolean(pricing?.missingPrices.length);
  const labelKey = pricing?.isEstimate ? 'doors.price.estimatePerSet' : 'doors.price.perSet';
  const emptyText = isPriceMissing ? t('doors.price.missing') : '—';
  return (
    <View style={styles.container}>
      <Stat
        variant="heading"
        label={t(pricing?.isBelowCost ? 'quote.belowCost' : labelKey)}
        value={price === null ? emptyText : formatMoney(price, language)}
        color={isPriceMissing || pricing?.isBelowCost ? 'warning' : 'text'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, flexShrink: 1, minWidth: 112 } });
