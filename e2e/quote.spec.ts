import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { seedFixedFrame } from './support/fixedFrame';
import { expect, test as baseTest } from './support/fixtures';
import { readPdfPages } from './support/pdf';
import { clickButton } from './support/steps';

const test = baseTest.extend<{ openProject: () => Promise<void> }>({
  /** Opens a project with a 20% margin and one door that costs 10,000,000. VAT is 8%, and off. */
  openProject: async ({ seeder, signIn }, use) => {
    await use(async () => {
      const { profile } = await seedFixedFrame(seeder);
      // 6.4 kg × 1,375,000 of material and 2.4 m² × 500,000 of labour.
      await seeder.saveCatalog({ profiles: [{ ...profile, price: 1_375_000 }] });
      await seeder.saveSettings({ labourPerM2: 500_000, vatPct: 8 });
      const doors = [{ modelKey: 'Fixed frame', widthMm: 1200, heightMm: 2000 }];
      await seeder.saveProject({ name: 'House', marginPct: 20, vatOn: false, doors });
      await signIn(seeder.login);
    });
  },
});

function expectRow(page: Page, label: string, value: string) {
  const row = page.getByText(label, { exact: true }).filter({ visible: true }).last().locator('..');
  return expect(row).toContainText(value);
}

/** The preview shares a document's HTML in place of its PDF. */
async function shareDocument(page: Page) {
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share');
  const html = await readFile(await (await download).path(), 'utf8');
  await clickButton(page, 'Close');
  return html;
}

test('cost 10,000,000 at 20% with 8% VAT gives 12,000,000 and 12,960,000', async ({
  page,
  openProject,
}) => {
  await openProject();
  await clickButton(page, /House/);
  await clickButton(page, 'Quote');
  await page.getByRole('switch', { name: 'VAT 8%' }).click();
  await clickButton(page, /D1 · Fixed frame/);

  await expectRow(page, 'Cost', '10,000,000 ₫');
  await expectRow(page, 'Material cost', '8,800,000 ₫');
  await expectRow(page, 'Labour', '1,200,000 ₫');
  await expectRow(page, 'Margin', '2,000,000 ₫');
  await expectRow(page, 'Price per set', '12,000,000 ₫');
  await expectRow(page, 'Total', '12,960,000 ₫');
});

test('the export holds sheets, cutting table and quote, and makes the project quoted', async ({
  page,
  context,
  openProject,
  openDevice,
  seeder,
  signIn,
}, testInfo) => {
  await openProject();
  await clickButton(page, /House/);
  await clickButton(page, 'Export');
  await clickButton(page, 'Create PDF');
  const html = await shareDocument(page);

  const pages = await readPdfPages(await context.newPage(), html, testInfo.outputPath('full.pdf'));
  expect(pages).toEqual([
    expect.stringMatching(
      /BẢN VẼ SẢN XUẤT.* Rail F100 45°–45° 1200 2 2 Jamb F100 45°–45° 2000 2 2/,
    ),
    expect.stringMatching(/BẢNG CẮT.* 785 /),
    expect.stringMatching(/BÁO GIÁ.* Tổng cộng 12\.000\.000 ₫/),
  ]);
  const otherDevice = await openDevice();
  await signIn(seeder.login, { page: otherDevice });
  await expect(otherDevice.getByRole('button', { name: /House/ })).toContainText('Quoted');
});

test('a revision from the server shares the same document after a discount', async ({
  page,
  openProject,
}) => {
  await openProject();
  await clickButton(page, /House/);
  await clickButton(page, 'Quote');
  await clickButton(page, 'Send quote');
  await clickButton(page, 'Create PDF');
  const firstHtml = await shareDocument(page);

  await clickButton(page, 'Back');
  await clickButton(page, 'Discount or agreed total');
  await page.getByRole('textbox', { name: 'Amount off' }).fill('500.000');
  await clickButton(page, 'Save');
  await expectRow(page, 'Total', '11,500,000 ₫');
  await expect(page.getByRole('dialog')).toBeHidden();
  const quoteUrl = page.url();
  await page.goto('/');
  await expect(page.getByText('Synced')).toBeVisible();
  await page.goto(quoteUrl);
  await clickButton(page, /\d{6}-\w{4}/);
  await clickButton(page, 'Share again or print');
  expect(await shareDocument(page)).toBe(firstHtml);
});
