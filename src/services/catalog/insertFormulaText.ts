export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces the selection with `text`, or appends `text` when there is no selection. */
export function insertFormulaText(
  expression: string,
  selection: TextSelection | null,
  text: string,
): { expression: string; cursorIndex: number } {
  const { start, end } = selection ?? { start: expression.length, end: expression.length };
  const prefix = expression.slice(0, start) + text;
  return { expression: prefix + expression.slice(end), cursorIndex: prefix.length };
}
