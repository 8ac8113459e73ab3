import { Fraction } from '../../../utils';
import { MAX_FORMULA_DEPTH, MAX_FORMULA_LENGTH } from '../../limits';
import { catchFormulaError, FormulaError } from './FormulaError';
import {
  COMPARISON_OPERATORS,
  FUNCTION_NAMES,
  PRODUCT_OPERATORS,
  SUM_OPERATORS,
  type Formula,
  type FormulaNode,
  type NameNode,
  type Operator,
} from './syntax';
import { tokenize, type Token } from './tokenize';

const MAX_CACHED_FORMULAS = 5000;
const formulaCache = new Map<string, Formula>();

/**
 * A recursive-descent parser for:
 *
 *     comparison = sum [("<" | "<=" | ">" | ">=" | "=" | "<>") sum]
 *     sum        = product {("+" | "-") product}
 *     product    = signed {("*" | "/") signed}
 *     signed     = ("+" | "-") signed | primary
 *     primary    = number | name | name "(" comparison {";" comparison} ")" | "(" comparison ")"
 */
class Parser {
  private readonly tokens: Token[];
  private readonly endToken: Token;
  private readonly names: NameNode[] = [];
  private index = 0;
  private depth = 0;

  constructor(expression: string) {
    this.tokens = tokenize(expression);
    this.endToken = { kind: 'end', value: '', text: '', position: expression.length };
  }

  parse(): Formula {
    if (this.tokens.length === 0) throw new FormulaError('empty', { text: '', position: 0 });
    const root = this.parseComparison();
    if (this.token.kind !== 'end') throw new FormulaError('trailingInput', this.token);
    return { root, names: this.names };
  }

  private get token(): Token {
    return this.tokens[this.index] ?? this.endToken;
  }

  private acceptSymbol<T extends string>(symbols: readonly T[]): T | undefined {
    const symbol = symbols.find((candidate) => candidate === this.token.value);
    if (symbol !== undefined) this.index += 1;
    return symbol;
  }

  private parseNested<T>(token: Token, parseContent: () => T): T {
    this.depth += 1;
    if (this.depth > MAX_FORMULA_DEPTH) throw new FormulaError('tooDeep', token);
    const content = parseContent();
    this.depth -= 1;
    return content;
  }

  private parseParenthesized<T>(openingToken: Token, parseContent: () => T): T {
    const content = this.parseNested(openingToken, parseContent);
    if (this.acceptSymbol([')'])) return content;
    if (this.token.kind === 'end') throw new FormulaError('unclosedParenthesis', openingToken);
    throw new FormulaError('unexpectedToken', this.token);
  }

  private parseChain(operators: readonly Operator[], parseOperand: () => FormulaNode): FormulaNode {
    let left = parseOperand();
    for (;;) {
      const span = this.token;
      const operator = this.acceptSymbol(operators);
      if (!operator) return left;
      left = { kind: 'binary', operator, span, left, right: parseOperand() };
    }
  }

  /** Comparisons do not chain: `1 < W < 9` would compare 0 or 1 with 9. */
  private parseComparison(): FormulaNode {
    const left = this.parseSum();
    const span = this.token;
    const operator = this.acceptSymbol(COMPARISON_OPERATORS);
    return operator ? { kind: 'binary', operator, span, left, right: this.parseSum() } : left;
  }

  private parseSum(): FormulaNode {
    return this.parseChain(SUM_OPERATORS, () => this.parseProduct());
  }

  private parseProduct(): FormulaNode {
    return this.parseChain(PRODUCT_OPERATORS, () => this.parseSigned());
  }

  private parseSigned(): FormulaNode {
    const token = this.token;
    const sign = this.acceptSymbol(SUM_OPERATORS);
    if (!sign) return this.parsePrimary();
    const operand = this.parseNested(token, () => this.parseSigned());
    return sign === '-' ? { kind: 'negate', operand } : operand;
  }

  private parsePrimary(): FormulaNode {
    const token = this.token;
    if (this.acceptSymbol(['('])) {
      return this.parseParenthesized(token, () => this.parseComparison());
    }
    if (token.kind === 'end') throw new FormulaError('unexpectedEnd', token);
    if (token.kind === 'symbol') throw new FormulaError('unexpectedToken', token);
    this.index += 1;
    if (token.kind === 'number') return { kind: 'number', value: new Fraction(token.value) };
    if (this.acceptSymbol(['('])) return this.parseCall(token);
    const { text, position, value } = token;
    const name: NameNode = { kind: 'name', text, position, key: value };
    this.names.push(name);
    return name;
  }

  private parseArguments(): [FormulaNode, ...FormulaNode[]] {
    const operands: [FormulaNode, ...FormulaNode[]] = [this.parseComparison()];
    while (this.acceptSymbol([';'])) operands.push(this.parseComparison());
    return operands;
  }

  private parseCall(nameToken: Token): FormulaNode {
    const kind = FUNCTION_NAMES.find((name) => name === nameToken.value);
    if (!kind) throw new FormulaError('unknownFunction', nameToken);
    const operands = this.parseParenthesized(nameToken, () => this.parseArguments());
    const [first, second, third] = operands;
    if (kind === 'if') {
      if (second && third && operands.length === 3) {
        return { kind, condition: first, whenTrue: second, whenFalse: third };
      }
    } else if (kind === 'min' || kind === 'max') {
      // Requiring two operands also rejects `max(1,2)`, which holds the one number 1.2.
      if (second) return { kind, operands };
    } else if (!second) {
      return { kind, operand: first };
    }
    throw new FormulaError('argumentCount', nameToken);
  }
}

/** Throws a `FormulaError` on invalid syntax. Results are cached and must not be modified. */
export function parseFormula(expression: string): Formula {
  const cachedFormula = formulaCache.get(expression);
  if (cachedFormula) return cachedFormula;
  if (expression.length > MAX_FORMULA_LENGTH) {
    throw new FormulaError('tooLong', { text: '', position: MAX_FORMULA_LENGTH });
  }
  const formula = new Parser(expression).parse();
  if (formulaCache.size >= MAX_CACHED_FORMULAS) formulaCache.clear();
  formulaCache.set(expression, formula);
  return formula;
}

/** Returns the lower-case names in `expression`, or none when its syntax is invalid. */
export function listNameKeys(expression: string): string[] {
  const formula = catchFormulaError(() => parseFormula(expression));
  return formula instanceof FormulaError ? [] : formula.names.map(({ key }) => key);
}
