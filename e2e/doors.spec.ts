import type { Page } from '@playwright/test';

import { readDeviceStorage } from './support/deviceStorage';
import { seedFixedFrame } from './support/fixedFrame';
import { expect, test as baseTest } from './support/fixtures';
import { clickButton } from './support/steps';

const test = baseTest.extend<{ openForm: (options?: { railExpr: string }) => Promise<string> }>({
  /** Opens the Door form of "Fixed frame" in an empty project, and gives the project's route. */
  openForm: async ({ page, seeder, signIn }, use) => {
    await use(async (options) => {
      await seedFixedFrame(seeder, options);
      const { project } = await seeder.saveProject({ name: 'House', doors: [] });
      await signIn(seeder.login, { route: `/projects/${project.id}` });
      await page.getByRole('button', { name: 'Add door' }).click();
      await page.getByRole('button', { name: 'Fixed frame' }).click();
      return `/projects/${project.id}`;
    });
  },
});

async function fillSize(page: Page, width: string, height: string) {
  await page.getByRole('textbox', { name: 'Width (mm)' }).fill(width);
  await page.getByRole('textbox', { name: 'Height (mm)' }).fill(height);
}

function getRows(page: Page, listName: string) {
  return page.getByRole('list', { name: listName }).getByRole('listitem');
}

test('a 1200 × 2000 fixed frame lists 2 × 1200 and 2 × 2000', async ({ page, openForm }) => {
  await openForm();
  await fillSize(page, '1200', '2000');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: /V1 · Fixed frame/ }).click();
  await expect(getRows(page, 'Cut lengths')).toHaveText([
    'RailF100 · 45°–45°1200×2',
    'JambF100 · 45°–45°2000×2',
  ]);
});

test('a height of 6500 is blocked at the range limit', async ({ page, openForm }) => {
  await openForm();
  await fillSize(page, '1200', '6500');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Height: Enter 200 to 6000 mm');
  await expect(page).toHaveURL(/doors\/new/);
});

test('a width of 60 shows the range error and the part error', async ({ page, openForm }) => {
  await openForm({ railExpr: '(W-60)/2' });
  await fillSize(page, '60', '2000');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Width: Enter 200 to 6000 mm',
    'Part Rail is invalid at this size',
  ]);
  await expect(page).toHaveURL(/doors\/new/);
});

test('a negative part blocks a width inside the range', async ({ page, openForm }) => {
  await openForm({ railExpr: '(W-300)/2' });
  await fillSize(page, '250', '2000');
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Part Rail is invalid at this size');
  await expect(page).toHaveURL(/doors\/new/);
});

test('a new profile price changes the total only on Recalculate', async ({
  page,
  seeder,
  signIn,
}) => {
  const { system } = await seedFixedFrame(seeder);
  const { project } = await seeder.saveProject({
    name: 'House',
    marginPct: 20,
    doors: [{ modelKey: 'Fixed frame', widthMm: 1200, heightMm: 2000, qty: 2 }],
  });
  await signIn(seeder.login, { route: `/systems/${system.id}` });
  await page.getByRole('button', { name: /F100/ }).first().click();
  await page.getByRole('textbox', { name: 'Price per kg' }).fill('150.000');
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`/projects/${project.id}`);
  await expect(page.getByText('The price of F100 changed, affecting 1 door')).toBeVisible();
  await expect(page.getByText('1,536,000 ₫')).toBeVisible();
  await page.getByRole('button', { name: 'Recalculate' }).click();
  await expect(page.getByText('+768,000 ₫')).toBeVisible();
  await page.getByRole('button', { name: 'Recalculate' }).click();

  await expect(page.getByRole('button', { name: 'Add door' })).toBeVisible();
  await expect(page.getByText('2,304,000 ₫')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Recalculate' })).toBeHidden();
});

test('"Save and add another" returns to the width, and Next moves on', async ({
  page,
  openForm,
}) => {
  await openForm();
  await fillSize(page, '1200', '2000');
  await page.getByRole('button', { name: 'Save and add another' }).click();
  await expect(page.getByRole('textbox', { name: 'Width (mm)' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Height (mm)' })).toBeFocused();
});

test('a half-filled form is offered again after the app restarts', async ({ page, openForm }) => {
  const projectRoute = await openForm();
  await fillSize(page, '1234', '2');
  // Storage is asynchronous, and a navigation would abort the write of the last keystroke.
  await expect.poll(() => readDeviceStorage(page)).toContain('"heightMm":"2"');
  await page.goto(`${projectRoute}/pick-model`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('textbox', { name: 'Width (mm)' })).toHaveValue('1234');
  await expect(page.getByRole('textbox', { name: 'Height (mm)' })).toHaveValue('2');
});

// The expected figures are from a Trà Vinh workshop's production sheet (tyan-nguyen/webcuanhom).
test("a Xingfa 55 double door with a transom matches a real workshop's sheet", async ({
  page,
  seeder,
  signIn,
}) => {
  const [, , townhouse] = await seeder.saveDemo();
  await signIn(seeder.login, { route: `/projects/${townhouse.project.id}/pick-model` });
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('cua di 2 canh fix xingfa');
  await page.getByText('Cửa đi 2 cánh, ô fix', { exact: true }).click();
  await fillSize(page, '1400', '2820');
  await page.getByRole('textbox', { name: 'Cao cửa (mm)' }).fill('2470');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: /^D3 · / }).click();

  await expect(getRows(page, 'Cut lengths')).toHaveCount(13);
  const partTexts = await getRows(page, 'Cut lengths').allInnerTexts();
  expect(partTexts.map((text) => text.split(/\n+/).slice(1).join(' ')).sort()).toEqual([
    'C22900 · 90°–90° 594 ×2',
    'C22903 · 90°–90° 2387 ×1',
    'C3209 · 45°–45° 1400 ×2',
    'C3209 · 45°–45° 349 ×2',
    'C3295 · 90°–90° 1300 ×2',
    'C3295 · 90°–90° 2284 ×4',
    'C3295 · 90°–90° 287 ×2',
    'C3295 · 90°–90° 481 ×4',
    'C3300 · 90°–90° 1400 ×1',
    'C3303 · 45°–45° 2420 ×4',
    'C3303 · 45°–45° 655 ×4',
    'C3328 · 45°–45° 1400 ×1',
    'C3328 · 45°–90° 2469 ×2',
  ]);
  await expect(getRows(page, 'Glass')).toHaveText([/513 × 2278×2$/, /1332 × 281×1$/]);
});
