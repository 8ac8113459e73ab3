import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useLanguage } from '../../hooks/useLanguage';
import { useSystemImport } from '../../hooks/useLibrary';
import { useProjects } from '../../hooks/useProjects';
import { listReadyModels } from '../../services/calculation/calibration';
import { formatFieldNumber } from '../../services/forms';
import {
  applyImportValues,
  createBlankPriceTexts,
  createImportSchema,
  getCommonStockLengthMm,
  listImportPrices,
} from '../../services/library/importForm';
import type { ImportPreview } from '../../services/library/systemFile';
import {
  Banner,
  Button,
  FormNumberField,
  FormTextField,
  Note,
  Row,
  Screen,
  Section,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '../ui';
import { ModelStrip } from './ModelStrip';
import { PriceFields } from './PriceFields';

/** Shows a system from the library or from a file, takes its missing prices and imports it. */
export function ImportForm({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const toast = useToast();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const { systems } = useCatalog();
  const hasProjects = useProjects().length > 0;
  const { systemId, importFile } = useSystemImport();
  const { file, pricedIds } = preview;
  const [prices] = useState(() => listImportPrices(preview));
  const [readyCount] = useState(() => listReadyModels(file).length);
  const modelCount = file.models.length;
  const needsCalibration = modelCount > 0 && readyCount === 0;
  const stockLengthMm = getCommonStockLengthMm(file);

  // An attempt whose reply was lost may already have brought this very system.
  const otherSystems = Object.values(systems).filter(({ id }) => id !== systemId);
  const takenNames = otherSystems.map(({ name }) => name);
  const form = useZodForm(createImportSchema(prices, takenNames), {
    name: file.system.name,
    stockLengthMm: formatFieldNumber('length', stockLengthMm, language),
    prices: createBlankPriceTexts(prices),
  });
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  function openNextScreen(): void {
    // The model picker offers a template's calibration itself.
    if (projectId) {
      return router.dismissTo(`/projects/${projectId}/pick-model?systemId=${systemId}`);
    }
    if (router.canDismiss()) router.dismissAll();
    if (needsCalibration) return router.push(`/systems/${systemId}/calibrate`);
    router.push(hasProjects || readyCount === 0 ? `/systems/${systemId}` : '/projects/new');
  }

  const submitImport = form.handleSubmit(async (values) => {
    await importFile(applyImportValues(file, values));
    toast.show({ message: t('library.form.imported', { name: values.name }), tone: 'success' });
    allowLeave();
    openNextScreen();
  });

  return (
    <Screen
      title={file.system.name}
      subtitle={t(`catalog.materials.${file.system.material}`)}
      backHref="/library"
      footer={<Button label={t('library.form.submit')} onPress={submitImport} />}
    >
      {modelCount > 0 && (
        <Section
          title={t('library.form.models')}
          detail={t('library.readyModelCount', { readyCount, modelCount })}
        >
          <ModelStrip file={file} />
        </Section>
      )}
      {needsCalibration && <Banner tone="warning" message={t('library.templates.message')} />}
      <Row align="flex-start">
        <FormTextField
          form={form}
          name="name"
          label={t('catalog.system.name')}
          style={styles.name}
        />
        {stockLengthMm !== null && (
          <FormNumberField
            form={form}
            name="stockLengthMm"
            kind="length"
            label={t('catalog.profile.stockLength')}
            suffix="mm"
            style={styles.stockLength}
          />
        )}
      </Row>
      {prices.length > 0 && <Note text={t('library.prices.hint')} />}
      <PriceFields form={form} prices={prices} systems={{ [file.system.id]: file.system }} />
      {pricedIds.length > 0 && (
        <Banner
          tone="success"
          message={t('library.form.pricesKept', { count: pricedIds.length })}
        />
      )}
      {file.system.source !== '' && <Note text={file.system.source} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { flex: 3 }, stockLength: { flex: 2 } });
