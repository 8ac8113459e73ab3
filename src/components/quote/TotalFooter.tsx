import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Row, Stat } from '../ui';
import { useFormatAmount } from './useFormatAmount';

/** The button moves under a total that is too long to share its line. */
export function TotalFooter({
  total,
  action,
}: {
  total: number | null;
  action: ButtonProps;
}): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  return (
    <Row wrap gap="md">
      <Stat
        label={t('quote.total')}
        value={total === null ? t('projects.priceMissing') : formatAmount(total)}
        color={total === null ? 'warning' : 'text'}
      />
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
