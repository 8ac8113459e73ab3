import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkshop } from '../../hooks/useWorkshop';
import { quoteTermsSchema } from '../../services/settings/settingsForms';
import { FormNumberField, FormTextField, useZodForm } from '../ui';
import { SettingsFormScreen } from './SettingsFormScreen';

export function QuoteSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { quoteValidityDays, quoteTerms, bankDetails } = useWorkshop();
  const form = useZodForm(quoteTermsSchema, {
    quoteValidityDays: String(quoteValidityDays),
    quoteTerms,
    bankDetails,
  });
  return (
    <SettingsFormScreen title={t('settings.quote.title')} form={form}>
      <FormNumberField
        form={form}
        name="quoteValidityDays"
        kind="integer"
        label={t('settings.quote.quoteValidityDays')}
        next="quoteTerms"
      />
      <FormTextField
        form={form}
        name="quoteTerms"
        label={t('settings.quote.quoteTerms')}
        multiline
      />
      <FormTextField
        form={form}
        name="bankDetails"
        label={t('settings.quote.bankDetails')}
        multiline
      />
    </SettingsFormScreen>
  );
}
