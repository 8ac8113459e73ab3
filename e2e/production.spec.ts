import type { Page } from '@playwright/test';

import { seedFixedFrame } from './support/fixedFrame';
import { expect, test } from './support/fixtures';

const FRAME = { modelKey: 'Fixed frame', widthMm: 1200, heightMm: 2000 };

function getBars(page: Page) {
  return page.getByRole('button', { name: /^Bars? \d.*Offcut/ });
}

function getBarLabels(page: Page) {
  return getBars(page).evaluateAll((bars) => bars.map((bar) => bar.getAttribute('aria-label')));
}

test('a 1200 × 2000 frame takes two bars, the first with a 785 mm offcut', async ({
  page,
  seeder,
  signIn,
}) => {
  await seedFixedFrame(seeder);
  const { project } = await seeder.saveProject({ name: 'House', doors: [FRAME] });
  await signIn(seeder.login, { route: `/projects/${project.id}` });

  await page.getByRole('button', { name: 'Cutting plan' }).click();

  await expect
    .poll(() => getBarLabels(page))
    .toEqual([
      'Bar 1: 2000 + 2000 + 1200. Offcut 785 mm · 86.7%',
      'Bar 2: 1200. Offcut 4795 mm · 20.0%',
    ]);
});

test('a 5900 mm piece on 5800 mm stock is flagged in red and left out', async ({
  page,
  seeder,
  signIn,
}) => {
  const { profile } = await seedFixedFrame(seeder);
  await seeder.saveCatalog({ profiles: [{ ...profile, stockLengthMm: 5800 }] });
  const { project } = await seeder.saveProject({
    name: 'Hall',
    doors: [{ ...FRAME, heightMm: 5900 }],
  });

  await signIn(seeder.login, { route: `/projects/${project.id}/cutting` });

  const flag = page.getByRole('alert').getByText('D1 · Jamb 5900 mm ×2');
  await expect(flag).toHaveCSS('color', 'rgb(180, 35, 24)');
  await expect
    .poll(() => getBarLabels(page))
    .toEqual(['Bar 1: 1200 + 1200. Offcut 3390 mm · 41.4%']);
});

test('metres and glass area are the sums of the two doors', async ({ page, seeder, signIn }) => {
  await seeder.importSystem('xingfa-55');
  const doors = [
    { modelKey: 'fixed-1', widthMm: 1068, heightMm: 2068 },
    { modelKey: 'fixed-1', widthMm: 568, heightMm: 1068, qty: 3 },
  ];
  const { project } = await seeder.saveProject({ name: 'House', doors });
  await signIn(seeder.login, { route: `/projects/${project.id}` });

  await page.getByRole('button', { name: 'Materials' }).click();

  // Frames: 2 × (1068 + 2068) + 3 × 2 × (568 + 1068) = 16,088 mm.
  await expect(page.getByRole('button', { name: /^C3209/ })).toContainText('16.09 m');
  // Panes, 68 mm smaller each way: 1000 × 2000 + 3 × 500 × 1000 = 3.5 m².
  await expect(page.getByText('3.50 m²').first()).toBeVisible();
});

test('two cut bars stay as they are when a window is shortened', async ({
  page,
  seeder,
  signIn,
  openDevice,
}) => {
  await seedFixedFrame(seeder);
  const { project, doors } = await seeder.saveProject({
    name: 'House',
    doors: [
      { ...FRAME, widthMm: 2800, heightMm: 2950 },
      { ...FRAME, widthMm: 2700, heightMm: 2900, label: 'S1' },
    ],
  });
  const route = `/projects/${project.id}/cutting`;
  // The list mounts only the bars near the viewport, and this test reads all five.
  await page.setViewportSize({ width: 390, height: 1600 });
  await signIn(seeder.login, { route });
  await page.getByRole('checkbox', { name: 'Bar 1 cut' }).click();
  await page.getByRole('checkbox', { name: 'Bar 2 cut' }).click();
  await expect(page.getByText('2 of 4 cut')).toBeVisible();

  await page.goto(`/projects/${project.id}/doors/${doors[1].id}/edit`);
  await page.getByRole('textbox', { name: 'Height (mm)' }).fill('2500');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save new sizes' }).click();
  await expect(page.getByRole('button', { name: 'Add door' })).toBeVisible();
  await page.goto(route);

  const expectedBars = [
    'Bar 1: 2950 + 2950. Offcut 90 mm · 98.3%',
    'Bar 2: 2900 + 2900. Offcut 190 mm · 96.7%',
    'Bar 3: 2800 + 2800. Offcut 390 mm · 93.3%',
    'Bar 4: 2700 + 2700. Offcut 590 mm · 90.0%',
    'Bar 5: 2500 + 2500. Offcut 990 mm · 83.3%',
  ];
  await expect.poll(() => getBarLabels(page)).toEqual(expectedBars);
  await expect(page.getByText('S1 · Jamb 2900 mm ×2')).toBeVisible();
  await expect(page.getByText('Already cut, no longer needed')).toBeVisible();

  const otherPhone = await openDevice();
  await signIn(seeder.login, { route, page: otherPhone });
  await expect(otherPhone.getByText('2 of 5 cut')).toBeVisible();
});
