import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { deviceFiles } from './deviceFiles';
import { deviceImages } from './deviceImages';
import { openSocket } from './openSocket';
import type { Services } from './services';
import { subscribeToNetwork } from './subscribeToNetwork';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    storage: AsyncStorage,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    subscribeToNetwork,
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    createId: randomUUID,
    getTimeMs: Date.now,
    getLanguageCode: () => getLocales()[0].languageCode,
    files: deviceFiles,
    images: deviceImages,
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
    restartApp: () => reloadAppAsync(),
  };
}
