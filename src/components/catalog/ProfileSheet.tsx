import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { profileSchema } from '../../services/catalog/schemas';
import { formatFieldNumber } from '../../services/forms';
import { FormNumberField, FormSegmentedControl, FormTextField, Row, useZodForm } from '../ui';
import { DraftFormSheet } from './DraftFormSheet';
import type { DraftSheetProps, RecordDraft } from './drafts';
import { useSaveDraft } from './useSaveDraft';

export function ProfileSheet({
  draft,
  onClose,
}: DraftSheetProps<RecordDraft<'profiles'>>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const saveDraft = useSaveDraft(onClose);
  const { record } = draft;
  const form = useZodForm(profileSchema, {
    code: record.code,
    name: record.name,
    material: record.material,
    stockLengthMm: formatFieldNumber('length', record.stockLengthMm, language),
    kgPerM: formatFieldNumber('decimal', record.kgPerM, language),
    priceMode: record.priceMode,
    price: formatFieldNumber('money', record.price, language),
  });
  const priceMode = useWatch({ control: form.control, name: 'priceMode' });
  const saveProfile = form.handleSubmit((values) =>
    saveDraft({ ...draft, record: { ...record, ...values } }),
  );

  return (
    <DraftFormSheet
      draft={draft}
      isDirty={form.formState.isDirty}
      onSave={saveProfile}
      onClose={onClose}
    >
      <Row align="flex-start">
        <FormTextField
          form={form}
          name="code"
          label={t('catalog.profile.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          next="name"
          style={styles.half}
        />
        <FormTextField
          form={form}
          name="name"
          label={t('catalog.profile.name')}
          placeholder={t('catalog.profile.namePlaceholder')}
          next="stockLengthMm"
          style={styles.wide}
        />
      </Row>
      <FormSegmentedControl
        form={form}
        name="material"
        label={t('catalog.material')}
        options={profileSchema.shape.material.options.map((value) => ({
          value,
          label: t(`catalog.materials.${value}`),
        }))}
      />
      <Row align="flex-start">
        <FormNumberField
          form={form}
          name="stockLengthMm"
          kind="length"
          label={t('catalog.profile.stockLength')}
          suffix="mm"
          next="kgPerM"
          style={styles.half}
        />
        <FormNumberField
          form={form}
          name="kgPerM"
          kind="decimal"
          label={t('catalog.profile.weight')}
          suffix="kg/m"
          next="price"
          style={styles.half}
        />
      </Row>
      <FormSegmentedControl
        form={form}
        name="priceMode"
        label={t('catalog.profile.priceMode')}
        options={profileSchema.shape.priceMode.options.map((value) => ({
          value,
          label: t(`catalog.profile.priceModes.${value}`),
        }))}
      />
      <FormNumberField
        form={form}
        name="price"
        kind="money"
        size="large"
        label={t(`catalog.profile.price.${priceMode}`)}
        hint={t('catalog.priceHint')}
        onSubmit={saveProfile}
      />
    </DraftFormSheet>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, wide: { flex: 1.7 } });
