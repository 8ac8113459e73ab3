import { hide as hideSplashScreen } from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageProvider } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { EmptyState, Screen, UiProvider } from '../ui';

function CrashMessage(): ReactElement {
  const { t } = useTranslation();
  const { restartApp } = useServices();
  useEffect(hideSplashScreen, []);
  return (
    <UiProvider getErrorMessage={() => t('auth.crash.title')}>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('auth.crash.title')}
          message={t('auth.crash.message')}
          action={{ label: t('auth.crash.restart'), icon: RotateCw, onPress: restartApp }}
        />
      </Screen>
    </UiProvider>
  );
}

/** Replaces the root layout and its providers after a render error. Storage is left untouched. */
export function CrashScreen(): ReactElement {
  return (
    <LanguageProvider>
      <CrashMessage />
    </LanguageProvider>
  );
}
