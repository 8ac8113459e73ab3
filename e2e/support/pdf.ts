import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { printPdf } from '../../dev/documents/printPdf';

/** Prints `html` and returns the text of each page, with every run of spaces as one space. */
export async function readPdfPages(page: Page, html: string, pdfPath: string): Promise<string[]> {
  await printPdf(page, html, pdfPath);
  const text = execFileSync('pdftotext', ['-layout', '-enc', 'UTF-8', pdfPath, '-'], {
    encoding: 'utf8',
  });
  // pdftotext ends every page with a form feed.
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.normalize('NFC').replace(/\s+/g, ' '));
}
