import { catchFormulaError, evaluateLengthMm } from '.';

function getError(expression, variables = { W: 1200, H: 2000, P: 1 }) {
  return catchFormulaError(() => evaluateLengthMm(expression, variables));
}

describe('values', () => {
  it('rounds a half millimetre up', () => {
    expect(evaluateLengthMm('(W-60)/2+15', { W: 1203 })).toBe(587);
  });

  it.each(['W*0.35', 'w×0,35'])('calculates %s exactly', (expression) => {
    expect(evaluateLengthMm(expression, { W: 330 })).toBe(116);
  });

  it('rounds once, at the end', () => {
    expect(evaluateLengthMm('W/3*3', { W: 1000 })).toBe(1000);
  });

  it('takes a decimal variable exactly', () => {
    expect(evaluateLengthMm('W*ratio', { W: 330, ratio: 0.35 })).toBe(116);
  });

  it.each([
    ['2+3*4', 14],
    ['100-10-1', 89],
    ['100÷10÷2', 5],
    ['W − 60', 1140],
    ['-W+-(-2000)', 800],
    ['W*0.125', 150],
    ['1234.567', 1235],
    ['min(W; 900; 950)', 900],
    ['MAX(W;900)', 1200],
    ['floor(7/2)', 3],
    ['floor(-7/2)', -4],
    ['ceil(7/2)', 4],
    ['round(5/2)*10', 30],
    ['if(W>=1200; 1; 2)', 1],
    ['if(W<>1200; 1; 2)', 2],
    ['(W>1000)+(W<=1000)+(W=1200)+(W<0)', 2],
  ])('evaluates %s to %d', (expression, expected) => {
    expect(evaluateLengthMm(expression, { W: 1200 })).toBe(expected);
  });

  it('evaluates only the chosen branch of if', () => {
    expect(evaluateLengthMm('if(P>1; W/(P-1); W)', { W: 900, P: 1 })).toBe(900);
  });
});

describe('errors', () => {
  it.each([
    ['H-45)+10', 'trailingInput', ')', 4],
    ['W/(P-1)', 'divisionByZero', '/', 1],
    ['W-X', 'unknownName', 'X', 2],
    ['W-1.200', 'ambiguousNumber', '1.200', 2],
    ['W-1,200', 'ambiguousNumber', '1,200', 2],
    ['W-1 200', 'trailingInput', '200', 4],
    ['W-1.2.3', 'invalidNumber', '1.2.3', 2],
    ['2W', 'trailingInput', 'W', 1],
    ['  ', 'empty', '', 0],
    ['W-', 'unexpectedEnd', '', 2],
    ['W*/2', 'unexpectedToken', '/', 2],
    ['2*(W-60', 'unclosedParenthesis', '(', 2],
    ['W^2', 'unexpectedCharacter', '^', 1],
    ['max(W,100)', 'commaSeparator', ',', 5],
    ['max(1,2)', 'argumentCount', 'max', 0],
    ['if(W;1)', 'argumentCount', 'if', 0],
    ['round(W;2)', 'argumentCount', 'round', 0],
    ['sqrt(W)', 'unknownFunction', 'sqrt', 0],
    ['1<W<9', 'trailingInput', '<', 3],
    ['if(1; W; X)', 'unknownName', 'X', 9],
    ['constructor', 'unknownName', 'constructor', 0],
    ['W*W*W*W*W', 'tooLarge', 'W*W*W*W*W', 0],
  ])('rejects "%s" with %s', (expression, code, text, position) => {
    expect(getError(expression)).toMatchObject({ code, text, position });
  });

  it('rejects a name defined twice in different case', () => {
    expect(getError('W', { W: 1, w: 2 })).toMatchObject({ code: 'duplicateName' });
  });
});

describe('limits', () => {
  const nestParentheses = (depth) => `${'('.repeat(depth)}7${')'.repeat(depth)}`;

  it('accepts 500 characters', () => {
    expect(evaluateLengthMm(`${'1+'.repeat(249)}10`, {})).toBe(259);
  });

  it('rejects 501 characters', () => {
    expect(getError(`${'1+'.repeat(250)}1`)).toMatchObject({ code: 'tooLong' });
  });

  it('accepts 32 nesting levels', () => {
    expect(evaluateLengthMm(nestParentheses(32), {})).toBe(7);
  });

  it('rejects 33 nesting levels', () => {
    expect(getError(nestParentheses(33))).toMatchObject({ code: 'tooDeep' });
  });
});
