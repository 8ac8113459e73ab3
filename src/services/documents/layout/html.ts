import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only `markup` and `trustMarkup` create it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number;

function renderValue(value: HtmlValue): string {
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map((item) => item.markup).join('');
}

/** A template tag that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let result = literals[0] ?? '';
  let index = 1;
  for (const value of values) result += renderValue(value) + literals[index++];
  return { markup: result };
}

/** Wraps text that holds no unescaped user input, such as a rendered drawing or a style sheet. */
export function trustMarkup(text: string): Html {
  return { markup: text };
}
