import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/device/services';
import { createBrowserServices } from './browser/createBrowserServices';
import { DEV_API_PORT } from './ports';

function createDevServices(): Services {
  if (Platform.OS === 'web') return createBrowserServices();
  // The phone loaded this bundle from the computer that also runs the API.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createDeviceServices(`http://${hostname}:${DEV_API_PORT}`);
}

registerApp(createDevServices());
