import { PRINT_PALETTE } from '../../drawing';

/**
 * A4 less its 36 pt margins is 697 × 1026 CSS pixels. WebKit scales a body of this fixed width
 * down to the printable width, so iOS and Android lay a page out alike.
 */
export const PAGE_WIDTH_PX = 697;
/** Slightly less than the printable height, to absorb rounding. */
export const PAGE_HEIGHT_PX = 1016;

export const CELL_PADDING_X_PX = 5;
export const CELL_PADDING_Y_PX = 3;
export const ROW_BORDER_PX = 1;
export const CHECK_BOX_SIZE_PX = 13;

const TEXT_COLOR = PRINT_PALETTE.text;
const ACCENT_COLOR = PRINT_PALETTE.dimension;
const MUTED_COLOR = '#4A5B62';
const BORDER_COLOR = '#CFD8DB';
const DANGER_COLOR = '#B42318';

export const TEXT_STYLES = {
  display: { sizePx: 32, lineHeightPx: 40, weight: 700, color: TEXT_COLOR },
  // A shorter line lets stacked diacritics spill onto the previous page.
  title: { sizePx: 21, lineHeightPx: 34, weight: 700, color: ACCENT_COLOR },
  total: { sizePx: 17, lineHeightPx: 24, weight: 700, color: TEXT_COLOR },
  heading: { sizePx: 15, lineHeightPx: 21, weight: 700, color: TEXT_COLOR },
  lead: { sizePx: 15, lineHeightPx: 21, weight: 400, color: TEXT_COLOR },
  length: { sizePx: 15, lineHeightPx: 18, weight: 700, color: TEXT_COLOR },
  body: { sizePx: 12.5, lineHeightPx: 18, weight: 400, color: TEXT_COLOR },
  strong: { sizePx: 12.5, lineHeightPx: 18, weight: 700, color: TEXT_COLOR },
  danger: { sizePx: 12.5, lineHeightPx: 18, weight: 700, color: DANGER_COLOR },
  muted: { sizePx: 12, lineHeightPx: 17, weight: 400, color: MUTED_COLOR },
  label: { sizePx: 11, lineHeightPx: 16, weight: 700, color: MUTED_COLOR },
} as const;

export type TextStyle = keyof typeof TEXT_STYLES;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { sizePx, lineHeightPx, weight, color }]) =>
    `.${name} { font-size: ${sizePx}px; line-height: ${lineHeightPx}px; font-weight: ${weight}; color: ${color}; }`,
);

export const STYLE_SHEET = `
@page { size: A4; margin: 36pt; }
* { box-sizing: border-box; }
body {
  width: ${PAGE_WIDTH_PX}px; margin: 0;
  font-family: -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}
section + section { break-before: page; }
svg, img { display: block; }
img { object-fit: contain; }
table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0; }
tr, .columns { break-inside: avoid; }
td {
  padding: ${CELL_PADDING_Y_PX}px ${CELL_PADDING_X_PX}px;
  border-bottom: ${ROW_BORDER_PX}px solid ${BORDER_COLOR};
}
thead td { border-bottom-color: ${TEXT_COLOR}; vertical-align: bottom; }
.columns { display: flex; }
.columns > * { flex: none; }
.figure { white-space: nowrap; }
.left { text-align: left; }
.center { text-align: center; }
.right { text-align: right; }
.right > .checkBox { margin-left: auto; }
.checkBox { width: ${CHECK_BOX_SIZE_PX}px; height: ${CHECK_BOX_SIZE_PX}px; border: 1px solid ${TEXT_COLOR}; }
.center > .checkBox { margin: auto; }
.checked { background: ${TEXT_COLOR}; }
.accentRule { border-top: 3px solid ${ACCENT_COLOR}; }
.strongRule { border-top: 1px solid ${TEXT_COLOR}; }
.faintRule { border-top: 1px solid ${BORDER_COLOR}; }
${TEXT_RULES.join('\n')}
`;
