import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import type { ModelType } from '../../services/api/records';
import { listSelectable, MODEL_TYPES } from '../../services/catalog/listing';
import { DEFAULT_OPENINGS } from '../../services/catalog/newRecords';
import { MAX_PANELS_PER_MODEL } from '../../services/limits';
import {
  FormNumberField,
  FormSelect,
  FormStepper,
  FormTextField,
  PictureField,
  Row,
  Section,
  SegmentedControl,
} from '../ui';
import type { EditorTabProps, ModelForm } from './editorTypes';

interface GeneralTabProps extends EditorTabProps {
  form: ModelForm;
  isNew: boolean;
}

export function GeneralTab({ form, isNew, preview, onChange }: GeneralTabProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { model } = preview;
  const canChangeSystem = isNew && !model.rules.some(({ kind }) => kind === 'profile');
  const toOption = ({
    id,
    name,
  }: {
    id: string;
    name: string;
  }): { value: string; label: string } => ({ value: id, label: name });

  function changeType(type: ModelType): void {
    if (type !== model.type)
      onChange({ type, layout: { ...model.layout, opening: DEFAULT_OPENINGS[type] } });
  }

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('models.general.name')}
        placeholder={t('models.general.namePlaceholder')}
        returnKeyType="done"
      />
      {canChangeSystem && (
        <FormSelect
          form={form}
          name="systemId"
          label={t('models.system')}
          options={listSelectable(Object.values(catalog.systems), model.systemId).map(toOption)}
        />
      )}
      <SegmentedControl
        showsLabel
        label={t('models.type')}
        options={MODEL_TYPES.map((value) => ({ value, label: t(`models.types.${value}`) }))}
        value={model.type}
        onChange={changeType}
      />
      <FormStepper
        form={form}
        name="panels"
        label={t('models.general.panels')}
        caption={t('models.general.panelsCaption')}
        min={1}
        max={MAX_PANELS_PER_MODEL}
      />
      <FormSelect
        form={form}
        name="defaultAccessorySetId"
        label={t('models.general.accessorySet')}
        options={[
          { value: null, label: t('common.none') },
          ...listSelectable(Object.values(catalog.accessorySets), model.defaultAccessorySetId).map(
            toOption,
          ),
        ]}
      />
      <Section title={t('models.general.sizeRange')}>
        <Row align="flex-start">
          <FormNumberField
            form={form}
            name="minW"
            kind="length"
            label={t('models.general.minW')}
            suffix="mm"
            next="maxW"
            style={styles.half}
          />
          <FormNumberField
            form={form}
            name="maxW"
            kind="length"
            label={t('models.general.maxW')}
            suffix="mm"
            next="minH"
            style={styles.half}
          />
        </Row>
        <Row align="flex-start">
          <FormNumberField
            form={form}
            name="minH"
            kind="length"
            label={t('models.general.minH')}
            suffix="mm"
            next="maxH"
            style={styles.half}
          />
          <FormNumberField
            form={form}
            name="maxH"
            kind="length"
            label={t('models.general.maxH')}
            suffix="mm"
            style={styles.half}
          />
        </Row>
      </Section>
      <PictureField
        title={t('models.picture.title')}
        hint={t('models.picture.hint')}
        imageUri={model.imageUri}
        onChange={(imageUri) => onChange({ imageUri })}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
