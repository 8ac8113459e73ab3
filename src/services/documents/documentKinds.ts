export const DOCUMENT_KINDS = ['full', 'quote', 'production', 'orders'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export function hasQuote(kind: DocumentKind): boolean {
  return kind === 'quote' || kind === 'full';
}

/** Orders count, because they give pane sizes. */
export function hasCutSizes(kind: DocumentKind): boolean {
  return kind !== 'quote';
}
