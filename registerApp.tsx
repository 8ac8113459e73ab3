import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from './src/hooks/useServices';
import type { Services } from './src/services/device/services';

export function registerApp(services: Services): void {
  const routes = require.context('./app', true, /\.tsx$/);
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  }
  registerRootComponent(App);
}
