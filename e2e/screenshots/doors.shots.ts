import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/steps';

const MODEL_NAME = 'Cửa đi 2 cánh, ô fix';

function fillSize(page: Page, t: TFunction, name: string, text: string) {
  return page.getByRole('textbox', { name: t('doors.form.sizeLabel', { name }) }).fill(text);
}

function scrollTo(page: Page, text: string) {
  const heading = page.getByRole('heading', { name: text });
  return heading.evaluate((element) => element.scrollIntoView());
}

test('a new door', async ({ page, t, seeder, signIn, capture }) => {
  const [, , { project }] = await seeder.saveDemo();
  const pickerRoute = `/projects/${project.id}/pick-model`;
  const [width, height] = [t('doors.form.widthName'), t('doors.form.heightName')];
  await signIn(seeder.login, { route: pickerRoute });
  await page.getByRole('radio', { name: t('common.all') }).waitFor();
  await capture('model-picker');

  await clickButton(page, t('common.search'));
  await page.getByRole('searchbox').fill('cua di 2 canh fix xingfa');
  await capture('model-picker-search');

  await page.getByText(MODEL_NAME, { exact: true }).click();
  await capture('door-form-blank');

  await fillSize(page, t, width, '1,4');
  await clickButton(page, t('common.save'));
  await page.getByRole('alert').first().waitFor();
  await capture('door-form-unreadable');

  await fillSize(page, t, width, '300');
  await fillSize(page, t, height, '2820');
  await page.getByRole('alert').first().waitFor();
  await capture('door-form-invalid');

  await fillSize(page, t, width, '1400');
  await capture('door-form-default-parameter');

  await fillSize(page, t, 'Cao cửa', '2470');
  await capture('door-form');

  await clickButton(page, t('doors.form.identity'));
  await capture('door-form-model');

  await clickButton(page, t('common.done'));
  await clickButton(page, new RegExp(`^${t('doors.form.options')}:`));
  await capture('door-form-options');

  await page.getByRole('radio', { name: t('doors.price.modes.perM2') }).click();
  await page.getByRole('textbox', { name: t('doors.price.perM2') }).fill('1200000');
  await page.getByRole('textbox', { name: t('doors.options.note') }).focus();
  await capture('door-form-own-price');

  await page.goto(pickerRoute);
  await page.getByRole('button', { name: t('common.continue') }).waitFor();
  await capture('model-picker-draft');

  await clickButton(page, t('common.continue'));
  await capture('door-form-restored');

  await clickButton(page, t('doors.form.saveAndAddAnother'));
  await capture('door-form-next');
});

test('a saved door', async ({ page, t, seeder, signIn, capture }) => {
  const [school, villa] = await seeder.saveDemo();
  const route = `/projects/${villa.project.id}/doors/${villa.doors[1].id}`;
  await signIn(seeder.login, { route });
  await page.getByText(t('doors.result.cost')).waitFor();
  await capture('door-result');

  await scrollTo(page, t('doors.contents.glass'));
  await capture('door-result-glass');

  await scrollTo(page, t('doors.result.cost'));
  await capture('door-result-cost');

  await clickButton(page, t('common.moreActions'));
  await capture('door-result-menu');

  await clickButton(page, t('common.delete'));
  await capture('door-result-delete');

  await clickButton(page, t('common.delete'));
  await page.getByRole('button', { name: t('common.undo') }).waitFor();
  await capture('door-deleted');

  await page.goto(route);
  await page.getByText(t('doors.notFound')).waitFor();
  await capture('door-not-found');

  await page.goto(`/projects/${villa.project.id}/doors/${villa.doors[0].id}/edit`);
  await page.getByText(t('doors.contents.cutLengths')).waitFor();
  await capture('door-form-edit');

  await page.goto(`/projects/${school.project.id}/doors/${school.doors[1].id}/edit`);
  await fillSize(page, t, t('doors.form.widthName'), '795');
  await clickButton(page, t('common.save'));
  await capture('door-form-in-production');

  await clickButton(page, t('common.close'));
  await clickButton(page, new RegExp(`^${t('doors.form.options')}:`));
  await clickButton(page, new RegExp(`^${t('doors.options.glass')}:`));
  await capture('door-form-glass');

  await clickButton(page, t('common.close'));
  await clickButton(page, new RegExp(`^${t('doors.options.color')}:`));
  await page.getByRole('radio', { checked: false }).first().click();
  await clickButton(page, t('common.done'));
  await clickButton(page, t('common.save'));
  await page.getByText(t('doors.colorChange.title')).waitFor();
  await capture('door-form-color-change');
});

