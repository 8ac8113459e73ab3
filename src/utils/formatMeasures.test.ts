import { formatMetres, formatSquareMetres, joinDetails } from './formatMeasures';

test('joins only the details that are present', () => {
  expect(joinDetails(['C3328', '', null, false, 'White'])).toBe('C3328 · White');
});

test('rounds metres half up', () => {
  expect(formatMetres(1005, 'vi')).toBe('1,01 m');
});

test('rounds square metres half up', () => {
  expect(formatSquareMetres(1_005_000, 'en')).toBe('1.01 m²');
});
