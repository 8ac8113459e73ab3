import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePasswordActions } from '../../hooks/usePasswordActions';
import { currentPasswordSchema, newPasswordSchema } from '../../services/forms/passwordSchemas';
import { PasswordField } from '../auth/CredentialFields';
import { useServerSubmit } from '../auth/useServerSubmit';
import { Button, Sheet, useToast, useZodForm } from '../ui';

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { changePassword } = usePasswordActions();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const savePassword = useServerSubmit(
    form,
    async (values) => {
      await changePassword(values);
      onClose();
      toast.show({ message: t('account.password.changed') });
    },
    { wrong_password: 'currentPassword' },
  );
  return (
    <Sheet
      title={t('account.password.title')}
      subtitle={t('account.password.hint')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={savePassword} />}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('account.password.current')}
        next="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        onSubmit={savePassword}
      />
    </Sheet>
  );
}
