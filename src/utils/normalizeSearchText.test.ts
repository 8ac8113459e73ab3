import { normalizeSearchText } from './normalizeSearchText';

it.each(['NFC', 'NFD'])('removes case and diacritics from %s text', (form) => {
  expect(normalizeSearchText('Cửa đi anh Đức'.normalize(form))).toBe('cua di anh duc');
});

it('collapses and trims spaces', () => {
  expect(normalizeSearchText('  Nhà   phố ')).toBe('nha pho');
});
