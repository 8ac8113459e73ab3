import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatPrice } from '../../hooks/useFormatMoney';
import { Button, type ButtonProps, Row, Stat } from '../ui';

/** The button moves under a total that is too long to share its line. */
export function TotalFooter({
  total,
  action,
}: {
  total: number | null;
  action: ButtonProps;
}): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (
    <Row wrap gap="md">
      <Stat
        label={t('quote.total')}
        value={formatPrice(total)}
        color={total === null ? 'warning' : 'text'}
      />
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
