import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../ui';

interface StalePricesSheetProps {
  staleDoorCount: number;
  onRecalculate: () => void;
  onKeepPrices: () => void;
  onClose: () => void;
}

/** A sheet rather than a confirmation, because closing it must do neither. */
export function StalePricesSheet(props: StalePricesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('exporting.stalePrices.title')}
      onClose={props.onClose}
      footer={
        <>
          <Button label={t('exporting.stalePrices.recalculate')} onPress={props.onRecalculate} />
          <Button
            variant="text"
            label={t('exporting.stalePrices.keep')}
            onPress={props.onKeepPrices}
          />
        </>
      }
    >
      <Text color="textMuted">
        {t('exporting.stalePrices.message', { count: props.staleDoorCount })}
      </Text>
    </Sheet>
  );
}
