import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../services/limits';
import { FormTextField, IconButton, type TextBinding } from '../ui';

export function EmailField<Values extends FieldValues, Output>(
  binding: TextBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: TextBinding<Values, Output> & { label: string; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
