import { randomUUID } from 'node:crypto';

import type { LocalFile, Services } from '../../src/services/device/services';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

export interface TestServices extends Services {
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  /** The HTML or text of each file that the app created, by URI. */
  fileContents: Map<string, string>;
  emitNetworkChange: (isConnected: boolean) => void;
  emitForeground: () => void;
}

export type ApiServer = Pick<Services, 'apiUrl' | 'fetch' | 'openSocket'>;

/** In-memory device services. Replace a member to make it fail or to observe it. */
export function createTestServices({ apiUrl, fetch, openSocket }: ApiServer): TestServices {
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const fileContents = new Map<string, string>();
  const cachedImages = new Map<string, string>();

  function createFile(name: string, mimeType: string, contents: string): LocalFile {
    const uri = `file:///${name}`;
    fileContents.set(uri, contents);
    return { uri, name, mimeType };
  }

  return {
    apiUrl,
    fetch,
    openSocket,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    subscribeToNetwork(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    createId: () => randomUUID(),
    getTimeMs: () => Date.now(),
    getLanguageCode: () => 'en',
    files: {
      createPdf: async ({ html, name }) => createFile(name, 'application/pdf', html),
      createTextFile: async ({ text, name, mimeType }) => createFile(name, mimeType, text),
      printFile: async () => undefined,
      shareFile: async () => undefined,
      shareText: async () => undefined,
      pickTextFile: async () => null,
      async deleteAllFiles() {
        fileContents.clear();
        cachedImages.clear();
      },
    },
    images: {
      pickImage: async () => null,
      readCachedImage: async (key) => cachedImages.get(key) ?? null,
      writeCachedImage: async (key, dataUri) => void cachedImages.set(key, dataUri),
    },
    playSuccessHaptic: () => undefined,
    restartApp: async () => undefined,
    fileContents,
    emitNetworkChange: (isConnected) =>
      networkListeners.forEach((listener) => listener(isConnected)),
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
