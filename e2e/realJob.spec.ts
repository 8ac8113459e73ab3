import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createLogin, expect, test } from './support/fixtures';
import { readPdfPages } from './support/pdf';
import {
  clickButton,
  clickDialogButton,
  clickRadio,
  fillField,
  fillFields,
  getButton,
} from './support/steps';
import {
  GROUND_FLOOR,
  type Opening,
  UPPER_FLOORS,
  UPVC_PRICES,
  UPVC_SYSTEM,
  UPVC_WINDOWS,
  XINGFA_PRICES,
} from './support/threeStoreyHouse';

// The expected values were calculated apart from the app, from the systems' deductions and weights,
// with an exhaustive search for the bar counts.

test.use({ locale: 'vi-VN' });

/** Screens below the top one stay mounted, and may hold the same text. */
function expectText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function goBack(page: Page) {
  return clickButton(page, 'Quay lại');
}

async function importSystem(page: Page, name: string, prices: Record<string, string>) {
  await clickButton(page, 'Thêm từ thư viện');
  await clickButton(page, new RegExp(`^${name}`));
  await fillFields(page, prices);
  await clickButton(page, 'Thêm vào xưởng');
  await expect(page.getByRole('button', { name: `Hệ: ${name}` })).toBeVisible();
}

/** Starts on the model picker, and ends on the project. */
async function addOpenings(page: Page, openings: Opening[]) {
  for (const [index, { model, fields, choices, opensInward }] of openings.entries()) {
    if (model !== openings[index - 1]?.model) {
      if (index > 0) await clickButton(page, 'Thêm cửa');
      await clickButton(page, 'Tìm kiếm');
      await page.getByRole('searchbox').fill(model);
      await clickButton(page, model);
    }
    await fillFields(page, fields);
    if (choices) {
      await clickButton(page, /^Tùy chọn/);
      for (const [label, option] of Object.entries(choices)) {
        await clickButton(page, new RegExp(`^${label}:`));
        await clickRadio(page, new RegExp(`^${option}`));
      }
      if (opensInward) await clickRadio(page, 'Mở trong');
      await clickDialogButton(page, 'Xong');
    }
    await clickButton(page, model === openings[index + 1]?.model ? 'Lưu và thêm cửa khác' : 'Lưu');
    await expect(page.getByRole('status')).toContainText(
      `${fields['Rộng (mm)']} × ${fields['Cao (mm)']}`,
    );
  }
}

/** Starts on the Export screen, returns the document's text and leaves that screen. */
async function exportDocument(page: Page, printPage: Page) {
  await clickButton(page, 'Tạo PDF');
  const download = page.waitForEvent('download');
  await clickDialogButton(page, 'Chia sẻ');
  const html = await readFile(await (await download).path(), 'utf8');
  await clickDialogButton(page, 'Đóng');
  await goBack(page);
  return (await readPdfPages(printPage, html, test.info().outputPath('document.pdf'))).join(' ');
}

