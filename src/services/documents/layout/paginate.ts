import type { Block } from './boxes';
import type { Html } from './html';
import type { Table } from './table';

/**
 * Splits `items` into pages of at most `pageHeightPx`, without splitting a block or a row. Pages
 * after the first start with `continuation`.
 *
 * The print engine cannot be left to do this: WebKit on iOS repeats neither table headers nor
 * page headers.
 */
export function paginate(
  items: readonly (Block | Table)[],
  { pageHeightPx, continuation }: { pageHeightPx: number; continuation: Block },
): Html[][] {
  let page: Html[] = [];
  const pages = [page];
  let freeHeightPx = pageHeightPx;
  let isPageEmpty = true;

  function reserveHeight(heightPx: number): void {
    if (heightPx > freeHeightPx && !isPageEmpty) {
      page = [continuation.html];
      pages.push(page);
      freeHeightPx = pageHeightPx - continuation.heightPx;
    }
    freeHeightPx -= heightPx;
    isPageEmpty = false;
  }

  function placeTable(table: Table): void {
    let pageRows: Block[] = [];
    for (const row of table.rows) {
      if (pageRows.length > 0 && row.heightPx > freeHeightPx) {
        page.push(table.renderRows(pageRows));
        pageRows = [];
      }
      reserveHeight(row.heightPx + (pageRows.length === 0 ? table.headHeightPx : 0));
      pageRows.push(row);
    }
    if (pageRows.length > 0) page.push(table.renderRows(pageRows));
  }

  for (const item of items) {
    if ('rows' in item) {
      placeTable(item);
    } else {
      reserveHeight(item.heightPx);
      page.push(item.html);
    }
  }
  return pages;
}
