export type FormulaErrorCode =
  | 'empty'
  | 'tooLong'
  | 'tooDeep'
  | 'unexpectedCharacter'
  | 'commaSeparator'
  | 'ambiguousNumber'
  | 'invalidNumber'
  | 'unexpectedEnd'
  | 'unexpectedToken'
  | 'trailingInput'
  | 'unclosedParenthesis'
  | 'unknownFunction'
  | 'argumentCount'
  | 'unknownName'
  | 'duplicateName'
  | 'missingConstant'
  | 'cycle'
  | 'divisionByZero'
  | 'tooLarge';

/** A piece of a formula's text. */
export interface Span {
  text: string;
  /** The zero-based index of the first character. */
  position: number;
}

/** Why a formula has no value. `text` and `position` locate the cause. */
export class FormulaError extends Error {
  readonly code: FormulaErrorCode;
  readonly text: string;
  readonly position: number;
  /** The variable or parameter whose formula holds the cause; null for the evaluated formula. */
  readonly sourceName: string | null;

  constructor(code: FormulaErrorCode, span: Span, sourceName: string | null = null) {
    const source = sourceName === null ? 'Formula' : `Formula of ${sourceName}`;
    super(`${source} failed with ${code} at index ${span.position}: "${span.text}"`);
    this.name = 'FormulaError';
    this.code = code;
    this.text = span.text;
    this.position = span.position;
    this.sourceName = sourceName;
  }
}

/** Returns the `FormulaError` that `action` throws, or its result. Other errors propagate. */
export function catchFormulaError<T>(action: () => T): T | FormulaError {
  try {
    return action();
  } catch (error) {
    if (error instanceof FormulaError) return error;
    throw error;
  }
}
