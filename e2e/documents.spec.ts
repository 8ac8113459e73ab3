/** Reads the rendered PDFs. These tests need Chromium and pdftotext, but not the app or the API. */
import { expect, test as baseTest } from '@playwright/test';

import { buildDocumentInputs, type ProjectRecords } from '../dev/documents/buildDocumentInputs';
import { buildTransomDoorProject } from '../dev/documents/transomDoorProject';
import {
  buildCatalog,
  buildCutPart,
  buildDoor,
  buildProject,
  buildWorkshop,
  TEST_TIME,
} from '../dev/testing/factories';
import { buildDoorWithCost } from '../dev/testing/pricedDoors';
import { priceDoors } from '../src/services/calculation/pricing';
import {
  DOCUMENT_KINDS,
  type DocumentKind,
  formatTimestamp,
  renderDocument,
} from '../src/services/documents';
import { formatInteger } from '../src/utils';
import { readPdfPages } from './support/pdf';

const GROUPED_AMOUNT = /\d\.\d{3}\b/;

const test = baseTest.extend<{
  printDocument: (kind: DocumentKind, records: Partial<ProjectRecords>) => Promise<string[]>;
}>({
  /** Prints offline, and fails if the print engine breaks a page that the layout did not. */
  printDocument: async ({ page, context }, use, testInfo) => {
    await context.setOffline(true);
    await use(async (kind, records) => {
      const defaults = {
        workshop: buildWorkshop(),
        catalog: buildCatalog(),
        project: buildProject(),
        doors: [],
      };
      const inputs = await buildDocumentInputs({ ...defaults, ...records }, TEST_TIME);
      const { html } = await renderDocument(inputs[kind], 'vi');
      const pages = await readPdfPages(page, html, testInfo.outputPath(`${kind}.pdf`));
      expect(pages).toHaveLength(await page.locator('section').count());
      return pages;
    });
  },
});

test('no document holds a cost or the margin', async ({ printDocument }) => {
  const records = buildTransomDoorProject(2);
  records.project.marginPct = 17.25;
  const { lines, cost, subtotal } = await priceDoors({ doors: records.doors, marginPct: 17.25 });
  const lineAmounts = lines.flatMap((line) => [
    line.cost,
    line.price - line.cost,
    line.components.profiles,
  ]);
  const privateTexts = [cost, subtotal - cost, ...lineAmounts].map((amount) =>
    formatInteger(amount, 'vi'),
  );

  for (const kind of DOCUMENT_KINDS) {
    const text = (await printDocument(kind, records)).join(' ');
    expect(privateTexts.filter((privateText) => text.includes(privateText))).toEqual([]);
    expect(text).not.toMatch(/17,25|giá vốn|lãi/i);
  }
});

for (const kind of ['production', 'orders'] as const) {
  test(`the ${kind} document holds no money`, async ({ printDocument }) => {
    const text = (await printDocument(kind, buildTransomDoorProject(2))).join(' ');
    expect(text).toContain('513 × 2278');
    expect(text).not.toMatch(GROUPED_AMOUNT);
    expect(text).not.toMatch(/₫|đồng|giá/i);
  });
}

test('orders hold no client details', async ({ printDocument }) => {
  const text = (await printDocument('orders', buildTransomDoorProject(1))).join(' ');
  expect(text).toContain('C3328');
  expect(text).not.toMatch(/Nguyễn Hữu Thọ|0900 111 222/);
});

test('the quote holds no cut size', async ({ printDocument }) => {
  const text = (await printDocument('quote', buildTransomDoorProject(1))).join(' ');
  expect(text).toContain('1400 × 2820');
  expect(text).not.toMatch(/2469|2420|2278/);
});

test('a Vietnamese name and an amount print intact', async ({ printDocument }) => {
  const project = buildProject({ client: 'Nguyễn Hữu Thọ', vatOn: true });
  const [text] = await printDocument('quote', { project, doors: [buildDoorWithCost(10_000_000)] });
  expect(text).toContain('Nguyễn Hữu Thọ');
  expect(text).toContain('Tổng cộng 12.960.000 ₫');
});

test('a label with markup characters prints as typed', async ({ printDocument }) => {
  const label = 'D1 <trái> & "phải"';
  const pages = await printDocument('full', {
    project: buildProject({ name: 'Nhà 12/3' }),
    doors: [buildDoor({ label })],
  });
  expect(pages).toEqual(Array(3).fill(expect.stringContaining(label)));
  expect(pages).toEqual(Array(3).fill(expect.stringContaining('Nhà 12/3')));
});

test('a 60 mm piece beside a 5800 mm piece keeps its length and door', async ({
  printDocument,
}) => {
  const doors = [5800, 60].map((lengthMm, index) =>
    buildDoor({
      id: `door-${index}`,
      label: `D${index + 1}`,
      parts: [buildCutPart({ lengthMm, count: 1 })],
    }),
  );
  const cuttingPage = (await printDocument('production', { doors })).at(-1);
  expect(cuttingPage).toContain('5800 ×1 45°–45° · D1');
  expect(cuttingPage).toContain('60 ×1 45°–45° · D2');
});

test('60 distinct bars stay whole, under repeated headers', async ({ printDocument }) => {
  const lengthsMm = Array.from({ length: 60 }, (_, index) => 4000 + index);
  const parts = lengthsMm.map((lengthMm) => buildCutPart({ lengthMm, count: 1 }));
  const pages = await printDocument('production', { doors: [buildDoor({ parts })] });
  const cuttingPages = pages.filter((text) => text.includes('BẢNG CẮT'));

  expect(cuttingPages.length).toBeGreaterThan(1);
  for (const text of cuttingPages) expect(text).toMatch(/F100 · Frame .* Cây số/);
  // A bar names its length twice: in its diagram and in its list.
  const countsByBar = lengthsMm.map((lengthMm) =>
    cuttingPages.map((text) => text.split(` ${lengthMm} `).length - 1).filter(Boolean),
  );
  expect(countsByBar).toEqual(lengthsMm.map(() => [2]));
});

test('every page names the project and the export time, also with the longest texts', async ({
  printDocument,
}) => {
  const longName = 'NGƯỠNG CỬA MỞ QUAY WM '.repeat(9).trim();
  const longNote = 'Bảo hành nhôm năm năm.\n'.repeat(85);
  const records = buildTransomDoorProject(14);
  Object.assign(records.workshop, { name: longName, address: longName, quoteTerms: longNote });
  Object.assign(records.project, {
    client: longName,
    note: longNote,
    extraCharges: Array(30).fill({ label: longName, amount: 12_947_040_000 }),
  });
  Object.assign(records.doors[0], { label: longName, note: longNote, qty: 999 });

  const pages = await printDocument('full', records);
  pages.forEach((text, pageIndex) => {
    expect(text).toContain('Nhà phố Lê Lợi');
    expect(text).toContain(
      `${formatTimestamp(TEST_TIME)} · Trang ${pageIndex + 1}/${pages.length}`,
    );
  });
});
