import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import type { QuoteLine } from '../../services/api/records';
import { DoorElevation } from '../drawing';
import { Column, Row, spacing, Text } from '../ui';

const THUMBNAIL_SIZE = 40;

interface LineSummaryProps extends Pick<QuoteLine, 'label' | 'modelName' | 'elevation' | 'qty'> {
  unitPrice: number | null;
  amount: number | null;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A line as the client sees it, in the live quote and in a saved revision. */
export function LineSummary(props: LineSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const { label, modelName, elevation, qty: count, unitPrice, amount } = props;
  return (
    <Row gap="md" style={styles.row}>
      <DoorElevation elevation={elevation} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <Column gap="none" fill>
        <Row>
          <Text style={styles.title}>
            <Text weight="semibold">{label}</Text>
            {label ? ` · ${modelName}` : modelName}
          </Text>
          {props.trailing}
        </Row>
        <Row wrap gap="none">
          <Text variant="caption" color="textMuted" tabular style={styles.quantity}>
            {unitPrice === null
              ? t('projects.setCount', { count })
              : t('quote.setsAtPrice', { count, price: formatPrice(unitPrice) })}
          </Text>
          <Text
            weight="semibold"
            color={amount === null ? 'warning' : 'text'}
            tabular
            style={styles.amount}
          >
            {formatPrice(amount)}
          </Text>
        </Row>
        {props.children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  title: { flex: 1 },
  quantity: { flexShrink: 1, paddingRight: spacing.sm },
  amount: { marginLeft: 'auto' },
});
