import { createStore, del, get, keys, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import { openSocket } from '../../src/services/device/openSocket';
import type { KeyValueStorage, Services, Unsubscribe } from '../../src/services/device/services';
import { createBrowserFiles, createBrowserImages } from './browserFiles';

declare global {
  interface Window {
    /** End-to-end tests set this to the address of the server that they started. */
    previewApiUrl?: string;
  }
}

function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    getAllKeys: () => keys<string>(store),
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}

function subscribeToEvents(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((eventName) => window.addEventListener(eventName, listener));
  return () => eventNames.forEach((eventName) => window.removeEventListener(eventName, listener));
}

/** Stand-ins for the phone's services in the browser preview. */
export function createBrowserServices(apiUrl: string): Services {
  const imageStorage = createIndexedDbStorage('images');
  return {
    apiUrl: window.previewApiUrl ?? apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    storage: createIndexedDbStorage('storage'),
    secureStorage: createIndexedDbStorage('secure-storage'),
    subscribeToNetwork: (listener) =>
      subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
    subscribeToForeground: (listener) => subscribeToEvents(['focus'], listener),
    createId: () => createUuid(),
    getTimeMs: () => Date.now(),
    getLanguageCode: () => new Intl.Locale(navigator.language).language,
    files: createBrowserFiles(imageStorage),
    images: createBrowserImages(imageStorage),
    playSuccessHaptic: () => undefined,
    restartApp: async () => window.location.reload(),
  };
}
