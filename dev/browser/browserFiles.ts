import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type {
  FileService,
  ImageService,
  KeyValueStorage,
  LocalFile,
} from '../../src/services/device/services';

function createBlobFile(text: string, name: string, mimeType: string): LocalFile {
  return { uri: URL.createObjectURL(new Blob([text], { type: mimeType })), name, mimeType };
}

function downloadFile({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** A browser cannot write a PDF, so documents stay HTML, and sharing downloads the file. */
export function createBrowserFiles(imageStorage: KeyValueStorage): FileService {
  return {
    createPdf: async ({ html, name }) => createBlobFile(html, `${name}.html`, 'text/html'),
    createTextFile: async ({ text, name, mimeType }) => createBlobFile(text, name, mimeType),
    async printFile({ uri }) {
      const printWindow = window.open(uri);
      if (!printWindow) throw new Error('window.open was blocked for the print preview.');
      printWindow.addEventListener('load', () => printWindow.print());
    },
    shareFile: async (file) => downloadFile(file),
    shareText: async (text) => downloadFile(createBlobFile(text, 'message.txt', 'text/plain')),
    async pickTextFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
    async deleteAllFiles() {
      await Promise.all((await imageStorage.getAllKeys()).map(imageStorage.removeItem));
    },
  };
}

export function createBrowserImages(imageStorage: KeyValueStorage): ImageService {
  return {
    pickImage: async () =>
      (await launchImageLibraryAsync({ base64: true })).assets?.[0]?.base64 ?? null,
    readCachedImage: imageStorage.getItem,
    writeCachedImage: imageStorage.setItem,
  };
}
