import { en } from './en';
import { createI18n, getDefaultLanguage } from './i18n';
import { vi } from './vi';

function listEntries(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    listEntries(catalog)
      // English may spell out a count of one.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

it('has the same keys in Vietnamese and English', () => {
  const listKeys = (catalog) =>
    listEntries(catalog)
      .map(([key]) => key)
      .sort();
  expect(listKeys(en)).toEqual(listKeys(vi));
});

it('has the same placeholders in Vietnamese and English', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(vi));
});

it('keeps every Vietnamese text in NFC', () => {
  expect(listEntries(vi).filter(([, text]) => text !== text.normalize('NFC'))).toEqual([]);
});

it.each([
  ['en', 'en'],
  ['vi', 'vi'],
  ['fr', 'vi'],
  [null, 'vi'],
])('starts a phone set to %s in %s', (deviceLanguageCode, expected) => {
  expect(getDefaultLanguage(deviceLanguageCode)).toBe(expected);
});

it.each(['<D1> & "trái"', '$t(common.save)', '{{name}}', '$& $1'])(
  'inserts the name %s as typed',
  (name) => {
    expect(createI18n('en').t('common.copyName', { name })).toBe(`${name} (copy)`);
  },
);
