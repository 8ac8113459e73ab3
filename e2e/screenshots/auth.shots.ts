import { API_URL } from '../support/addresses';
import { createLogin, expect, test } from '../support/fixtures';

test('sign-in and workshop setup', async ({ page, t, capture }) => {
  const login = createLogin();
  await page.goto('/');
  await page.getByLabel(t('auth.email')).waitFor();
  await capture('sign-in');

  await page.getByLabel(t('auth.email')).fill(login.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(login.password);
  await page.getByRole('button', { name: t('auth.signIn') }).click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('sign-in-error');

  await page.getByRole('radio', { name: t('auth.createAccount') }).click();
  await capture('sign-up');
  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await page.getByLabel(t('settings.details.name')).waitFor();
  await capture('workshop-create');

  await page.getByRole('radio', { name: t('auth.setup.join') }).click();
  await page.getByLabel(t('account.team.inviteCode')).fill('ABCD2345');
  await page.getByRole('button', { name: t('auth.setup.join') }).click();
  await expect(page.getByText(t('errors.invalid_invite_code'))).toBeVisible();
  await capture('workshop-join-error');
});

test('password reset', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByLabel(t('auth.email')).fill('xuong@example.com');
  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await page.getByText(t('auth.reset.intro')).waitFor();
  await capture('reset-request');

  await page.getByRole('button', { name: t('auth.reset.sendCode') }).click();
  await page.getByLabel(t('auth.reset.code')).waitFor();
  await capture('reset-confirm');
});

test('an expired session', async ({ page, t, seeder, signIn, capture }) => {
  await signIn(seeder.login);
  await page.route(`${API_URL}/**`, (route) =>
    route.fulfill({ status: 401, json: { code: 'invalid_token', message: 'Forced.', fields: {} } }),
  );
  await page.reload();
  await page.getByText(t('auth.sessionExpired')).waitFor();
  await capture('sign-in-expired');
});

test('a render error', async ({ page, t, seeder, signIn, capture }) => {
  await signIn(seeder.login);
  // A project row without its thumbnails makes the list throw.
  await page.route(`${API_URL}/sync?**`, async (route) => {
    const json = await (await route.fetch()).json();
    const projects = json.projects.map((project) => ({ ...project, thumbnails: null }));
    await route.fulfill({ json: { ...json, projects } });
  });
  await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors: [] });
  await page.getByText(t('auth.crash.message')).waitFor();
  await capture('crash');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