test('a catalog that is not ready', async ({ page, t, seeder, signIn, capture }) => {
  const { project } = await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors: [] });
  await signIn(seeder.login, { route: `/projects/${project.id}/pick-model` });
  await page.getByText(t('doors.picker.emptyTitle')).waitFor();
  await capture('model-picker-empty');

  await seeder.importSystem('xingfa-93', { hasPrices: false });
  await page.getByText(t('models.needsCalibration')).first().click();
  await capture('model-picker-calibration');

  await seeder.importSystem('xingfa-55', { hasPrices: false });
  const door = { modelKey: 'awning-1', widthMm: 600, heightMm: 600 };
  const unpriced = await seeder.saveProject({ name: 'Nhà bếp', doors: [door] });
  await page.goto(`/projects/${unpriced.project.id}/doors/${unpriced.doors[0].id}`);
  await scrollTo(page, t('doors.result.cost'));
  await capture('door-result-unpriced');
});

test('stale doors', async ({ page, t, seeder, signIn, capture }) => {
  const [, , { project, doors }] = await seeder.saveDemo();
  const { catalog } = await seeder.fetchData();
  const changeRails = (door, suffix) => {
    const model = catalog.models[door.modelId];
    const rules = model.rules.map((rule) =>
      rule.lengthExpr.includes('Width') ? { ...rule, lengthExpr: rule.lengthExpr + suffix } : rule,
    );
    return { ...model, rules };
  };
  await seeder.saveCatalog({
    profiles: doors[0].snapshot.profiles.map(({ id }) => ({
      ...catalog.profiles[id],
      price: 135_000,
    })),
    models: [changeRails(doors[0], ' - 2'), changeRails(doors[3], ' - 420')],
  });
  const projectRoute = `/projects/${project.id}`;
  await signIn(seeder.login, { route: `${projectRoute}/doors/${doors[0].id}` });
  await page.getByText(t('doors.result.cost')).waitFor();
  await capture('door-result-stale');

  await clickButton(page, t('doors.result.edit'));
  await clickButton(page, t('common.save'));
  await capture('door-form-new-formulas');

  await page.goto(projectRoute);
  await page.getByRole('button', { name: t('recalculate.action') }).waitFor();
  await capture('project-stale');

  await clickButton(page, t('recalculate.action'));
  await page.getByText(t('recalculate.doors')).waitFor();
  await capture('recalculate');

  await clickButton(page, t('recalculate.keepAll'));
  await page.getByText(t('recalculate.sameLengths')).waitFor();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 2000);
  await capture('recalculate-kept');

  await clickButton(page, t('recalculate.action'));
  await expect(page).toHaveURL(projectRoute);
  await page.goto(`${projectRoute}/doors/${doors[0].id}/edit`);
  await page.getByText(t('doors.form.keptLengths')).waitFor();
  await capture('door-form-kept');

  await page.goto(`${projectRoute}/doors/${doors[3].id}/edit`);
  await page.getByText(t('doors.form.keptInvalid')).waitFor();
  await capture('door-form-kept-invalid');

  await page.goto(`${projectRoute}/recalculate`);
  await page.getByText(t('recalculate.freshTitle')).waitFor();
  await capture('recalculate-fresh');
});