test('takes a three-storey house from sign-up to cut bars', async ({
  page,
  context,
  openDevice,
}) => {
  test.slow();
  const printPage = await openDevice();

  await test.step('sign up, and start a project before any catalog', async () => {
    const { email, password } = createLogin();
    await page.goto('/');
    await clickRadio(page, 'Tạo tài khoản');
    await fillFields(page, { Email: email, 'Mật khẩu': password });
    await clickButton(page, 'Tạo tài khoản');
    await fillField(page, 'Tên xưởng', 'Nhôm kính Minh Phát');
    await clickButton(page, 'Tạo xưởng');
    await clickButton(page, 'Tạo mới');
    await fillFields(page, { 'Tên công trình': 'Nhà phố Lê Lợi', 'Khách hàng': 'Anh Đức' });
    await clickButton(page, 'Lưu');
  });

  await test.step('add Xingfa 55 and measure the ground floor', async () => {
    await clickButton(page, 'Thêm cửa');
    await importSystem(page, 'Xingfa 55', XINGFA_PRICES);
    await addOpenings(page, GROUND_FLOOR);
  });

  await test.step('measure the upper floors offline', async () => {
    await context.setOffline(true);
    await expectText(page, 'Ngoại tuyến – thay đổi sẽ được đồng bộ');
    await clickButton(page, 'Thêm cửa');
    await addOpenings(page, UPPER_FLOORS);
    await context.setOffline(false);
  });

  await test.step('add a uPVC system and its windows', async () => {
    await clickButton(page, 'Thêm cửa');
    await importSystem(page, UPVC_SYSTEM, UPVC_PRICES);
    await addOpenings(page, UPVC_WINDOWS);
    await expectText(page, 'Tạm tính · 14 bộ · 30,61 m²');
    await expect(getButton(page, /^D1/)).toContainText('Xám ghi · Kính cường lực 10 mm');
  });

  await test.step('enter the labour rate and the prices that were left blank', async () => {
    await clickButton(page, 'Báo giá');
    await clickButton(page, 'Nhập tiền công');
    await fillField(page, 'Nhân công/m²', '150.000');
    await clickButton(page, 'Lưu');
    await clickButton(page, 'Nhập giá');
    await fillFields(page, {
      'Kính cường lực 10 mm': '300.000',
      'Bánh xe': '22.000',
      'Chốt cửa lùa': '34.000',
    });
    await clickButton(page, 'Lưu');
    await expectText(page, '61.056.145');
    await clickButton(page, 'Tính lại');
    await expectText(page, 'Giá vốn');
    await expectText(page, '50.880.119');
  });

  await test.step('quote with transport, a discount and VAT', async () => {
    await clickButton(page, 'Thêm vận chuyển, lắp đặt');
    await fillFields(page, { 'Tên khoản': 'Vận chuyển', 'Số tiền': '1.500.000' });
    await clickDialogButton(page, 'Lưu');
    await clickButton(page, 'Chiết khấu hoặc chốt giá');
    await clickRadio(page, 'Phần trăm');
    await fillField(page, 'Phần trăm giảm', '5');
    await clickDialogButton(page, 'Lưu');
    await page.getByRole('switch', { name: 'VAT 8%' }).click();
    await expectText(page, '64.182.605');

    await clickButton(page, 'Gửi báo giá');
    const text = await exportDocument(page, printPage);
    expect(text).toContain('3200 × 2900 1 9,28 18.802.926 18.802.926');
    expect(text).toContain('600 × 600 3 1,08 1.321.888 3.965.664');
    expect(text).toContain('1205 × 1100 1 1,33 2.151.517 2.151.517');
    expect(text).toMatch(/−3\.127\.807.*4\.754\.267.*Tổng cộng 64\.182\.605/);
    await goBack(page);
    await expectText(page, 'Anh Đức · Đã báo giá');
  });

  await test.step('order bars and glass', async () => {
    await clickButton(page, 'Vật tư');
    await expectText(page, '34.876.496');
    await clickButton(page, 'Đặt hàng vật tư');
    const text = await exportDocument(page, printPage);
    expect(text).toMatch(/Xingfa 55 .*C3295 Nẹp kính Xám ghi 6000 13 .*Tổng 49 cây · 242,1 kg/);
    expect(text).toContain('C3295 Nẹp kính Trắng sứ 6000 1 ');
    expect(text).toMatch(/Sunny Plast uPVC lùa .*Tổng 11 cây.*Tổng 7 cây/);
    expect(text).toMatch(/10 mm 6 tấm · 9,58 m².*633 × 2208 D1 4 /);
    expect(text).toMatch(/8 mm 20 tấm · 12,28 m².*551 × 1230 S1 2 /);
    await goBack(page);
  });

  await test.step('cut the frames of the grey windows', async () => {
    await clickButton(page, 'Sơ đồ cắt');
    await clickButton(page, 'Tất cả các thanh');
    await clickRadio(page, 'C3318 · Khung bao cửa sổ Xám ghi · Đã cắt 0/3 cây');
    await page.getByRole('checkbox', { name: 'Cây 1 đã cắt' }).click();
    await page.getByRole('checkbox', { name: 'Cây 2 đã cắt' }).click();
    await expectText(page, 'Đã cắt 2/3 cây');
    await goBack(page);
  });

  await test.step('re-measure a window whose frame is cut', async () => {
    await getButton(page, /^S1/).click();
    await clickButton(page, 'Sửa cửa');
    await fillFields(page, { 'Rộng (mm)': '1380', 'Cao (mm)': '1350' });
    await clickButton(page, 'Lưu');
    await expect(page.getByLabel('Cánh ngang: từ 671 thành 661')).toBeVisible();
    await clickDialogButton(page, 'Lưu kích thước mới');
    await expectText(page, 'Tổng cộng báo giá 64.056.747');

    await clickButton(page, 'Sơ đồ cắt');
    await clickButton(page, 'Xem');
    await expectText(page, 'Đã cắt nhưng không còn cần');
    await expectText(page, 'Đã cắt 2/4 cây');
    await expect(getButton(page, /^Cây 1: 1400 \+ 1400 \+ 1400 \+ 1400\./)).toBeVisible();
    await goBack(page);
  });

  await test.step('raise the aluminum price and recalculate', async () => {
    await goBack(page);
    await page.getByRole('tab', { name: 'Danh mục' }).click();
    await clickButton(page, /^Xingfa 55/);
    await clickButton(page, 'Đổi giá');
    await fillField(page, 'Giá mỗi kg', '135.000');
    await clickDialogButton(page, 'Đổi giá');
    await goBack(page);
    await page.getByRole('tab', { name: 'Công trình' }).click();
    await expect(getButton(page, /^Nhà phố Lê Lợi/)).toContainText('64.056.747');

    await getButton(page, /^Nhà phố Lê Lợi/).click();
    await expectText(page, '13 giá vật tư đã đổi, ảnh hưởng 8 mục');
    await clickButton(page, 'Tính lại');
    await expectText(page, '+1.716.066');
    await clickButton(page, 'Tính lại');
    await expectText(page, 'Tổng cộng báo giá 65.772.813');
    await goBack(page);
    await expect(getButton(page, /^Nhà phố Lê Lợi/)).toContainText('65.772.813');
    await expectText(page, 'Đã đồng bộ');
  });
});
