import type { Language } from '../../api/records';
import { type Box, createSpacer } from './boxes';
import { escapeText, type Html, joinHtml, renderElement } from './html';
import { paginate } from './paginate';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX, STYLE_SHEET } from './styles';
import type { Table } from './table';

/** A part of a document that starts on a new page. */
export interface Section {
  /** Its height must not depend on `pageLabel`. */
  createHeader: (pageLabel: string) => Box;
  /** Starts each of the section's pages after the first. */
  continuation?: Box;
  /** `pageHeightPx` is the height of a page below the header. */
  createItems: (pageHeightPx: number) => readonly (Box | Table)[];
}

function paginateSection(section: Section): Html[][] {
  const pageHeightPx = PAGE_HEIGHT_PX - section.createHeader('')(PAGE_WIDTH_PX).heightPx;
  const items = section
    .createItems(pageHeightPx)
    .map((item) => (typeof item === 'function' ? item(PAGE_WIDTH_PX) : item));
  const continuation = (section.continuation ?? createSpacer(0))(PAGE_WIDTH_PX);
  return paginate(items, { pageHeightPx, continuation });
}

/** Returns a whole HTML document, with one `<section>` element for each printed page. */
export function renderPages(input: {
  title: string;
  language: Language;
  sections: readonly Section[];
}): string {
  const pages = input.sections.flatMap((section) =>
    paginateSection(section).map((body) => ({ section, body })),
  );
  const pageElements = pages.map(({ section, body }, pageIndex) => {
    const header = section.createHeader(`${pageIndex + 1}/${pages.length}`)(PAGE_WIDTH_PX);
    return renderElement('section', '', joinHtml([header.html, ...body]));
  });
  return `<!DOCTYPE html>
<html lang="${input.language}">
<head>
<meta charset="utf-8">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${escapeText(input.title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${joinHtml(pageElements)}</body>
</html>`;
}
