import type { library as vietnamese } from '../vi/library';

export const library: typeof vietnamese = {
  title: 'System library',
  importFile: 'Import from a file',
  importFileDescription: 'A system that another workshop shared',
  ready: {
    title: 'Ready to use',
    message: 'The deductions come from real production sheets.',
  },
  templates: {
    title: 'Need your own figures',
    message: 'Models and formulas are included. Measure a sample door to fill in the deductions.',
  },
  readyModelCount: '{{readyCount}} of {{modelCount}} models ready',
  added: 'Added',
  form: {
    models: 'Models',
    nameTaken: 'Your workshop has a system of this name. Choose another name to add a second copy.',
    submit: 'Add to workshop',
    imported: 'Added {{name}}',
    pricesKept_one: '{{count}} glass type or accessory keeps your workshop’s price.',
    pricesKept_other: '{{count}} glass types and accessories keep your workshop’s prices.',
  },
  prices: {
    title: 'Missing prices',
    hint: 'Leave a price empty if you don’t know it. Doors still get their cut lengths, and you can fill it in later in the Catalog.',
    sections: {
      pricePerKg: 'Price per kg',
      pricePerBar: 'Price per bar',
      glass: 'Glass',
      accessory: 'Accessories',
      weight: 'Weights',
    },
    perUnit: '₫/{{unit}}',
    units: { pricePerKg: 'kg', pricePerBar: 'bar', glass: 'm²' },
    weightUnit: 'kg/m',
    completeTitle: 'Nothing is missing',
    completeMessage: 'Every active profile, glass type and accessory has a price.',
  },
  file: {
    title: 'Choose a system file',
    message:
      'Save the .json file from Zalo or email to this phone, then choose it here. This needs a connection.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    refusedTitle: 'This file cannot be imported',
    nothingImported: 'Your catalog has not changed.',
  },
  problems: {
    tooLarge: 'The file is larger than {{maxMegabytes}} MB.',
    notJson: 'The file is not JSON, or it is damaged or cut short.',
    notSystemFile: 'This is not a system file made by Cửa Chuẩn.',
    unsupportedVersion: 'This app cannot read file version {{version}}. Update the app and retry.',
    invalidField: 'The entry {{path}} {{reason}}.',
    inRecord: '“{{recordName}}”: {{message}}',
    duplicateName: 'The name {{name}} is defined twice.',
    formula: 'The formula of {{formulaName}} has an error. {{cause}}',
    reasons: {
      missing: 'is missing',
      duplicate: 'appears twice',
      unknownReference: 'refers to an item that the file does not hold',
      outOfRange: 'is out of range',
      tooLong: 'exceeds its limit',
      invalid: 'has an invalid value',
    },
  },
  share: {
    title: 'Share system',
    message:
      'The file holds the profiles, deductions, models, glass and accessories. The other workshop opens it from its library.',
    includePrices: 'Include prices',
    includePricesDescription: 'The recipient will see what your workshop pays',
    submit: 'Share file',
    fixFirst: 'Fix this before sharing',
  },
};
