import { REQUEST_TIMEOUT_MS } from '../../src/services/api/fetchWithTimeout';
import { API_URL } from '../support/addresses';
import { expect } from '../support/fixtures';
import { clickButton, fillField } from '../support/steps';
import { test } from '../support/twoPhones';

test('pending and conflicting edits', async ({ context, t, phones, capture }) => {
  const { ownerPage, memberPage, editDoor } = phones;
  await context.setOffline(true);
  await editDoor(ownerPage, t('doors.form.quantity'), '4');
  await capture('project-offline-pending');
  await editDoor(
    memberPage,
    t('doors.form.sizeLabel', { name: t('doors.form.widthName') }),
    '1230',
  );

  await clickButton(ownerPage, t('common.back'));
  await clickButton(ownerPage, t('sync.pending', { count: 1 }));
  await capture('sync-pending');
  await context.setOffline(false);
  await ownerPage.getByText(t('sync.conflict.stored')).waitFor();
  await capture('sync-conflict');
  await clickButton(ownerPage, t('sync.conflict.keep'));
  await capture('sync-empty');
});

test('a rejected edit', async ({ t, phones: { ownerPage, editDoor }, capture }) => {
  await ownerPage.route(`${API_URL}/projects/*/doors`, (route) =>
    route.fulfill({ status: 422, json: { code: 'door_limit', message: 'Forced.', fields: {} } }),
  );
  await editDoor(ownerPage, t('doors.form.quantity'), '4');
  await ownerPage.getByRole('button', { name: t('sync.review') }).waitFor();
  await capture('project-sync-problem');
  await clickButton(ownerPage, t('sync.review'));
  await capture('sync-rejected');
  await clickButton(ownerPage, t('sync.rejection.discard'));
  await capture('sync-discard');
  await clickButton(ownerPage, t('common.cancel'));
  await clickButton(ownerPage, t('sync.rejection.fix'));
  await expect(ownerPage.getByRole('textbox', { name: t('doors.form.quantity') })).toHaveValue('4');
});

test('a first sync that is slow, then fails', async ({ page, t, seeder, capture }) => {
  const heldRoutes = [];
  await page.route(`${API_URL}/sync?**`, (route) => heldRoutes.push(route));
  await page.goto('/');
  await fillField(page, t('auth.email'), seeder.login.email);
  await fillField(page, t('auth.password'), seeder.login.password);
  await clickButton(page, t('auth.signIn'));
  await page.getByRole('progressbar').first().waitFor();
  await page.waitForTimeout(1500);
  await capture('first-sync-loading');
  await heldRoutes[0].abort();
  await page.getByText(t('auth.loading.failedTitle')).waitFor();
  await capture('first-sync-error');
});

test('a sync that times out', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors: [] });
  await signIn(seeder.login);
  // A handler that does nothing leaves the request without a reply.
  await page.route(`${API_URL}/sync?**`, () => {});
  await seeder.saveProject({ name: 'Biệt thự Hòa Xuân', doors: [] });
  await page.getByText(t('errors.timeout')).waitFor({ timeout: 2 * REQUEST_TIMEOUT_MS });
  await capture('sync-timeout');
});

test('a project that is not on the phone', async ({ page, t, seeder, signIn, capture }) => {
  await signIn(seeder.login);
  await page.route(/\/sync\?.*projectId=/, (route) => route.abort());
  await seeder.saveProject({ name: 'Biệt thự Hòa Xuân', doors: [] });
  await clickButton(page, /Biệt thự Hòa Xuân/);
  await page.getByText(t('projects.detail.unavailableTitle')).waitFor();
  await capture('project-not-cached');
});
