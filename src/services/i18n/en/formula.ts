import type { formula as vietnamese } from '../vi/formula';

export const formula: typeof vietnamese = {
  atPosition: '{{message}} (character {{position}})',
  inSource: 'In {{name}}: {{message}}',
  errors: {
    empty: 'Enter a formula',
    tooLong: 'A formula can have at most {{maxLength}} characters',
    tooDeep: 'A formula can nest at most {{maxDepth}} levels',
    unexpectedCharacter: '“{{text}}” cannot be used in a formula',
    commaSeparator: 'Separate values with ; and not with a comma',
    ambiguousNumber: '“{{text}}” is ambiguous. Write it without a thousands separator',
    invalidNumber: '“{{text}}” is not a number',
    unexpectedEnd: 'A value is missing at the end',
    unexpectedToken: '“{{text}}” is out of place',
    trailingInput: '“{{text}}” is extra, or an operator is missing',
    unclosedParenthesis: 'A closing parenthesis is missing',
    unknownFunction: 'There is no function “{{text}}”',
    argumentCount: '“{{text}}” has the wrong number of values. Separate them with ;',
    unknownName: 'Unknown name “{{text}}”',
    duplicateName: 'The name “{{text}}” is defined twice',
    missingConstant: 'The deduction “{{text}}” has no value yet',
    cycle: '“{{text}}” depends on itself',
    divisionByZero: 'Division by zero',
    tooLarge: 'The result is too large',
  },
};
