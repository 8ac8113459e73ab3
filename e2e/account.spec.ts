import { readFileSync } from 'node:fs';

import { createLogin, expect, test } from './support/fixtures';
import { readMail } from './support/mail';
import { clickButton, clickDialogButton, fillField } from './support/steps';
import { addMember, fetchInviteCode } from './support/team';

async function signUp(page, { email, password }) {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Create account');
}

test('a new workshop shows "No projects yet" and a Create button', async ({ page }) => {
  await signUp(page, createLogin());
  await fillField(page, 'Workshop name', 'Xưởng Mẫu');
  await clickButton(page, 'Create workshop');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create', exact: true })).toBeVisible();
});

test('joins with an invite code typed in lower case with a space', async ({ page, seeder }) => {
  await seeder.saveProject({ name: 'Shared house', doors: [] });
  const code = (await fetchInviteCode(seeder)).toLowerCase();
  await signUp(page, createLogin());
  await page.getByRole('radio', { name: 'Join workshop' }).click();
  await fillField(page, 'Invite code', `${code.slice(0, 4)} ${code.slice(4)}`);
  await clickButton(page, 'Join workshop');
  await expect(page.getByText('Shared house')).toBeVisible();
});

test('resets the password with the emailed code', async ({ page, seeder }) => {
  const { email } = seeder.login;
  await page.goto('/');
  await fillField(page, 'Email', ` ${email.toUpperCase()} `);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  await page.getByLabel('Code from the email').waitFor();
  await fillField(page, 'Code from the email', readMail(email).match(/^\d{8}$/m)[0]);
  await fillField(page, 'New password', 'another-password');
  await clickButton(page, 'Set new password');
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('signs in with a changed password', async ({ page, seeder, signIn, openDevice }) => {
  await signIn(seeder.login, { route: '/settings' });
  await clickButton(page, /^Change password/);
  await fillField(page, 'Current password', seeder.login.password);
  await fillField(page, 'New password', 'another-password');
  await clickDialogButton(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();

  const secondPage = await openDevice();
  await signIn({ ...seeder.login, password: 'another-password' }, { page: secondPage });
  await expect(secondPage.getByText('No projects yet')).toBeVisible();
});

test('emails the invite code', async ({ page, seeder, signIn }) => {
  const { email } = createLogin();
  await signIn(seeder.login, { route: '/settings/team' });
  await clickButton(page, 'Email');
  await fillField(page, 'Email', email);
  await clickDialogButton(page, 'Send invitation');
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
  expect(readMail(email)).toContain(await fetchInviteCode(seeder));
});

test('a removed member loses the workshop at once', async ({
  page,
  seeder,
  signIn,
  openDevice,
}) => {
  const memberPage = await openDevice();
  await signIn(await addMember(seeder), { page: memberPage });
  await signIn(seeder.login, { route: '/settings/team' });
  await clickButton(page, 'More actions');
  await clickDialogButton(page, 'Remove from workshop');
  await clickDialogButton(page, 'Remove from workshop');
  await expect(memberPage.getByText(/no longer a member/)).toBeVisible();
});

test('an owner transfers ownership and then leaves', async ({ page, seeder, signIn }) => {
  await addMember(seeder);
  await signIn(seeder.login, { route: '/settings/team' });
  await clickButton(page, 'More actions');
  await clickDialogButton(page, 'Transfer ownership');
  await clickDialogButton(page, 'Transfer ownership');
  await clickButton(page, 'Leave workshop');
  await clickDialogButton(page, 'Leave workshop');
  await expect(page.getByRole('button', { name: 'Create workshop' })).toBeVisible();
});

test('exports the workshop as one file', async ({ page, seeder, signIn }) => {
  await seeder.saveProject({ name: 'Nhà 12/3', doors: [] });
  await signIn(seeder.login, { route: '/settings' });
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export all data/);
  const content = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(content.projects).toMatchObject([{ name: 'Nhà 12/3' }]);
});

test('deletes the account, which then cannot sign in', async ({ page, seeder, signIn }) => {
  await signIn(seeder.login, { route: '/settings' });
  await clickButton(page, 'Delete account & data');
  await fillField(page, 'Password', seeder.login.password);
  await clickButton(page, 'Delete for good');
  await clickDialogButton(page, 'Delete');

  await fillField(page, 'Email', seeder.login.email);
  await fillField(page, 'Password', seeder.login.password);
  await clickButton(page, 'Sign in');
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
});
