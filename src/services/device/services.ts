/** Everything that the app takes from the device. The entry point hands in an implementation. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** Calls `listener` on each change of connectivity. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  createId: () => string;
  getTimeMs: () => number;
  /** The device's first language, such as `vi`. */
  getLanguageCode: () => string | null;
  files: FileService;
  images: ImageService;
  playSuccessHaptic: () => void;
  restartApp: () => Promise<void>;
}

export type Unsubscribe = () => void;

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  getAllKeys: () => Promise<readonly string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Keys match `/^[\w.-]+$/` and values stay under 2 KB. */
export type SecureStorage = Omit<KeyValueStorage, 'getAllKeys'>;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileService {
  /** Renders `html` on A4 pages. */
  createPdf: (input: { html: string; name: string }) => Promise<LocalFile>;
  createTextFile: (input: { text: string; name: string; mimeType: string }) => Promise<LocalFile>;
  /** Resolves when the user cancels, and rejects when printing fails. */
  printFile: (file: LocalFile) => Promise<void>;
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickTextFile: () => Promise<PickedTextFile | null>;
  /** Deletes every file that the app created, cached images included. */
  deleteAllFiles: () => Promise<void>;
}

export interface PickedTextFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface ImageService {
  /** Resolves with the base64 bytes of a gallery image, or null when the user cancels. */
  pickImage: () => Promise<string | null>;
  /** Resolves with the data URI stored under `key`, or null. */
  readCachedImage: (key: string) => Promise<string | null>;
  writeCachedImage: (key: string, dataUri: string) => Promise<void>;
}
