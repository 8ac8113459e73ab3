import { test } from '../support/fixtures';
import { clickButton, clickRadio } from '../support/steps';

test('an empty catalog', async ({ page, context, t, seeder, signIn, capture }) => {
  await signIn(seeder.login, { route: '/catalog' });
  await page.getByText(t('catalog.emptyTitle.systems')).waitFor();
  await capture('catalog-empty');

  await page.getByRole('radio', { name: t('catalog.tabs.glassTypes') }).click();
  await capture('catalog-glass-empty');

  await page.getByRole('radio', { name: t('catalog.tabs.systems') }).click();
  await clickButton(page, t('catalog.createSystem'));
  await page.getByLabel(t('catalog.system.name')).fill('Hệ 55 của xưởng');
  await capture('system-form');

  await clickButton(page, t('common.save'));
  await page.getByText(t('catalog.emptyTitle.profiles')).waitFor();
  await capture('system-empty');

  await clickButton(page, t('catalog.add.profiles'));
  await page.getByLabel(t('catalog.profile.stockLength')).fill('5,8');
  await clickButton(page, t('common.save'));
  await capture('profile-form-error');

  await context.setOffline(true);
  await page
    .getByLabel(t('catalog.profile.name'))
    .fill('Khung bao cửa đi mở quay có gân tăng cứng');
  await page.getByLabel(t('catalog.profile.stockLength')).fill('5800');
  await clickButton(page, t('common.save'));
  await capture('system-offline');

  await context.setOffline(false);
  await page.goto('/systems/00000000-0000-4000-8000-000000000000');
  await page.getByText(t('catalog.system.notFound')).waitFor();
  await capture('system-not-found');
});

test('the Catalog tab', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  await seeder.importSystem('sunny-plast-sliding');
  await seeder.importSystem('pma-55', { hasPrices: false });
  await signIn(seeder.login, { route: '/catalog' });
  await page.getByText('Xingfa 55').waitFor();
  await capture('catalog');

  await clickButton(page, t('catalog.add.systems'));
  await capture('catalog-add-system');

  await clickButton(page, t('common.close'));
  await clickRadio(page, t('catalog.tabs.glassTypes'));
  await capture('catalog-glass');

  await clickButton(page, t('catalog.add.glassTypes'));
  await capture('glass-form');

  await clickButton(page, t('common.close'));
  await clickRadio(page, t('catalog.tabs.accessories'));
  await capture('catalog-accessories');

  await clickButton(page, t('catalog.add.accessories'));
  await capture('accessory-form');

  await clickButton(page, t('common.close'));
  await clickRadio(page, t('catalog.tabs.accessorySets'));
  await capture('catalog-accessory-sets');

  await page.getByRole('button', { name: /₫/ }).first().click();
  await capture('accessory-set-form');

  await clickButton(page, t('catalog.accessorySet.addItem'));
  await capture('accessory-set-add-item');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.close'));
  await page.getByRole('searchbox').fill('cửa cuốn');
  await capture('catalog-no-results');
});

test('System detail', async ({ page, t, seeder, signIn, capture }) => {
  const systemId = await seeder.importSystem('xingfa-55');
  const templateId = await seeder.importSystem('pma-55', { hasPrices: false });
  await signIn(seeder.login, { route: `/systems/${systemId}` });
  const firstProfile = page.getByRole('button', { name: /kg\/m/ }).first();
  await firstProfile.waitFor();
  await capture('system');

  await firstProfile.click();
  await capture('profile-form');

  await clickButton(page, t('common.close'));
  await page
    .getByRole('button', { name: t('catalog.actions.menu', { name: '' }) })
    .first()
    .click();
  await capture('profile-menu');

  await clickButton(page, t('common.delete'));
  await capture('profile-delete');

  await clickButton(page, t('common.delete'));
  await page.getByText(t('catalog.actions.inUseMessage')).waitFor();
  await capture('profile-in-use');

  await clickButton(page, t('common.cancel'));
  await clickButton(page, t('catalog.system.prices'));
  await clickRadio(page, t('catalog.bulkPrice.modes.increase'));
  await page.getByLabel(t('catalog.bulkPrice.percent')).fill('5');
  await capture('system-bulk-price');

  await clickButton(page, t('catalog.bulkPrice.apply'));
  await page.getByRole('status').waitFor();
  await clickRadio(page, t('catalog.tabs.colors'));
  await capture('system-colors');

  await clickButton(page, t('catalog.add.colors'));
  await capture('color-form');

  await page.goto(`/systems/${systemId}/models`);
  await page.getByRole('searchbox').waitFor();
  await capture('system-models');

  await page.goto(`/systems/${templateId}`);
  await clickRadio(page, t('catalog.tabs.constants'));
  await capture('system-template-constants');

  await page
    .getByRole('button', { name: /Deduction$|Deduction / })
    .first()
    .click();
  await capture('constant-form');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.moreActions'));
  await capture('system-menu');
});
