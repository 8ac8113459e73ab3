import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Login } from '../../dev/demo/login';
import { WorkshopSeeder } from '../../dev/demo/WorkshopSeeder';
import { createI18n } from '../../src/services/i18n/i18n';
import { API_URL } from './addresses';

/** Longer than the entry animation of a sheet or a toast. */
const ANIMATION_DURATION_MS = 450;

interface Fixtures {
  /** Translates into the language that the app starts in. */
  t: TFunction;
  /** A new account with an empty workshop. */
  seeder: WorkshopSeeder;
  /** Signs in through the Sign-in screen, then opens `route`. */
  signIn: (login: Login, options?: { route?: string; page?: Page }) => Promise<void>;
  /** Opens a second device, with empty storage. */
  openDevice: () => Promise<Page>;
  /** Writes `<SCREENSHOT_DIRECTORY>/<variant>/<name>.png`. */
  capture: (name: string, page?: Page) => Promise<void>;
}

export function createLogin(): Login {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: 'test-password-1' };
}

function setApiUrl(apiUrl: string) {
  window.previewApiUrl = apiUrl;
}

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, use) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await context.addInitScript(setApiUrl, API_URL);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },

  t: async ({ locale }, use) => use(createI18n(locale === 'en-US' ? 'en' : 'vi').t),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  seeder: async ({}, use) => use(await WorkshopSeeder.create(API_URL, createLogin())),

  signIn: async ({ page: defaultPage, t }, use) => {
    await use(async ({ email, password }, { route, page = defaultPage } = {}) => {
      await page.goto('/');
      await page.getByLabel(t('auth.email')).fill(email);
      await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
      await page.getByRole('button', { name: t('auth.signIn') }).click();
      await expect(page.getByText(t('sync.synced'))).toBeVisible({ timeout: 30_000 });
      if (route) await page.goto(route);
    });
  },

  openDevice: async ({ browser }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      await page.addInitScript(setApiUrl, API_URL);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  capture: async ({ page: defaultPage }, use, { project, outputDir }) => {
    await use(async (name, page = defaultPage) => {
      const directory = process.env.SCREENSHOT_DIRECTORY ?? outputDir;
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(directory, project.name, `${name}.png`) });
    });
  },
});

export { expect };
