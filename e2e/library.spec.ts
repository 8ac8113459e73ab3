import type { Locator } from '@playwright/test';

import { WorkshopSeeder } from '../dev/demo/WorkshopSeeder';
import { API_URL } from './support/addresses';
import { createLogin, expect, test } from './support/fixtures';
import { clickButton, fillField, getButton } from './support/steps';

const MAX_ACTION_COUNT = 25;

test('goes from sign-up to a priced Xingfa 55 door in at most 25 taps and fields', async ({
  page,
}) => {
  let actionCount = 0;
  async function clickAndCount(target: Locator) {
    actionCount += 1;
    await target.click();
  }
  async function fillAndCount(label: string, text: string) {
    actionCount += 1;
    await fillField(page, label, text);
  }
  const { email, password } = createLogin();

  await page.goto('/');
  await clickAndCount(page.getByRole('radio', { name: 'Create account' }));
  await fillAndCount('Email', email);
  await fillAndCount('Password', password);
  await clickAndCount(getButton(page, 'Create account'));
  await fillAndCount('Workshop name', 'Xưởng Minh');
  await clickAndCount(getButton(page, 'Create workshop'));

  await clickAndCount(getButton(page, 'Add from library'));
  await clickAndCount(getButton(page, /^Xingfa 55/));
  await fillAndCount('Aluminum', '128000');
  await fillAndCount('Tempered glass 8 mm', '250000');
  await fillAndCount('Gasket, sealant and screws', '50000');
  await fillAndCount('Corner cleat', '15000');
  await fillAndCount('Corner stiffener', '2000');
  await fillAndCount('Door hinge', '80000');
  await fillAndCount('Lock set with handles', '470000');
  await clickAndCount(getButton(page, 'Add to workshop'));

  await fillAndCount('Project name', 'Nhà anh Đức');
  await clickAndCount(getButton(page, 'Save'));
  await clickAndCount(getButton(page, 'Add door'));
  await clickAndCount(getButton(page, 'Swing door, 1 leaf'));
  await fillAndCount('Width (mm)', '940');
  await fillAndCount('Height (mm)', '2200');
  await clickAndCount(getButton(page, 'Save'));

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
  await clickButton(page, /^Other aluminum system/);
  await clickButton(page, 'Add to workshop');

  await clickButton(page, /^Swing door, 1 leaf Needs calibration/);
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
    await fillField(page, label, text);
  }
  await clickButton(page, 'See the cut list');
  await clickButton(page, 'Save deductions');
  await expect(page.getByRole('status')).toContainText('Saved the deductions');

  await page.goto(`/projects/${project.id}/pick-model`);
  await clickButton(page, 'Swing door, 1 leaf');
  await fillField(page, 'Width (mm)', '810');
  await fillField(page, 'Height (mm)', '2200');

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
  await clickButton(page, 'Share');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Share file');
  const filePath = await (await download).path();

  const recipient = await WorkshopSeeder.create(API_URL, createLogin());
  const recipientPage = await openDevice();
  await signIn(recipient.login, { route: '/library/import', page: recipientPage });
  const fileChooser = recipientPage.waitForEvent('filechooser');
  await clickButton(recipientPage, 'Choose a file');
  await (await fileChooser).setFiles(filePath);
  await clickButton(recipientPage, 'Add to workshop');
  await expect(recipientPage.getByRole('status')).toContainText('Added PMI 45');

  const { catalog } = await recipient.fetchData();
  expect(Object.values(catalog.models)).toHaveLength(3);
  expect(Object.values(catalog.profiles).map(({ price }) => price)).toEqual(Array(6).fill(null));
});
