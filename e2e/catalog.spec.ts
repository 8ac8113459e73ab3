import type { Page } from '@playwright/test';

import { seedFixedFrame } from './support/fixedFrame';
import { createLogin, expect, test } from './support/fixtures';
import { clickButton, clickRadio, fillField } from './support/steps';

async function addCutPiece(page: Page, name: string, lengthKey: string) {
  await clickButton(page, 'Add cut piece');
  await fillField(page, 'Part name', name);
  await clickButton(page, lengthKey);
  await fillField(page, 'Count', '2');
  await clickButton(page, 'Done');
}

async function expectFixedFrameParts(page: Page) {
  await page.getByRole('button', { name: /V1 · Fixed frame/ }).click();
  await expect(page.getByRole('list', { name: 'Cut lengths' }).getByRole('listitem')).toHaveText([
    'RailC3209 · 45°–45°1200×2',
    'JambC3209 · 45°–45°2000×2',
  ]);
}

test('a new user’s own catalog gives a fixed frame’s cut lengths, also on a cleared device', async ({
  page,
  signIn,
  openDevice,
}) => {
  const login = createLogin();
  await page.goto('/');
  await clickRadio(page, 'Create account');
  await fillField(page, 'Email', login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await clickButton(page, 'Create account');
  await fillField(page, 'Workshop name', 'Test workshop');
  await clickButton(page, 'Create workshop');

  await page.getByRole('tab', { name: 'Catalog' }).click();
  await clickButton(page, 'Create your own system');
  await fillField(page, 'System name', 'Own 55');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add profile');
  await fillField(page, 'Code', 'C3209');
  await fillField(page, 'Profile name', 'Fixed frame profile');
  await fillField(page, 'Weight', '0,802');
  await fillField(page, 'Price per kg', '128.000');
  await clickButton(page, 'Save');

  await clickButton(page, 'Models');
  await fillField(page, 'Model name', 'Fixed frame');
  await clickRadio(page, 'Fixed');
  await clickRadio(page, 'Parts');
  await addCutPiece(page, 'Rail', 'W');
  await addCutPiece(page, 'Jamb', 'H');
  await clickButton(page, 'Save');
  await expect(page.getByText('1 profile · 1 model').last()).toBeVisible();
  await clickButton(page, 'Back');

  await page.getByRole('tab', { name: 'Projects' }).click();
  await clickButton(page, 'Create');
  await fillField(page, 'Project name', 'House');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add door');
  await clickButton(page, 'Fixed frame');
  await fillField(page, 'Width (mm)', '1200');
  await fillField(page, 'Height (mm)', '2000');
  await clickButton(page, 'Save');
  await expectFixedFrameParts(page);

  const clearedDevice = await openDevice();
  await signIn(login, { page: clearedDevice });
  await clearedDevice.getByRole('button', { name: /House/ }).click();
  await expectFixedFrameParts(clearedDevice);
  await clearedDevice.goto('/catalog');
  await clearedDevice.getByRole('button', { name: /Own 55/ }).click();
  await expect(
    clearedDevice.getByRole('button', { name: /C3209 · 6000 mm · 0.802 kg\/m/ }),
  ).toContainText('128,000');
});

test('a model that a door uses is not deleted, and can be made inactive', async ({
  page,
  seeder,
  signIn,
}) => {
  const { model } = await seedFixedFrame(seeder);
  await seeder.saveProject({
    name: 'House',
    doors: [{ modelKey: 'Fixed frame', widthMm: 1200, heightMm: 2000 }],
  });
  await signIn(seeder.login, { route: `/models/${model.id}` });
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete');

  await expect(page.getByRole('dialog', { name: '“Fixed frame” cannot be deleted' })).toBeVisible();
  await clickButton(page, 'Make inactive');
  await expect
    .poll(async () => (await seeder.fetchData()).catalog.models[model.id]?.active)
    .toBe(false);
});

test('a duplicated system’s model uses the copy’s own profile', async ({
  page,
  seeder,
  signIn,
}) => {
  const { system } = await seedFixedFrame(seeder);
  await signIn(seeder.login, { route: `/systems/${system.id}` });
  await clickButton(page, 'More actions');
  await clickButton(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Test system (copy)' })).toBeVisible();

  await expect(async () => {
    const { models, profiles } = (await seeder.fetchData()).catalog;
    const copy = Object.values(models).find(({ systemId }) => systemId !== system.id)!;
    expect(profiles[copy.rules[0].refId!].systemId).toBe(copy.systemId);
  }).toPass();
});
