import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { fillField, getButton } from '../support/steps';

async function scrollTo(page: Page, text: string) {
  const target = page.getByText(text, { exact: true }).last();
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('library', async ({ page, seeder, signIn, capture, t }) => {
  await seeder.importSystem('pmi-45');
  await signIn(seeder.login, { route: '/library' });
  await expect(getButton(page, /^Xingfa 55/)).toBeVisible();
  await capture('library');
  await scrollTo(page, t('library.importFile'));
  await capture('library-templates');

  await getButton(page, /^Xingfa 55/).click();
  await expect(getButton(page, t('library.form.submit'))).toBeVisible();
  await capture('library-system');
  await page.getByLabel(t('catalog.materials.aluminum'), { exact: true }).fill('85,5');
  await getButton(page, t('library.form.submit')).click();
  await scrollTo(page, t('library.prices.sections.pricePerKg'));
  await capture('library-system-prices');

  await page.goto('/library/upvc-sliding');
  await expect(getButton(page, t('library.form.submit'))).toBeVisible();
  await capture('library-template');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/library');
  await expect(getButton(page, t('common.retry')).first()).toBeVisible();
  await capture('library-offline');
});

test('files and prices', async ({ page, seeder, signIn, capture, t }) => {
  const systemId = await seeder.importSystem('sunny-plast-sliding', { hasPrices: false });
  await signIn(seeder.login, { route: '/library/import' });
  const chooseButton = getButton(page, t('library.file.choose'));
  await expect(chooseButton).toBeVisible();
  await capture('file-import');

  const fileChooser = page.waitForEvent('filechooser');
  await chooseButton.click();
  const buffer = Buffer.from('{"format":"cuachuan-system","version":1,"system":{"name":"Hệ 55"}}');
  await (await fileChooser).setFiles({ name: 'he-55.json', mimeType: 'application/json', buffer });
  await expect(page.getByText(t('library.file.refusedTitle'))).toBeVisible();
  await capture('file-import-refused');

  await page.goto(`/library/prices?systemId=${systemId}`);
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await capture('missing-prices');

  await page.goto(`/systems/${systemId}`);
  await getButton(page, t('common.share')).click();
  await capture('share-system');
});

test('calibration', async ({ page, seeder, signIn, capture, t }) => {
  const systemId = await seeder.importSystem('viet-phap-450', { hasPrices: false });
  await signIn(seeder.login, { route: `/systems/${systemId}/calibrate` });
  const modelButton = getButton(page, /^Cửa đi 1 cánh [^,]/);
  await expect(modelButton).toBeVisible();
  await capture('calibration-models');

  await modelButton.click();
  await capture('calibration-blank');

  await fillField(page, t('calibration.size.width'), '940');
  await fillField(page, t('calibration.size.height'), '2200');
  await getButton(page, t('calibration.measurements.omitLabel', { name: 'Ốp chân cánh' })).click();
  await fillField(page, 'Nẹp đứng cửa đi', '2015');
  await fillField(page, 'Rộng kính cửa đi', '916');
  await fillField(page, 'Cao kính cửa đi', '2009');
  await getButton(page, t('calibration.review.open')).click();
  await scrollTo(page, t('calibration.measurements.requiredTitle'));
  await capture('calibration-refused');

  await fillField(page, 'Nẹp ngang cửa đi', '684');
  await fillField(page, 'Rộng kính cửa đi', '716');
  await getButton(page, t('calibration.review.open')).click();
  await capture('calibration-review');
  await scrollTo(page, t('calibration.review.readyModels'));
  await capture('calibration-review-changes');
});
