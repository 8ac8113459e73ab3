export { clamp } from './clamp';
export { groupBy, splitIntoPairs } from './collections';
export { Fraction, getMarkupFactor, getPercentRatio, roundHalfUp, toFraction } from './exact';
export { formatAmountInWords } from './formatAmountInWords';
export * from './formatMeasures';
export { formatDecimal, formatInteger, formatMoney, formatPlainDecimal } from './formatNumber';
export { matchesQuery } from './matchesQuery';
export { mapWithYields } from './mapWithYields';
export { normalizeSearchText } from './normalizeSearchText';
export {
  hasThousandsGrouping,
  parseDecimal,
  parseLengthMm,
  parseMoney,
  parseWholeNumber,
} from './parseNumber';
export { compareText, removeUnprintableCharacters, truncateText } from './text';
export { throwIfAborted } from './throwIfAborted';
export { yieldToEventLoop } from './yieldToEventLoop';
