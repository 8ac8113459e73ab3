import { Fraction } from 'fraction.js';

export { Fraction };

/** `String` writes smaller magnitudes with an exponent, which `Fraction` cannot parse. */
const MIN_PLAIN_DECIMAL = 1e-6;

/** Returns the decimal that `value` prints as: 0.35 is exactly 7/20. */
export function toFraction(value: number): Fraction {
  if (Number.isInteger(value)) return new Fraction(value);
  return new Fraction(Math.abs(value) < MIN_PLAIN_DECIMAL ? value.toFixed(20) : String(value));
}

/** Rounds to `fractionDigits` decimals. A tie goes toward positive infinity. */
export function roundHalfUp(value: Fraction, fractionDigits = 0): number {
  return value.round(fractionDigits).valueOf();
}

/** Returns `pct / 100`. */
export function getPercentRatio(pct: number): Fraction {
  return toFraction(pct).div(100);
}

/** Returns `1 + pct / 100`. */
export function getMarkupFactor(pct: number): Fraction {
  return getPercentRatio(pct).add(1);
}
