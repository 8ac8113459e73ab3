import { expect, test } from '../support/fixtures';

test('an empty workshop', async ({ page, context, t, seeder, signIn, capture }) => {
  await signIn(seeder.login);
  await capture('projects-empty');

  await context.setOffline(true);
  await expect(page.getByText(t('sync.offline'))).toBeVisible();
  await capture('projects-empty-offline');

  await page.getByRole('button', { name: t('projects.list.create') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('project-form-error');

  await page.getByLabel(t('projects.form.name')).fill('Nhà phố Lê Lợi');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('project-form-discard');

  await page.getByRole('button', { name: t('common.discard.cancel') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('projects.detail.emptyMessage')).waitFor();
  await capture('project-empty');

  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('projects-pending');
});

test('the demo workshop', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.saveDemo();
  await signIn(seeder.login);
  await capture('projects');

  await page.getByRole('searchbox').fill('khach san');
  await capture('projects-no-results');

  await page.getByRole('searchbox').fill('le loi');
  await page.getByRole('button', { name: /Nhà phố Lê Lợi/ }).click();
  await page.getByText(t('projects.detail.doors')).waitFor();
  await capture('project');

  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await capture('project-menu');

  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('project-delete');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('button', { name: t('projects.actions.edit') }).click();
  await capture('project-form');

  await page.goto('/projects/00000000-0000-4000-8000-000000000000');
  await page.getByText(t('common.notFound')).waitFor();
  await capture('project-not-found');
});

test('long names and large totals', async ({ page, t, seeder, signIn, capture }) => {
  await seeder.importSystem('xingfa-55');
  const door = { modelKey: 'swing-door-4-midrail-divided-transom', widthMm: 3200, heightMm: 2900 };
  await seeder.saveProject({
    name: 'Khu nghỉ dưỡng và trung tâm hội nghị quốc tế Bãi Trường, giai đoạn hai',
    client: 'Công ty Cổ phần Đầu tư Xây dựng và Thương mại Mẫu',
    status: 'inProduction',
    doors: [999, 400, 20, 5].map((qty) => ({ ...door, label: `Sảnh chính tầng trệt ${qty}`, qty })),
  });
  await signIn(seeder.login);
  await capture('projects-long');

  await page.getByRole('button', { name: /Khu nghỉ dưỡng/ }).click();
  await page.getByText(t('projects.detail.doors')).waitFor();
  await capture('project-long');
});
