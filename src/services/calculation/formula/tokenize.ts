import { hasThousandsGrouping } from '../../../utils';
import { FormulaError, type Span } from './FormulaError';

export interface Token extends Span {
  kind: 'number' | 'name' | 'symbol' | 'end';
  /** The canonical spelling: `.` in a number, lower case in a name, ASCII in a symbol. */
  value: string;
}

const TOKEN_PATTERN = /(\d[\d.,]*\d|\d)|([A-Za-z_]\w*)|(<=|>=|<>|!=|==|[-+*/()<>=;−–×÷≤≥≠])|\S/g;
const DECIMAL_PATTERN = /^\d+(?:[.,]\d+)?$/;
const CANONICAL_SYMBOLS: Readonly<Record<string, string>> = {
  '−': '-',
  '–': '-',
  '×': '*',
  '÷': '/',
  '≤': '<=',
  '≥': '>=',
  '≠': '<>',
  '!=': '<>',
  '==': '=',
};

function readToken(match: RegExpExecArray): Token {
  const [text, number, name, symbol] = match;
  const span = { text, position: match.index };
  if (number) {
    if (hasThousandsGrouping(text)) throw new FormulaError('ambiguousNumber', span);
    if (!DECIMAL_PATTERN.test(text)) throw new FormulaError('invalidNumber', span);
    return { ...span, kind: 'number', value: text.replace(',', '.') };
  }
  if (name) return { ...span, kind: 'name', value: text.toLowerCase() };
  if (symbol) return { ...span, kind: 'symbol', value: CANONICAL_SYMBOLS[text] ?? text };
  throw new FormulaError(text === ',' ? 'commaSeparator' : 'unexpectedCharacter', span);
}

export function tokenize(expression: string): Token[] {
  return Array.from(expression.matchAll(TOKEN_PATTERN), readToken);
}
