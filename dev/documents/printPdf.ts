import type { Page } from '@playwright/test';

/** Prints `html` as expo-print does on Android, where Chromium applies the `@page` rule. */
export async function printPdf(page: Page, html: string, outputPath: string): Promise<void> {
  await page.setContent(html);
  await page.pdf({ path: outputPath, preferCSSPageSize: true });
}
