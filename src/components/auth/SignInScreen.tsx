import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { useLanguage, useSetLanguage } from '../../hooks/useLanguage';
import { useSession, useSessionActions } from '../../hooks/useSession';
import { createEmailSchema } from '../../services/forms';
import { currentPasswordSchema, newPasswordSchema } from '../../services/forms/passwordSchemas';
import { SampleDoor } from '../projects/SampleDoor';
import {
  Banner,
  Button,
  Column,
  Row,
  Screen,
  SegmentedControl,
  spacing,
  Text,
  useZodForm,
} from '../ui';
import { EmailField, PasswordField } from './CredentialFields';
import { useServerSubmit } from './useServerSubmit';

const signInSchema = z.object({ email: createEmailSchema(), password: currentPasswordSchema });
const signUpSchema = signInSchema.extend({ password: newPasswordSchema });
/** The height that the text, the fields and the button need; the drawing takes the rest. */
const FORM_HEIGHT = 540;
const MIN_DRAWING_HEIGHT = 100;
const MAX_DRAWING_HEIGHT = 250;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const { endReason } = useSession();
  const { signIn, signUp } = useSessionActions();
  const drawingHeight = Math.min(useWindowDimensions().height - FORM_HEIGHT, MAX_DRAWING_HEIGHT);
  const [isSignUp, setIsSignUp] = useState(false);
  const form = useZodForm(isSignUp ? signUpSchema : signInSchema, { email: '', password: '' });
  const submitCredentials = useServerSubmit(form, isSignUp ? signUp : signIn, {
    email_taken: 'email',
    invalid_credentials: 'password',
  });

  function changeMode(nextIsSignUp: boolean): void {
    form.clearErrors();
    setIsSignUp(nextIsSignUp);
  }

  return (
    <Screen
      footer={
        <Button
          label={t(isSignUp ? 'auth.createAccount' : 'auth.signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={submitCredentials}
        />
      }
    >
      <Row justify="flex-end">
        <Button
          variant="text"
          icon={Languages}
          label={t('auth.otherLanguage')}
          onPress={() => setLanguage(language === 'vi' ? 'en' : 'vi')}
        />
      </Row>
      <Column align="center" justify="center" style={styles.brand}>
        {drawingHeight >= MIN_DRAWING_HEIGHT && <SampleDoor height={drawingHeight} />}
        <Text role="heading" variant="display">
          {t('auth.appName')}
        </Text>
        <Text color="textMuted" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
      {endReason === 'expired' && <Banner tone="warning" message={t('auth.sessionExpired')} />}
      <SegmentedControl
        label={t('auth.mode')}
        options={[
          { value: false, label: t('auth.signIn') },
          { value: true, label: t('auth.createAccount') },
        ]}
        value={isSignUp}
        onChange={changeMode}
      />
      <EmailField form={form} name="email" next="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        isNew={isSignUp}
        onSubmit={submitCredentials}
      />
      {!isSignUp && (
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() =>
            router.navigate({
              pathname: '/reset-password',
              params: { email: form.getValues('email') },
            })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { paddingBottom: spacing.md } });
