import { TOWNHOUSE } from '../../dev/demo/demoProjects';
import { expect, test } from '../support/fixtures';

test('haggling', async ({ page, t, seeder, signIn, capture }) => {
  const [, , { project }] = await seeder.saveDemo();
  await signIn(seeder.login, { route: `/projects/${project.id}/quote` });
  const clickButton = (name) => page.getByRole('button', { name }).click();
  const fillField = (name, text) => page.getByRole('textbox', { name }).fill(text);
  await page.getByText(t('quote.profit.afterPurchase')).waitFor();
  await expect(page.getByText('—')).toHaveCount(0);
  await capture('quote');

  await clickButton(t('quote.profit.changeMargin', { percent: project.marginPct }));
  await capture('quote-margin');

  await clickButton(t('common.close'));
  await clickButton(/D2 ·/);
  await clickButton(t('quote.line.setPriceOf', { label: 'D2' }));
  await page.getByRole('radio', { name: t('doors.price.modes.perM2') }).click();
  await fillField(t('quote.price.perM2'), '1350000');
  await fillField(t('quote.price.minArea'), '1,8');
  await capture('quote-door-price');

  await clickButton(t('common.save'));
  await page
    .getByRole('button', { name: t('quote.line.setPriceOf', { label: 'D2' }) })
    .scrollIntoViewIfNeeded();
  await capture('quote-line-below-cost');

  await clickButton(t('quote.charge.add'));
  await page.getByRole('radio', { name: t('quote.charge.transport') }).click();
  await clickButton(t('common.save'));
  await capture('quote-charge-error');

  await fillField(t('quote.charge.amount'), '500000');
  await clickButton(t('common.save'));
  await clickButton(t('quote.discount.add'));
  await page.getByRole('radio', { name: t('quote.discount.modes.agreedTotal') }).click();
  await fillField(t('quote.discount.fields.agreedTotal'), '33000000');
  await capture('quote-discount');

  await clickButton(t('common.save'));
  await page.getByRole('button', { name: t('quote.charge.add') }).scrollIntoViewIfNeeded();
  await capture('quote-totals');
});

test('exporting', async ({ page, context, t, seeder, signIn, capture }) => {
  const [, , { project }] = await seeder.saveDemo();
  await signIn(seeder.login, { route: `/projects/${project.id}/export` });
  const clickButton = (name) => page.getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: t('exporting.create') })).toBeEnabled();
  await capture('export');

  await clickButton(t('exporting.create'));
  await page.getByText(t('exporting.ready')).waitFor();
  await capture('export-ready');

  await page.evaluate(() => (window.open = () => null));
  await page.getByRole('button', { name: t('exporting.print'), exact: true }).click();
  await capture('export-print-failed');

  await clickButton(t('common.close'));
  await clickButton(/\d{6}-\w{4}/);
  await page.getByText(t('quote.revisions.note')).waitFor();
  await expect(page.getByText(t('exporting.printFailed'))).toBeHidden();
  await capture('quote-revision');

  await clickButton(t('common.back'));
  await context.setOffline(true);
  await page.getByRole('radio', { name: t('exporting.kinds.orders.reader') }).click();
  await page
    .getByRole('button', { name: t('documents.orders.titles.accessories') })
    .scrollIntoViewIfNeeded();
  await capture('export-orders-offline');
});

test('a changed catalog', async ({ page, t, seeder, signIn, capture }) => {
  const systemId = await seeder.importSystem('xingfa-55');
  const { project } = await seeder.saveProject(TOWNHOUSE);
  const system = (await seeder.fetchData()).catalog.systems[systemId];
  const constants = system.constants.map((constant) => ({
    ...constant,
    value: constant.value + 2,
  }));
  await seeder.saveCatalog({ systems: [{ ...system, constants }] });
  await signIn(seeder.login, { route: `/projects/${project.id}/quote` });
  await page.getByRole('button', { name: t('recalculate.action') }).waitFor();
  await capture('quote-stale');

  await page.getByRole('button', { name: t('quote.send') }).click();
  await page.getByRole('button', { name: t('exporting.create') }).click();
  await capture('export-stale-prices');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('radio', { name: t('exporting.kinds.production.reader') }).click();
  await capture('export-stale-lengths');
});

test('missing prices', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55', { hasPrices: false });
  const { project } = await seeder.saveProject(TOWNHOUSE);
  await signIn(seeder.login, { route: `/projects/${project.id}/quote` });
  await page.getByText(t('quote.missing.title')).waitFor();
  await capture('quote-missing-prices');

  await page.goto(`/projects/${project.id}/prices`);
  await page.getByRole('button', { name: t('common.save') }).waitFor();
  await capture('project-prices');

  await page.goto(`/projects/${project.id}/export`);
  await page.getByText(t('quote.missing.title')).waitFor();
  await capture('export-missing-prices');
});

test('long names and large totals', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  const door = { modelKey: 'swing-door-4-midrail-divided-transom', widthMm: 3200, heightMm: 2900 };
  const { project } = await seeder.saveProject({
    name: 'Khu nghỉ dưỡng và căn hộ cao cấp Bãi Bắc bán đảo Sơn Trà, giai đoạn hai',
    vatOn: true,
    discount: { mode: 'percent', value: 2.5 },
    extraCharges: [{ label: 'Vận chuyển, cẩu lắp và giàn giáo các tầng cao', amount: 450_000_000 }],
    doors: ['Sảnh chính tầng trệt khối A', 'D2'].map((label) => ({ ...door, label, qty: 999 })),
  });
  await signIn(seeder.login, { route: `/projects/${project.id}/quote` });
  await page.getByText(t('quote.profit.afterPurchase')).waitFor();
  await expect(page.getByText('—')).toHaveCount(0);
  await capture('quote-large');

  await page.getByRole('button', { name: t('quote.charge.add') }).scrollIntoViewIfNeeded();
  await capture('quote-large-totals');
});

test('a project without doors', async ({ page, t, seeder, signIn, capture }) => {
  const { project } = await seeder.saveProject({ name: 'Nhà phố Lê Lợi', doors: [] });
  await signIn(seeder.login, { route: `/projects/${project.id}/quote` });
  await page.getByText(t('quote.empty.title')).waitFor();
  await capture('quote-empty');
});
