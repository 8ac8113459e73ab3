import { API_URL } from './support/addresses';
import { expect } from './support/fixtures';
import { clickButton, clickDialogButton, fillField } from './support/steps';
import { test } from './support/twoPhones';

const OFFLINE_BANNER = 'Offline – changes will sync';

test('an offline edit appears on a second member’s device after reconnecting', async ({
  context,
  phones,
}) => {
  const { ownerPage, memberPage, editDoor } = phones;
  await context.setOffline(true);
  await editDoor(ownerPage, 'Quantity', '4');
  await expect(ownerPage.getByText(OFFLINE_BANNER).last()).toBeVisible();
  await expect(ownerPage.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await expect(memberPage.getByText('1200 × 2000 · 1 set')).toBeVisible();

  await context.setOffline(false);
  await expect(memberPage.getByText('1200 × 2000 · 4 sets')).toBeVisible();
});

test('starts without the server and keeps an edit through a restart', async ({ phones }) => {
  const { ownerPage, editDoor } = phones;
  await ownerPage.route(`${API_URL}/**`, (route) => route.abort());
  await editDoor(ownerPage, 'Width (mm)', '1250');
  await ownerPage.reload();
  await expect(ownerPage.getByText('1250 × 2000 · 1 set')).toBeVisible();
  await expect(ownerPage.getByText(OFFLINE_BANNER).last()).toBeVisible();
});

test('shows both versions of a conflict and restores the one that lost', async ({
  context,
  phones,
}) => {
  const { ownerPage, memberPage, editDoor } = phones;
  await context.setOffline(true);
  await editDoor(ownerPage, 'Width (mm)', '1210');
  await editDoor(memberPage, 'Width (mm)', '1230');
  await expect(memberPage.getByRole('img', { name: 'Waiting to sync' })).toBeHidden();
  await context.setOffline(false);

  await clickButton(ownerPage, 'Review');
  await expect(ownerPage.getByLabel('This phone: 1210 × 2000')).toBeVisible();
  await expect(ownerPage.getByLabel('Other phone: 1230 × 2000')).toBeVisible();
  await clickButton(ownerPage, 'Use this phone’s version');
  await expect(memberPage.getByText('1210 × 2000 · 1 set')).toBeVisible();
});

test('restores a project that was deleted under an offline edit', async ({ context, phones }) => {
  const { ownerPage, memberPage, editDoor } = phones;
  await context.setOffline(true);
  await editDoor(ownerPage, 'Quantity', '3');
  await clickButton(memberPage, 'More actions');
  await clickDialogButton(memberPage, 'Delete');
  await clickDialogButton(memberPage, 'Delete');
  await expect(memberPage.getByText('Synced')).toBeVisible();
  await context.setOffline(false);

  await clickButton(ownerPage, 'Review');
  await clickButton(ownerPage, 'Restore and apply');
  await expect(
    memberPage.getByRole('button', { name: /Nhà phố Lê Lợi Draft 3 sets/ }),
  ).toBeVisible();
});

test('a colleague’s change does not overwrite a form being typed in', async ({ phones }) => {
  const { ownerPage, memberPage, editDoor } = phones;
  await clickButton(ownerPage, /^D1/);
  await clickButton(ownerPage, 'Edit door');
  await fillField(ownerPage, 'Width (mm)', '1215');
  await editDoor(memberPage, 'Width (mm)', '1300');
  await expect(ownerPage.getByText('This door was just changed on another phone.')).toBeVisible();
  await expect(ownerPage.getByRole('textbox', { name: 'Width (mm)' })).toHaveValue('1215');
});
