import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWorkshop } from '../../hooks/useWorkshop';
import { detailsSchema } from '../../services/settings/settingsForms';
import { FormTextField, PictureField, useZodForm } from '../ui';
import { SettingsFormScreen } from './SettingsFormScreen';

export function WorkshopDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, address, phone, logoUri } = useWorkshop();
  const form = useZodForm(detailsSchema, { name, address, phone, logoUri });
  const { field: logo } = useController({ control: form.control, name: 'logoUri' });
  return (
    <SettingsFormScreen title={t('settings.details.title')} form={form}>
      <FormTextField form={form} name="name" label={t('settings.details.name')} next="address" />
      <FormTextField
        form={form}
        name="address"
        label={t('settings.details.address')}
        next="phone"
      />
      <FormTextField form={form} name="phone" label={t('settings.details.phone')} inputMode="tel" />
      <PictureField
        title={t('settings.details.logo')}
        hint={t('settings.details.logoHint')}
        imageUri={logo.value}
        onChange={logo.onChange}
      />
    </SettingsFormScreen>
  );
}
