import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorResult } from '../../services/api/records';
import { findSizeChanges } from '../../services/calculation/door';
import { Button, Card, Sheet, Text } from '../ui';
import { SizeChangeRows } from './SizeChangeRows';

interface SizeChangeSheetProps {
  savedResult: DoorResult;
  newResult: DoorResult;
  /** The saved lengths with today's prices, when they may be kept. */
  keptResult: DoorResult | null;
  isInProduction: boolean;
  onSave: (result: DoorResult) => Promise<void>;
  onClose: () => void;
}

/** Shows the old and new sizes before a save changes them. */
export function SizeChangeSheet(props: SizeChangeSheetProps): ReactElement {
  const { savedResult, newResult, keptResult, isInProduction, onSave, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`doors.sizeChanges.${isInProduction ? 'productionTitle' : 'formulasTitle'}`)}
      onClose={onClose}
      footer={
        <>
          <Button label={t('doors.sizeChanges.saveNew')} onPress={() => onSave(newResult)} />
          {keptResult ? (
            <Button
              variant="secondary"
              label={t('doors.sizeChanges.keepSaved')}
              onPress={() => onSave(keptResult)}
            />
          ) : (
            <Button variant="text" label={t('common.cancel')} onPress={onClose} />
          )}
        </>
      }
    >
      {keptResult && <Text color="textMuted">{t('doors.sizeChanges.formulasMessage')}</Text>}
      {isInProduction && <Text color="textMuted">{t('doors.sizeChanges.productionMessage')}</Text>}
      <Card>
        <SizeChangeRows
          changes={findSizeChanges(savedResult, newResult)}
          snapshots={[newResult.snapshot, savedResult.snapshot]}
        />
      </Card>
    </Sheet>
  );
}
