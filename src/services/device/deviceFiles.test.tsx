import { printAsync, printToFileAsync } from 'expo-print';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-print');

const file = { uri: 'file:///quote.pdf', name: 'quote.pdf', mimeType: 'application/pdf' };

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

it('does not treat a closed print dialog as an error', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));
  await expect(deviceFiles.printFile(file)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(deviceFiles.printFile(file)).rejects.toMatchObject({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});

it('renders A4 pages at a fixed text size into a file with the given name', async () => {
  const printed = await deviceFiles.createTextFile({
    text: '%PDF',
    name: 'uuid.pdf',
    mimeType: '',
  });
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  const pdf = await deviceFiles.createPdf({ html: '<p>Báo giá</p>', name: 'bao-gia.pdf' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
  expect(pdf.uri).toMatch(/\/exports\/bao-gia\.pdf$/);
});
