import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ensureExportDirectory, ensureImageDirectory } from './directories';
import type { FileService } from './services';

const A4_PAGE_PT = { width: 595, height: 842 };
/** iOS applies these margins. Android applies the documents' equal `@page` margins instead. */
const PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
/** Android otherwise scales the text by the system font size, which overflows the pages. */
const TEXT_ZOOM_PCT = 100;
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
}

export const deviceFiles: FileService = {
  async createPdf({ html, name }) {
    const printed = await printToFileAsync({
      html,
      ...A4_PAGE_PT,
      margins: PAGE_MARGINS_PT,
      textZoom: TEXT_ZOOM_PCT,
    });
    // The share sheet shows the file's own name, and expo-print names it with a UUID.
    const file = new File(ensureExportDirectory(), name);
    await new File(printed.uri).move(file, { overwrite: true });
    return { uri: file.uri, name, mimeType: 'application/pdf' };
  },

  async createTextFile({ text, name, mimeType }) {
    const file = new File(ensureExportDirectory(), name);
    file.write(text);
    return { uri: file.uri, name, mimeType };
  },

  async printFile({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickTextFile() {
    // No type filter: chat apps save a JSON attachment as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteAllFiles() {
    ensureExportDirectory().delete();
    ensureImageDirectory().delete();
  },
};
