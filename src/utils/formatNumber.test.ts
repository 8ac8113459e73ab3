import { formatDecimal, formatMoney } from './formatNumber';

describe('formatMoney', () => {
  it('groups thousands with points in Vietnamese', () => {
    expect(formatMoney(12_947_040_000, 'vi')).toBe('12.947.040.000\u00a0₫');
  });

  it('groups thousands with commas in English', () => {
    expect(formatMoney(12_960_000, 'en')).toBe('12,960,000\u00a0₫');
  });

  it('writes a minus sign before a negative amount', () => {
    expect(formatMoney(-52_000, 'vi')).toBe('−52.000\u00a0₫');
  });
});

describe('formatDecimal', () => {
  it('rounds a decimal tie up where floats round it down', () => {
    expect(formatDecimal(1.005, 'vi', 2)).toBe('1,01');
  });

  it('pads with zeros', () => {
    expect(formatDecimal(0.05, 'en', 3)).toBe('0.050');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatDecimal(-1e-9, 'en', 2)).toBe('0.00');
  });
});
