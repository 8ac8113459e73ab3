import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePasswordActions } from '../../hooks/usePasswordActions';
import { createEmailSchema, createTextSchema } from '../../services/forms';
import { newPasswordSchema } from '../../services/forms/passwordSchemas';
import { Banner, Button, FormTextField, Screen, Text, useToast, useZodForm } from '../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { useServerSubmit } from './useServerSubmit';

const requestSchema = z.object({ email: createEmailSchema() });
const confirmationSchema = z.object({
  code: createTextSchema({ isRequired: true }),
  newPassword: newPasswordSchema,
});

function RequestCodeStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  const { requestPasswordReset } = usePasswordActions();
  const form = useZodForm(requestSchema, { email: params.email ?? '' });
  const sendCode = form.handleSubmit(async ({ email }) => {
    await requestPasswordReset(email);
    onSent(email);
  });
  return (
    <Screen
      title={t('auth.reset.title')}
      backHref="/sign-in"
      footer={<Button label={t('auth.reset.sendCode')} onPress={sendCode} />}
    >
      <Text color="textMuted">{t('auth.reset.intro')}</Text>
      <EmailField form={form} name="email" onSubmit={sendCode} />
    </Screen>
  );
}

function ConfirmCodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestPasswordReset, confirmPasswordReset } = usePasswordActions();
  const form = useZodForm(confirmationSchema, { code: '', newPassword: '' });
  const setPassword = useServerSubmit(
    form,
    (values) => confirmPasswordReset({ email, ...values }),
    { invalid_reset_code: 'code' },
  );

  async function resendCode(): Promise<void> {
    await requestPasswordReset(email);
    toast.show({ message: t('auth.reset.resent') });
  }

  return (
    <Screen
      title={t('auth.reset.title')}
      onBack={onBack}
      footer={<Button label={t('auth.reset.submit')} onPress={setPassword} />}
    >
      <Banner tone="info" icon={MailCheck} message={t('auth.reset.sent', { email })} />
      <FormTextField
        form={form}
        name="code"
        label={t('auth.reset.code')}
        size="large"
        inputMode="numeric"
        autoComplete="one-time-code"
        next="newPassword"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        isNew
        onSubmit={setPassword}
      />
      <Button variant="text" label={t('auth.reset.resend')} onPress={resendCode} />
    </Screen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <RequestCodeStep onSent={setEmail} />;
  return <ConfirmCodeStep email={email} onBack={() => setEmail(null)} />;
}
