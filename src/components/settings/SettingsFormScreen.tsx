import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveSettings } from '../../hooks/useSaveSettings';
import type { WorkshopInput } from '../../services/api/records';
import { Button, Screen, useGoBack, useUnsavedChangesGuard } from '../ui';

interface SettingsFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

export function SettingsFormScreen<
  Values extends FieldValues,
  Output extends Partial<WorkshopInput>,
>({ title, form, children }: SettingsFormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const goBack = useGoBack('/settings');
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);
  const saveForm = form.handleSubmit(async (settings) => {
    await saveSettings(settings);
    allowLeave();
    goBack();
  });
  return (
    <Screen
      title={title}
      backHref="/settings"
      footer={<Button label={t('common.save')} onPress={saveForm} />}
    >
      {children}
    </Screen>
  );
}
