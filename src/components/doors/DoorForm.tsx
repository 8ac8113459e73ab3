import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useIsInProduction } from '../../hooks/useIsInProduction';
import { useWorkshop } from '../../hooks/useWorkshop';
import type { Door, Project } from '../../services/api/records';
import { findSizeChanges, type ModelRecords } from '../../services/calculation/door';
import { getNextDoorSortIndex } from '../../services/doors/doorRecords';
import type { DoorFormValues } from '../../services/doors/formSchema';
import { getModelOptions } from '../../services/doors/modelOptions';
import { previewDoor } from '../../services/doors/previewDoor';
import { MAX_DOOR_QUANTITY } from '../../services/limits';
import { joinDetails } from '../../utils';
import { Button, FormStepper, IconButton, Row, Screen, spacing, useConfirm } from '../ui';
import { DrawingCard } from './DrawingCard';
import { FormNotices } from './FormNotices';
import { OptionsButton } from './OptionsButton';
import { IdentitySheet, OptionsSheet } from './OptionsSheet';
import { PreviewSection } from './PreviewSection';
import { PriceStat } from './PriceStat';
import { SizeChangeSheet } from './SizeChangeSheet';
import { SizeFields } from './SizeFields';
import { useDoorForm } from './useDoorForm';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsTyping } from './useIsTyping';
import { useSaveDoor } from './useSaveDoor';

/** Shares of the window's height. */
const DRAWING_HEIGHT_RATIO = 0.26;
const COMPACT_DRAWING_HEIGHT_RATIO = 0.11;

interface DoorFormProps {
  project: Project;
  doors: readonly Door[];
  /** The door to edit as it is stored now, or null for a new one. */
  door: Door | null;
  initialRecords: ModelRecords;
  /** The door or its project was deleted after the form opened. */
  isDeleted: boolean;
}

