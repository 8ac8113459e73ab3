import { test } from '../support/fixtures';
import { clickButton, clickRadio } from '../support/steps';

test('the Models tab', async ({ page, t, seeder, signIn, capture }) => {
  await signIn(seeder.login, { route: '/models' });
  await page.getByText(t('models.empty.title')).waitFor();
  await capture('models-empty');

  await seeder.importSystem('xingfa-55');
  await seeder.importSystem('pma-55', { hasPrices: false });
  await page.getByText(t('models.needsCalibration')).first().waitFor();
  await capture('models');

  await page.getByRole('button', { name: `${t('models.system')}:` }).click();
  await capture('models-system-filter');

  await page.getByRole('radio', { name: 'Xingfa 55' }).click();
  await page.getByRole('radio', { name: t('models.types.window') }).click();
  await capture('models-filtered');

  await page.getByRole('searchbox').fill('cửa cuốn');
  await capture('models-no-results');

  await page.getByRole('button', { name: t('models.add') }).click();
  await capture('model-new');

  await page.getByLabel(t('models.general.name')).fill('Cửa đi 1 cánh');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('model-new-no-parts');
});

test('the Model editor', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  const { modelIdsByKey } = await seeder.fetchData();
  await signIn(seeder.login, {
    route: `/models/${modelIdsByKey['swing-door-4-midrail-divided-transom']}`,
  });
  const firstPart = page.getByRole('button', { name: /C3328/ }).first();
  await firstPart.waitFor();
  await capture('model-parts');

  await firstPart.click();
  await capture('model-part-form');

  await page.getByLabel(t('models.rules.fields.lengthExpr')).fill('(W-60)/2+rongCanh');
  await capture('model-part-form-error');

  await clickButton(page, t('common.done'));
  await capture('model-parts-error');

  await page.getByText(t('models.rules.add.accessory')).scrollIntoViewIfNeeded();
  await capture('model-parts-glass');

  await clickRadio(page, t('models.editor.tabs.values'));
  await capture('model-variables');

  await page.getByRole('button', { name: /H1 =/ }).click();
  await capture('model-parameter-form');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('models.values.addVariable'));
  await capture('model-variable-form');

  await clickButton(page, t('common.close'));
  await clickRadio(page, t('models.editor.tabs.layout'));
  await capture('model-layout');

  await clickButton(page, t('models.layout.addMullion'));
  await capture('model-position-form');

  await clickButton(page, t('common.close'));
  await clickRadio(page, t('models.editor.tabs.general'));
  await page.getByText(t('models.picture.hint')).scrollIntoViewIfNeeded();
  await capture('model-details');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, t('common.picture.choose'));
  await (
    await fileChooser
  ).setFiles({ name: 'model.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await page.getByText(t('common.picture.remove')).scrollIntoViewIfNeeded();
  await capture('model-picture');

  await clickButton(page, t('common.moreActions'));
  await capture('model-menu');
});
