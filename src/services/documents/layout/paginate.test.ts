import * as fc from 'fast-check';

import { paginate } from './paginate';

function createBlock(name, heightPx) {
  return { html: { names: [name], heightPx }, heightPx };
}

function createTable(rowHeightsPx, headHeightPx = 10) {
  return {
    headHeightPx,
    rows: rowHeightsPx.map((heightPx, rowIndex) => createBlock(`row${rowIndex}`, heightPx)),
    renderRows: (rows) => ({
      names: ['head', ...rows.flatMap((row) => row.html.names)],
      heightPx: rows.reduce((sum, row) => sum + row.heightPx, headHeightPx),
    }),
  };
}

const OPTIONS = { pageHeightPx: 100, continuation: createBlock('continued', 5) };

function listNames(items) {
  return paginate(items, OPTIONS).map((page) => page.flatMap((html) => html.names));
}

test('repeats the head of a table on its next page', () => {
  expect(listNames([createTable([40, 40, 40])])).toEqual([
    ['head', 'row0', 'row1'],
    ['continued', 'head', 'row2'],
  ]);
});

test('keeps the head of a table with its first row', () => {
  expect(listNames([createBlock('text', 60), createTable([35])])).toEqual([
    ['text'],
    ['continued', 'head', 'row0'],
  ]);
});

test('prints nothing for a table without rows', () => {
  expect(listNames([createBlock('text', 100), createTable([])])).toEqual([['text']]);
});

test('leaves no empty page before a block that is taller than a page', () => {
  expect(listNames([createBlock('text', 150)])).toEqual([['text']]);
});

test('places every row once, in order, and overfills no page', () => {
  const rowHeights = fc.array(fc.integer({ min: 1, max: 85 }), { maxLength: 20 });
  fc.assert(
    fc.property(fc.array(rowHeights, { maxLength: 5 }), (tableHeights) => {
      const tables = tableHeights.map((heightsPx) => createTable(heightsPx));
      const rowNames = listNames(tables)
        .flat()
        .filter((name) => name.startsWith('row'));
      expect(rowNames).toEqual(
        tables.flatMap((table) => table.rows.flatMap((row) => row.html.names)),
      );
      for (const page of paginate(tables, OPTIONS)) {
        expect(page.reduce((sum, html) => sum + html.heightPx, 0)).toBeLessThanOrEqual(100);
      }
    }),
    { seed: 6 },
  );
});
