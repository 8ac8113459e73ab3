import type { exporting as vietnamese } from '../vi/exporting';

export const exporting: typeof vietnamese = {
  title: 'Export',
  document: 'Document',
  kinds: {
    full: {
      reader: 'For the owner',
      contents: 'Drawings, cutting table and quote',
      omits: 'No cost or margin',
    },
    quote: {
      reader: 'For the client',
      contents: 'Drawings, sizes, prices and terms',
      omits: 'No cost, margin or cut sizes',
    },
    production: {
      reader: 'For the cutter',
      contents: 'Drawings, cutting table and glass list',
      omits: 'No money',
    },
    orders: {
      reader: 'For suppliers',
      contents: 'Bars, glass and accessories',
      omits: 'No money or client details',
    },
  },
  language: 'Document language',
  create: 'Create PDF',
  steps: { layout: 'Laying out the pages…', pdf: 'Creating the PDF…' },
  ready: 'The PDF is ready',
  revisionSaved: 'This quote is saved, so you can open and send it again later.',
  logoMissing:
    'The file has no logo, because this phone has not downloaded it. Connect and create the file again to include it.',
  print: 'Print',
  printFailed: 'Could not print. You can still share the file.',
  shareFailed: 'Could not share. Try again.',
  shareAgain: 'Share again or print',
  messages: 'Send as a Zalo message',
  staleLengths: {
    title: 'Cut sizes cannot be exported yet',
    message:
      'The formulas changed, so the sizes of {{labels}} no longer match. Recalculate, or choose to keep the old lengths.',
  },
  stalePrices: {
    title: 'Recalculate before exporting?',
    message_one: 'The catalog changed after {{count}} door was priced.',
    message_other: 'The catalog changed after {{count}} doors were priced.',
    recalculate: 'Recalculate first',
    keep: 'Export the old prices',
  },
};
