const DIGIT_WORDS = ['không', 'một', 'hai', 'ba', 'bốn', 'năm', 'sáu', 'bảy', 'tám', 'chín'];
const BILLION = 1_000_000_000;
const GROUPS = [
  { divisor: 1_000_000, scaleWords: ['triệu'] },
  { divisor: 1000, scaleWords: ['nghìn'] },
  { divisor: 1, scaleWords: [] },
];

function getDigitWord(digit: number): string {
  return DIGIT_WORDS[digit] ?? '';
}

function getUnitWord(unitDigit: number, tensDigit: number): string {
  if (unitDigit === 1 && tensDigit >= 2) return 'mốt';
  if (unitDigit === 5 && tensDigit >= 1) return 'lăm';
  return getDigitWord(unitDigit);
}

/** Spells 1 to 999. Only a number's leading group drops "không trăm". */
function spellGroup(value: number, isLeading: boolean): string[] {
  const hundredsDigit = Math.floor(value / 100);
  const tensDigit = Math.floor(value / 10) % 10;
  const unitDigit = value % 10;
  const words = hundredsDigit > 0 || !isLeading ? [getDigitWord(hundredsDigit), 'trăm'] : [];
  if (tensDigit >= 2) words.push(getDigitWord(tensDigit), 'mươi');
  else if (tensDigit === 1) words.push('mười');
  else if (unitDigit > 0 && words.length > 0) words.push('linh');
  if (unitDigit > 0) words.push(getUnitWord(unitDigit, tensDigit));
  return words;
}

function spellPositiveInteger(value: number): string[] {
  const remainder = value % BILLION;
  const billionCount = (value - remainder) / BILLION;
  const words = billionCount > 0 ? [...spellPositiveInteger(billionCount), 'tỷ'] : [];
  for (const { divisor, scaleWords } of GROUPS) {
    const group = Math.floor(remainder / divisor) % 1000;
    if (group > 0) words.push(...spellGroup(group, words.length === 0), ...scaleWords);
  }
  return words;
}

/** Spells whole VND in Vietnamese, as a quote prints it: "Một triệu hai trăm nghìn đồng". */
export function formatAmountInWords(amount: number): string {
  if (!Number.isSafeInteger(amount)) {
    throw new RangeError(`amount must be a safe integer, got ${amount}`);
  }
  const words = amount === 0 ? [getDigitWord(0)] : spellPositiveInteger(Math.abs(amount));
  const text = [...(amount < 0 ? ['âm'] : []), ...words, 'đồng'].join(' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
