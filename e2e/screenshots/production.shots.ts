import { TOWNHOUSE } from '../../dev/demo/demoProjects';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/steps';

test('cutting a house', async ({ page, context, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  const { project } = await seeder.saveProject(TOWNHOUSE);
  await signIn(seeder.login, { route: `/projects/${project.id}/materials` });
  await page.getByText(t('materials.summary.purchaseCost')).waitFor();
  await capture('materials');

  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1250);
  await capture('materials-glass');

  await page.mouse.wheel(0, 5000);
  await capture('materials-accessories');

  await page.goto(`/projects/${project.id}/cutting`);
  await page.getByRole('checkbox').first().waitFor();
  await capture('cutting');

  await clickButton(page, t('cutting.allProfiles'));
  await capture('cutting-profiles');

  await clickButton(page, t('common.close'));
  await page.getByRole('radio', { name: 'C3295' }).click();
  await page
    .getByRole('button', { name: /\d \+ \d/ })
    .first()
    .click();
  await capture('cutting-bar-sheet');

  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('button').last().click();
  await capture('cutting-marked-offline');
});

test('changes during production', async ({ page, t, seeder, signIn, capture }) => {
  const systemId = await seeder.importSystem('xingfa-55');
  const { project, doors } = await seeder.saveProject({
    name: 'Trường mầm non Sao Mai, dãy phòng học phía đông',
    doors: [
      {
        modelKey: 'fixed-1',
        label: 'Vách sảnh chính tầng trệt',
        widthMm: 2900,
        heightMm: 2900,
        qty: 5,
      },
      { modelKey: 'fixed-1', label: 'V2', widthMm: 1200, heightMm: 1500 },
    ],
  });
  await signIn(seeder.login, { route: `/projects/${project.id}/cutting` });
  await page
    .getByRole('button', { name: /2900 \+ 2900/ })
    .first()
    .click();
  for (const index of [0, 1, 3]) {
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
  }
  await capture('cutting-identical-bars-sheet');

  await clickButton(page, t('common.close'));
  await page.getByRole('checkbox').last().click();
  await capture('cutting-identical-bars');

  const { catalog } = await seeder.fetchData();
  const system = catalog.systems[systemId];
  const constants = system.constants.map((constant) => ({
    ...constant,
    value: constant.value + 2,
  }));
  const profiles = Object.values(catalog.profiles).map((profile) => ({
    ...profile,
    stockLengthMm: 2850,
  }));
  await seeder.api.DELETE('/projects/{projectId}/doors/{id}', {
    params: { path: { projectId: project.id, id: doors[1].id } },
  });
  await seeder.saveCatalog({ systems: [{ ...system, constants }], profiles });
  await expect(page.getByRole('alert').first()).toBeVisible();
  await page.mouse.wheel(0, 200);
  await capture('cutting-stale-oversize-surplus');

  await page.goto(`/projects/${project.id}/materials`);
  await page.getByText(t('materials.summary.purchaseCost')).waitFor();
  await capture('materials-stale-oversize');
});

test('uPVC without prices', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('sunny-plast-sliding', { hasPrices: false });
  const doors = [{ modelKey: 'sliding-2', widthMm: 1400, heightMm: 1200, qty: 6 }];
  const { project } = await seeder.saveProject({ name: 'Nhà cấp bốn', doors });
  await page.route(`${API_URL}/projects/*/cutplan`, (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'validation_error', message: '', fields: {} },
    }),
  );
  await signIn(seeder.login, { route: `/projects/${project.id}/materials` });
  await page.getByText(t('cutting.planning.failedTitle')).waitFor();
  await capture('materials-failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('materials.summary.missingPrice')).waitFor();
  await capture('materials-missing-prices');
});

test('a project without doors', async ({ page, t, seeder, signIn, capture }) => {
  const { project } = await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors: [] });
  await signIn(seeder.login, { route: `/projects/${project.id}/cutting` });
  await page.getByText(t('cutting.empty.title')).waitFor();
  await capture('cutting-empty');

  await page.goto(`/projects/${project.id}/materials`);
  await page.getByText(t('materials.empty.title')).waitFor();
  await capture('materials-empty');
});

test('a tower', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  const doors = Array.from({ length: 120 }, (_, index) => ({
    modelKey: 'casement-2',
    widthMm: 1000 + ((index * 37) % 600),
    heightMm: 1100 + ((index * 53) % 600),
    qty: 10,
  }));
  const { project } = await seeder.saveProject({ name: 'Chung cư Sông Hàn', doors });
  await signIn(seeder.login, { route: `/projects/${project.id}/cutting` });
  await page.getByText(t('cutting.planning.title')).waitFor();
  await capture('cutting-planning');

  await page.getByRole('checkbox').first().waitFor({ timeout: 60_000 });
  await page.getByRole('radio', { name: 'C3295' }).click();
  await capture('cutting-tower');

  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 20_000);
  await capture('cutting-tower-scrolled');
  expect(await page.getByRole('checkbox').count()).toBeLessThan(40);
});
