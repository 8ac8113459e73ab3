import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/device/services';
import { createBrowserServices } from './browser/createBrowserServices';
import { keepScreenLayouts } from './browser/keepScreenLayouts';
import { DEV_API_PORT } from './ports';
import { withFakeApi } from './withFakeApi';

const isBrowser = Platform.OS === 'web';

function createDevServices(): Services {
  // The computer that serves this bundle also runs the API.
  const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const bundlerUrl = `http://${bundlerHost}`;
  const apiUrl = `http://${new URL(bundlerUrl).hostname}:${DEV_API_PORT}`;
  const services = isBrowser ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl);

  const switches = process.env.EXPO_PUBLIC_FAKE_API_SWITCHES;
  if (!switches) return services;
  return withFakeApi(services, JSON.parse(switches), `${bundlerUrl}/library.json`);
}

if (isBrowser) keepScreenLayouts();
registerApp(createDevServices());
