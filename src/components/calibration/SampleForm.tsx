import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCalibrationRecords } from '../../hooks/useCalibrationRecords';
import type { DoorModelInput, ProfileSystem } from '../../services/api/records';
import {
  calibrateSystem,
  canOmitPart,
  getMeasurableConstants,
  type MeasurableConstant,
  type SystemCalibration,
} from '../../services/calculation/calibration';
import { evaluateModel, findUsedNames, getModelElevation } from '../../services/calculation/door';
import {
  createBlankSampleTexts,
  createSampleSchema,
  parseMeasurementsMm,
  parseSampleSize,
} from '../../services/library/sampleForm';
import { joinDetails } from '../../utils';
import { DrawingCard } from '../doors/DrawingCard';
import {
  Button,
  Note,
  Screen,
  Section,
  useGoBack,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '../ui';
import { getMeasurementFieldName, MeasurementField } from './MeasurementField';
import { ReviewSheet } from './ReviewSheet';
import { SampleSizeFields } from './SampleSizeFields';

const DRAWING_HEIGHT = 180;

export function SampleForm(props: { system: ProfileSystem; model: DoorModelInput }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack(`/systems/${props.system.id}`);
  const { records, saveCalibration } = useCalibrationRecords(props.system);
  const { system } = records;
  const [model] = useState(props.model);
  const [constants] = useState(() => getMeasurableConstants({ model, system }));
  const [omittableConstants] = useState(() =>
    constants.filter((constant) => canOmitPart(constant, records)),
  );
  const [omittedConstants, setOmittedConstants] = useState<MeasurableConstant[]>([]);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const [schema] = useState(() => createSampleSchema(model, constants));
  const form = useZodForm(schema, createBlankSampleTexts(model, constants));
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);
  const texts = useWatch({ control: form.control, compute: (values) => values });
  const size = parseSampleSize(model, texts);
  const measurementsMm = parseMeasurementsMm(texts.measurements);
  const calibration =
    size && calibrateSystem({ records, model, size, measurementsMm, omittedConstants });
  const missingConstants = constants.filter(({ value }) => value === null);
  const knownConstants = constants.filter(({ value }) => value !== null);
  const fieldNames = [...missingConstants, ...knownConstants]
    .filter((constant) => !omittedConstants.includes(constant))
    .map(getMeasurementFieldName);

  function toggleOmitted(constant: MeasurableConstant): void {
    setOmittedConstants((items) =>
      items.includes(constant) ? items.filter((item) => item !== constant) : [...items, constant],
    );
  }

  const openReview = form.handleSubmit(() => {
    const refusedMeasurement = calibration?.measurements.find(({ error }) => error);
    if (refusedMeasurement) {
      form.setFocus(getMeasurementFieldName(refusedMeasurement.constant));
    } else {
      Keyboard.dismiss();
      setIsReviewOpen(true);
    }
  });

  function leaveForm(): void {
    setIsReviewOpen(false);
    allowLeave();
    goBack();
  }

  async function saveAndLeave(calibrated: SystemCalibration): Promise<void> {
    await saveCalibration(calibrated);
    toast.show({ message: t('calibration.review.saved', { name: system.name }), tone: 'success' });
    leaveForm();
  }

  function renderField(constant: MeasurableConstant): ReactElement {
    return (
      <MeasurementField
        key={constant.name}
        form={form}
        constant={constant}
        measurement={calibration?.measurements.find(
          (measurement) => measurement.constant.name === constant.name,
        )}
        next={fieldNames[fieldNames.indexOf(getMeasurementFieldName(constant)) + 1]}
        isOmitted={omittedConstants.includes(constant)}
        onToggleOmitted={
          omittableConstants.includes(constant) ? () => toggleOmitted(constant) : undefined
        }
      />
    );
  }

  const hints = [
    t('calibration.measurements.longPointHint'),
    system.material === 'upvc' && t('calibration.measurements.weldHint'),
  ];
  return (
    <Screen
      title={t('calibration.title')}
      subtitle={joinDetails([system.name, model.name])}
      backHref={`/systems/${system.id}`}
      footer={<Button label={t('calibration.review.open')} onPress={openReview} />}
    >
      <DrawingCard
        elevation={
          size
            ? evaluateModel({ model, system, ...size }).elevation
            : getModelElevation(model, system)
        }
        height={DRAWING_HEIGHT}
        isToSize={size !== null}
      />
      <SampleSizeFields
        form={form}
        model={model}
        hasDirection={findUsedNames(model, system).has('opensinward')}
        next={fieldNames[0]}
      />
      <Note text={hints.filter(Boolean).join(' ')} />
      {missingConstants.length > 0 && (
        <Section title={t('calibration.measurements.requiredTitle')}>
          {missingConstants.map(renderField)}
        </Section>
      )}
      {knownConstants.length > 0 && (
        <Section title={t('calibration.measurements.optionalTitle')}>
          <Note text={t('calibration.measurements.adjustHint')} />
          {knownConstants.map(renderField)}
        </Section>
      )}
      {isReviewOpen && calibration && (
        <ReviewSheet
          records={records}
          calibration={calibration}
          omittedConstants={omittedConstants}
          onSave={() => saveAndLeave(calibration)}
          onFinish={leaveForm}
          onClose={() => setIsReviewOpen(false)}
        />
      )}
    </Screen>
  );
}
