import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { StoreProvider } from '../../hooks/StoreProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { LanguageProvider } from '../../hooks/useLanguage';
import { useSession } from '../../hooks/useSession';
import { fontAssets, UiProvider } from '../ui';
import { NavigationThemeProvider } from './NavigationThemeProvider';

function createQueryClient(): QueryClient {
  // Screens offer their own Retry, and nothing outlives its screen, so no reply reaches the next user.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function RootStack(): ReactElement | null {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const getErrorMessage = useErrorMessage();
  const isStarted = status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isStarted) hideSplashScreen();
  }, [isStarted]);

  if (!isStarted) return null;
  return (
    <UiProvider getErrorMessage={getErrorMessage}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'ready' || status === 'loading'}>
          <Stack.Screen name="(workshop)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'noWorkshop'}>
          <Stack.Screen name="workshop-setup" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedOut'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}

export function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <LanguageProvider>
      <StoreProvider>
        <QueryClientProvider client={queryClient}>
          <NavigationThemeProvider>
            <RootStack />
          </NavigationThemeProvider>
        </QueryClientProvider>
      </StoreProvider>
    </LanguageProvider>
  );
}
