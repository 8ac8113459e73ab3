import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useWorkshop } from '../../hooks/useWorkshop';
import {
  calculateSampleDoor,
  summarizeCalibration,
  type MeasurableConstant,
  type SystemCalibration,
  type SystemRecords,
} from '../../services/calculation/calibration';
import { formatPlainDecimal, formatSize, joinDetails } from '../../utils';
import { PaneSection, PartList } from '../doors/DoorContents';
import { useDoorErrorText } from '../doors/useDoorErrorText';
import { Banner, Button, ListRow, RowGroup, Section, Sheet } from '../ui';

interface ReviewSheetProps {
  /** The system before calibration. */
  records: SystemRecords;
  calibration: SystemCalibration;
  omittedConstants: MeasurableConstant[];
  onSave: () => Promise<void>;
  /** Ends a calibration that changes nothing. */
  onFinish: () => void;
  onClose: () => void;
}

/** The sample's cut list, and what saving its deductions does to the system. */
export function ReviewSheet(props: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { records, calibration, omittedConstants, onSave, onFinish, onClose } = props;
  const language = useLanguage();
  const getDoorErrorText = useDoorErrorText();
  const context = { catalog: useCatalog(), workshop: useWorkshop() };
  const { result, errors } = calculateSampleDoor(calibration, context);
  const { changes, readyModels, adjustedModels } = summarizeCalibration(records, calibration);
  const omittedNames = omittedConstants.map((item) => item.calibration.measurementLabel);
  const hasChanges = changes.length > 0 || omittedNames.length > 0;
  const formatValue = (value: number | null): string | undefined =>
    value === null ? undefined : formatPlainDecimal(value, language);

  return (
    <Sheet
      title={t('calibration.review.title')}
      subtitle={joinDetails([calibration.model.name, formatSize(calibration.size)])}
      onClose={onClose}
      footer={
        result && (
          <Button
            label={t(hasChanges ? 'calibration.review.save' : 'common.done')}
            onPress={hasChanges ? onSave : onFinish}
          />
        )
      }
    >
      {result ? (
        <>
          {!hasChanges && <Banner tone="success" message={t('calibration.review.noChanges')} />}
          {adjustedModels.length > 0 && (
            <Banner
              tone="warning"
              message={t('calibration.review.adjustedModels', { count: adjustedModels.length })}
            />
          )}
          {omittedNames.length > 0 && (
            <Banner
              tone="warning"
              message={t('calibration.review.omittedParts', { names: omittedNames.join(', ') })}
            />
          )}
          <PartList result={result} />
          <PaneSection result={result} />
        </>
      ) : (
        <Banner
          tone="danger"
          title={t('calibration.errors.sampleFailed')}
          message={errors.map(getDoorErrorText).join('\n')}
        />
      )}
      {result && readyModels.length > 0 && (
        <Section title={t('calibration.review.readyModels')} detail={String(readyModels.length)}>
          <RowGroup>
            {readyModels.map(({ id, name }) => (
              <ListRow key={id} icon={Check} color="success" title={name} />
            ))}
          </RowGroup>
        </Section>
      )}
      {result && changes.length > 0 && (
        <Section title={t('calibration.review.changes')} detail="mm">
          <RowGroup>
            {changes.map(({ name, label, oldValue, newValue }) => (
              <ListRow
                key={name}
                title={label || name}
                value={formatValue(newValue)}
                valueCaption={
                  oldValue === null
                    ? undefined
                    : t('calibration.review.oldValue', { value: formatValue(oldValue) })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
