import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useWorkshop } from '../../hooks/useWorkshop';
import { formatFieldNumber } from '../../services/forms';
import { pricingSchema } from '../../services/settings/settingsForms';
import { Banner, FormNumberField, useZodForm } from '../ui';
import { SettingsFormScreen } from './SettingsFormScreen';

export function PricingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const workshop = useWorkshop();
  const form = useZodForm(pricingSchema, {
    defaultMarginPct: formatFieldNumber('percent', workshop.defaultMarginPct, language),
    labourPerM2: formatFieldNumber('money', workshop.labourPerM2, language),
    wastePct: formatFieldNumber('percent', workshop.wastePct, language),
    vatPct: formatFieldNumber('percent', workshop.vatPct, language),
  });
  return (
    <SettingsFormScreen title={t('settings.pricing.title')} form={form}>
      <FormNumberField
        form={form}
        name="defaultMarginPct"
        kind="percent"
        label={t('settings.pricing.defaultMarginPct')}
        hint={t('settings.pricing.marginHint')}
        next="labourPerM2"
      />
      <FormNumberField
        form={form}
        name="labourPerM2"
        kind="money"
        label={t('settings.pricing.labourPerM2')}
        next="wastePct"
      />
      <FormNumberField
        form={form}
        name="wastePct"
        kind="percent"
        label={t('settings.pricing.wastePct')}
        hint={t('settings.pricing.wasteHint')}
        next="vatPct"
      />
      <FormNumberField
        form={form}
        name="vatPct"
        kind="percent"
        label={t('settings.pricing.vatPct')}
      />
      <Banner message={t('settings.staleHint')} />
    </SettingsFormScreen>
  );
}
