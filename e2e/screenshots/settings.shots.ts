import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { clickButton, clickDialogButton, fillField } from '../support/steps';
import { addMember } from '../support/team';
import { DEMO_SETTINGS } from '../../dev/demo/demoCatalog';

test('settings and their forms', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.saveSettings(DEMO_SETTINGS);
  await signIn(seeder.login, { route: '/settings' });
  await page.getByText(DEMO_SETTINGS.name).waitFor();
  await capture('settings');

  await clickButton(page, new RegExp(DEMO_SETTINGS.name));
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('common.picture.choose') }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('button', { name: t('common.picture.replace') }).waitFor();
  await capture('settings-details');
  await clickButton(page, t('common.save'));

  for (const section of ['cutting', 'pricing', 'quote'] as const) {
    await clickButton(page, new RegExp(`^${t(`settings.${section}.title`)}`));
    await capture(`settings-${section}`);
    await clickButton(page, t('common.back'));
  }

  await clickButton(page, new RegExp(`^${t('settings.language')}`));
  await capture('settings-language');
  await clickDialogButton(page, t('common.close'));
  await clickButton(page, new RegExp(`^${t('account.password.title')}`));
  await fillField(page, t('auth.newPassword'), 'short');
  await clickDialogButton(page, t('common.save'));
  await capture('settings-password-error');
  await clickDialogButton(page, t('common.close'));
  await clickButton(page, t('account.signOut.action'));
  await capture('settings-sign-out');
});

test('team and account deletion', async ({ page, t, seeder, signIn, openDevice, capture }) => {
  const memberLogin = await addMember(seeder);
  await signIn(seeder.login, { route: '/settings/team' });
  await page.getByText(memberLogin.email).waitFor();
  await capture('team');
  await clickButton(page, t('account.team.inviteByEmail'));
  await capture('team-invite');
  await clickDialogButton(page, t('common.close'));
  await clickButton(page, t('account.team.rotateCode'));
  await capture('team-new-code');
  await clickDialogButton(page, t('common.cancel'));
  await clickButton(page, t('common.moreActions'));
  await capture('team-member-menu');
  await clickDialogButton(page, t('account.team.remove'));
  await capture('team-remove');

  await page.goto('/delete-account');
  await page.getByText(t('account.deletion.memberCount')).waitFor();
  await capture('delete-account');
  await fillField(page, t('auth.password'), seeder.login.password);
  await clickButton(page, t('account.deletion.submit'));
  await capture('delete-account-confirm');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/settings/team');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('team-offline');

  const memberPage = await openDevice();
  await signIn(memberLogin, { route: '/settings/team', page: memberPage });
  await memberPage.getByText(t('account.team.leave')).waitFor();
  await capture('team-member', memberPage);
  await clickButton(memberPage, t('account.team.leave'));
  await capture('team-leave', memberPage);
});
