import type { Locator, Page } from '@playwright/test';

import { WorkshopSeeder } from '../dev/demo/WorkshopSeeder';
import { API_URL } from './support/addresses';
import { createLogin, expect, test } from './support/fixtures';

const MAX_ACTION_COUNT = 25;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('goes from sign-up to a priced Xingfa 55 door in at most 25 taps and fields', async ({
  page,
}) => {
  let actionCount = 0;
  async function tap(target: Locator) {
    actionCount += 1;
    await target.click();
  }
  async function fill(label: string, text: string) {
    actionCount += 1;
    await getField(page, label).fill(text);
  }
  const { email, password } = createLogin();

  await page.goto('/');
  await tap(page.getByRole('radio', { name: 'Create account' }));
  await fill('Email', email);
  await fill('Password', password);
  await tap(getButton(page, 'Create account'));
  await fill('Workshop name', 'Xưởng Minh');
  await tap(getButton(page, 'Create workshop'));

  await tap(getButton(page, 'Add from library'));
  await tap(getButton(page, /^Xingfa 55/));
  await fill('Aluminum', '128000');
  await fill('Tempered glass 8 mm', '250000');
  await fill('Gasket, sealant and screws', '50000');
  await fill('Corner cleat', '15000');
  await fill('Corner stiffener', '2000');
  await fill('Door hinge', '80000');
  await fill('Lock set with handles', '470000');
  await tap(getButton(page, 'Add to workshop'));

  await fill('Project name', 'Nhà anh Đức');
  await tap(getButton(page, 'Save'));
  await tap(getButton(page, 'Add door'));
  await tap(getButton(page, 'Swing door, 1 leaf'));
  await fill('Width (mm)', '940');
  await fill('Height (mm)', '2200');
  await tap(getButton(page, 'Save'));

  // 17.226548 kg cost 2,204,998, glass 359,611 and hardware 923,400; the default margin is 20%.
  await expect(getButton(page, /D1.*940 × 2200/)).toContainText('4,185,611');
  console.log(`Taps and fields from sign-up to a priced door: ${actionCount}`);
  expect(actionCount).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});

test('calibrates the blank template from door V1 and gets the lengths of door V2', async ({
  page,
  seeder,
  signIn,
}) => {
  const { project } = await seeder.saveProject({ name: 'Nhà anh Đức', doors: [] });
  await signIn(seeder.login, { route: '/library' });
  await getButton(page, /^Other aluminum system/).click();
  await getButton(page, 'Add to workshop').click();

  await getButton(page, /^Swing door, 1 leaf Needs calibration/).click();
  await page.getByRole('radio', { name: 'Inward' }).click();
  for (const [label, text] of Object.entries({
    'Width (mm)': '940',
    'Height (mm)': '2200',
    'Sash width, door of 1 leaf': '858',
    'Door sash height': '2151',
    'Sash bottom cover': '797',
    'Door horizontal bead': '684',
    'Door vertical bead': '2015',
    'Door glass width': '716',
    'Door glass height': '2009',
  })) {
    await getField(page, label).fill(text);
  }
  await getButton(page, 'See the cut list').click();
  await getButton(page, 'Save deductions').click();
  await expect(page.getByRole('status')).toContainText('Saved the deductions');

  await page.goto(`/projects/${project.id}/pick-model`);
  await getButton(page, 'Swing door, 1 leaf').click();
  await getField(page, 'Width (mm)').fill('810');
  await getField(page, 'Height (mm)').fill('2200');

  await expect(page.getByRole('list', { name: 'Cut lengths' }).getByRole('listitem')).toHaveText([
    /45°–90°2200×2$/,
    /45°–45°810×1$/,
    /45°–45°2151×2$/,
    /45°–45°728×2$/,
    /90°–90°667×1$/,
    /90°–90°2015×2$/,
    /90°–90°554×2$/,
  ]);
  await expect(page.getByRole('list', { name: 'Glass' })).toContainText('586 × 2009×1');
});

test('shares a system without its prices, and another workshop imports it', async ({
  page,
  seeder,
  signIn,
  openDevice,
}) => {
  const systemId = await seeder.importSystem('pmi-45');
  await signIn(seeder.login, { route: `/systems/${systemId}` });
  await getButton(page, 'Share').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share file').click();
  const filePath = await (await download).path();

  const recipient = await WorkshopSeeder.create(API_URL, createLogin());
  const recipientPage = await openDevice();
  await signIn(recipient.login, { route: '/library/import', page: recipientPage });
  const fileChooser = recipientPage.waitForEvent('filechooser');
  await getButton(recipientPage, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);
  await getButton(recipientPage, 'Add to workshop').click();
  await expect(recipientPage.getByRole('status')).toContainText('Added PMI 45');

  const { catalog } = await recipient.fetchData();
  expect(Object.values(catalog.models)).toHaveLength(3);
  expect(Object.values(catalog.profiles).map(({ price }) => price)).toEqual(Array(6).fill(null));
});
