export { Fraction, getMarkupFactor, getPercentRatio, roundHalfUp, toFraction } from './exact';
export { formatAmountInWords } from './formatAmountInWords';
export * from './formatMeasures';
export { formatDecimal, formatInteger, formatMoney, formatPlainDecimal } from './formatNumber';
export { normalizeSearchText } from './normalizeSearchText';
export {
  hasThousandsGrouping,
  parseDecimal,
  parseLengthMm,
  parseMoney,
  parseWholeNumber,
} from './parseNumber';
export { removeUnprintableCharacters, truncateText } from './text';
export { yieldToEventLoop } from './yieldToEventLoop';