export function DoorForm(props: DoorFormProps): ReactElement {
  const { project, doors, door, initialRecords, isDeleted } = props;
  const { id: projectId, marginPct } = project;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const catalog = useCatalog();
  const workshop = useWorkshop();
  const isInProduction = useIsInProduction(project);
  const state = useDoorForm({ projectId, door, doors, initialRecords });
  const { form, values, records, draft, otherDoors } = state;
  const [sheet, setSheet] = useState<'identity' | 'options' | 'sizeChanges' | null>(null);
  const [prefersCurrentLengths, setPrefersCurrentLengths] = useState(false);
  const [refusedDoorId, setRefusedDoorId] = useState<string | null>(null);
  const [isSizeFocused, setIsSizeFocused] = useState(false);
  const isCompact = useIsKeyboardVisible() && isSizeFocused;
  const windowHeight = useWindowDimensions().height;
  const isTyping = useIsTyping(
    JSON.stringify([values.widthMm, values.heightMm, values.parameters]),
  );
  const modelOptions = useMemo(() => getModelOptions(records), [records]);

  const sortIndex = door?.sortIndex ?? getNextDoorSortIndex(otherDoors);
  const identity = useMemo(
    () => ({ id: draft.doorId, projectId, sortIndex }),
    [draft.doorId, projectId, sortIndex],
  );
  const saveDoor = useSaveDoor(state, project, identity);
  const preview = useMemo(
    () =>
      previewDoor({
        values,
        records,
        identity,
        otherDoors,
        catalog,
        workshop,
        prefersCurrentLengths,
        marginPct,
        savedDoor: door,
      }),
    [
      values,
      records,
      identity,
      otherDoors,
      catalog,
      workshop,
      prefersCurrentLengths,
      marginPct,
      door,
    ],
  );
  const { result, keptResult, keptReason } = preview;
  const wasRefused = refusedDoorId === draft.doorId;
  const typedErrors = wasRefused ? 'all' : 'typed';

  function showRefusal(errors: FieldErrors<DoorFormValues> = {}): void {
    setRefusedDoorId(draft.doorId);
    // The open keyboard hides the quantity and the part errors.
    if (!errors.widthMm && !errors.heightMm && !errors.parameters) Keyboard.dismiss();
    if (errors.label) setSheet('identity');
    else if (errors.priceOverride || errors.note) setSheet('options');
  }

  /** Plans are per color, so a new color leaves the door's cut pieces unused. */
  async function confirmColor(): Promise<boolean> {
    if (!isInProduction || !door || door.color === values.color) return true;
    return confirm({
      title: t('doors.colorChange.title'),
      message: t('doors.colorChange.message', {
        before: door.color || t('common.none'),
        after: values.color || t('common.none'),
      }),
      confirmLabel: t('doors.colorChange.confirm'),
    });
  }

  function submitForm(addsAnother: boolean): Promise<void> {
    return form.handleSubmit(async () => {
      if (!result || preview.pricing?.isOverLimit) return showRefusal();
      if (!(await confirmColor())) return;
      const changesUnedited = keptResult !== null && keptReason === null;
      const changesProduction = isInProduction && door && findSizeChanges(door, result).length > 0;
      if (changesUnedited || changesProduction) return setSheet('sizeChanges');
      await saveDoor(result, { addsAnother });
    }, showRefusal)();
  }

  const closeSheet = (): void => setSheet(null);
  return (
    <Screen
      title={joinDetails([values.label.trim(), records.model.name])}
      subtitle={records.system.name}
      backHref={`/projects/${project.id}`}
      actions={
        <IconButton
          icon={Pencil}
          size={20}
          label={t('doors.form.identity')}
          onPress={() => setSheet('identity')}
        />
      }
      footer={
        <Row>
          <PriceStat
            pricing={preview.pricing}
            isOwnPrice={values.priceOverride.mode !== 'margin'}
          />
          {!door && (
            <Button
              variant="secondary"
              label={t('doors.form.saveAndAdd')}
              accessibilityLabel={t('doors.form.saveAndAddAnother')}
              onPress={() => submitForm(true)}
              style={styles.addButton}
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => submitForm(false)}
            style={door ? styles.wideSaveButton : styles.saveButton}
          />
        </Row>
      }
    >
      {!isCompact && (
        <FormNotices
          state={state}
          door={door}
          preview={preview}
          isDeleted={isDeleted}
          onUseCurrentLengths={() => setPrefersCurrentLengths(true)}
        />
      )}
      <DrawingCard
        elevation={preview.elevation}
        isToSize={preview.isToSize}
        height={windowHeight * (isCompact ? COMPACT_DRAWING_HEIGHT_RATIO : DRAWING_HEIGHT_RATIO)}
      />
      <SizeFields
        form={form}
        values={values}
        preview={preview}
        isCompact={isCompact}
        model={records.model}
        shownErrors={isTyping ? 'none' : typedErrors}
        onFocusChange={setIsSizeFocused}
      />
      {!isCompact && (
        <Row align="flex-start">
          <FormStepper
            form={form}
            name="qty"
            label={t('doors.form.quantity')}
            caption={t('doors.form.quantityUnit', { count: Number(values.qty) })}
            min={1}
            max={MAX_DOOR_QUANTITY}
            style={styles.stepper}
          />
          <OptionsButton
            values={values}
            modelOptions={modelOptions}
            onPress={() => setSheet('options')}
          />
        </Row>
      )}
      <PreviewSection
        preview={preview}
        isCompact={isCompact}
        model={records.model}
        showsErrors={!isTyping}
      />
      {sheet === 'identity' && <IdentitySheet state={state} onClose={closeSheet} />}
      {sheet === 'options' && (
        <OptionsSheet
          state={state}
          modelOptions={modelOptions}
          preview={preview}
          onClose={closeSheet}
        />
      )}
      {sheet === 'sizeChanges' && door && result && (
        <SizeChangeSheet
          savedResult={door}
          newResult={result}
          keptResult={keptResult}
          isInProduction={isInProduction}
          onSave={(chosenResult) => {
            closeSheet();
            return saveDoor(chosenResult);
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { width: 136 },
  addButton: { flexShrink: 1, paddingHorizontal: spacing.md },
  saveButton: { minWidth: 72 },
  wideSaveButton: { width: '48%' },
});
