import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkshop } from '../../hooks/useWorkshop';
import { cuttingSchema } from '../../services/settings/settingsForms';
import { Banner, FormNumberField, useZodForm } from '../ui';
import { SettingsFormScreen } from './SettingsFormScreen';

export function CuttingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { kerfMm, endTrimMm } = useWorkshop();
  const form = useZodForm(cuttingSchema, { kerfMm: String(kerfMm), endTrimMm: String(endTrimMm) });
  return (
    <SettingsFormScreen title={t('settings.cutting.title')} form={form}>
      <FormNumberField
        form={form}
        name="kerfMm"
        kind="length"
        label={t('settings.cutting.kerfMm')}
        hint={t('settings.cutting.kerfHint')}
        next="endTrimMm"
      />
      <FormNumberField
        form={form}
        name="endTrimMm"
        kind="length"
        label={t('settings.cutting.endTrimMm')}
        hint={t('settings.cutting.endTrimHint')}
      />
      <Banner message={t('settings.cutting.effect')} />
    </SettingsFormScreen>
  );
}
