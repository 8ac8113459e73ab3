import escapeHtml from 'escape-html';

/** Markup in which all user text is escaped. Only the functions of this module create it. */
export type Html = string & { readonly brand: 'Html' };

export function escapeText(text: string): Html {
  return escapeHtml(text) as Html;
}

/** Wraps text that holds no unescaped user input, such as a rendered drawing or a style sheet. */
export function trustMarkup(markup: string): Html {
  return markup as Html;
}

export function joinHtml(parts: readonly Html[]): Html {
  return parts.join('') as Html;
}

/** `attributes` is written as it is, so it must hold no unescaped user input. */
export function renderElement(tagName: string, attributes: string, content = '' as Html): Html {
  return `<${tagName}${attributes && ` ${attributes}`}>${content}</${tagName}>` as Html;
}
