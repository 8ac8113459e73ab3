import { mapWithYields } from '../../../utils';
import type { Language } from '../../api/records';
import { type Box, createSpacer } from './boxes';
import { escapeText, type Html, joinHtml, renderElement } from './html';
import { paginate } from './paginate';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX, STYLE_SHEET } from './styles';
import type { Table } from './table';

const LONGEST_PAGE_LABEL = '9999/9999';

type Items = readonly (Box | Table)[];

/** A part of a document that starts on a new page. */
export interface Section {
  /** No header may be taller than that of the section's first page. */
  createHeader: (page: { label: string; isFirst: boolean }) => Box;
  /** Starts each of the section's pages after the first. */
  continuation?: Box;
  /** `pageHeightPx` is the height of a page below the header. */
  createItems: (pageHeightPx: number) => Items | Promise<Items>;
}

async function paginateSection(section: Section): Promise<Html[][]> {
  const header = section.createHeader({ label: LONGEST_PAGE_LABEL, isFirst: true });
  const pageHeightPx = PAGE_HEIGHT_PX - header(PAGE_WIDTH_PX).heightPx;
  const items = (await section.createItems(pageHeightPx)).map((item) =>
    typeof item === 'function' ? item(PAGE_WIDTH_PX) : item,
  );
  const continuation = (section.continuation ?? createSpacer(0))(PAGE_WIDTH_PX);
  return paginate(items, { pageHeightPx, continuation });
}

/** Returns a whole HTML document, with one `<section>` element for each printed page. */
export async function renderPages(input: {
  title: string;
  language: Language;
  sections: readonly Section[];
}): Promise<string> {
  const pagesBySection = await mapWithYields(input.sections, async (section) =>
    (await paginateSection(section)).map((body, index) => ({
      section,
      body,
      isFirst: index === 0,
    })),
  );
  const pages = pagesBySection.flat();
  const pageElements = await mapWithYields(pages, ({ section, body, isFirst }, pageIndex) => {
    const header = section.createHeader({ label: `${pageIndex + 1}/${pages.length}`, isFirst })(
      PAGE_WIDTH_PX,
    );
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
