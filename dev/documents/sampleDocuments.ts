/**
 * Writes the demo project's four documents as PDFs. It needs Chromium and the server's packages,
 * but no running server.
 *
 * Usage: npm run --silent sample:documents -- DIRECTORY
 */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { DOCUMENT_KINDS, renderDocument } from '../../src/services/documents';
import { getChromiumLaunchOptions } from '../chromium';
import { resolvePathArgument } from '../commandLine';
import { buildDemoWorkshop } from '../demo/buildDemoWorkshop';
import { buildProject } from '../demo/buildProject';
import { TOWNHOUSE } from '../demo/demoProjects';
import { getLibrarySystem, loadLibrary } from '../library/loadLibrary';
import { buildDocumentInputs } from './buildDocumentInputs';
import { printPdf } from './printPdf';

async function writeSampleDocuments(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  const demo = buildDemoWorkshop(getLibrarySystem(loadLibrary(), 'xingfa-55'));
  const inputs = await buildDocumentInputs(
    { ...demo, ...(await buildProject(demo, TOWNHOUSE)) },
    new Date().toISOString(),
  );

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const kind of DOCUMENT_KINDS) {
      const outputPath = path.join(outputDirectory, `${kind}.pdf`);
      const { html } = await renderDocument(inputs[kind], 'vi');
      await printPdf(page, html, outputPath);
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

const [directoryArgument] = process.argv.slice(2);
if (directoryArgument === undefined) {
  console.error('Usage: npm run --silent sample:documents -- DIRECTORY');
  process.exit(2);
}
writeSampleDocuments(resolvePathArgument(directoryArgument)).catch((error: unknown) => {
  console.error(`Writing to ${directoryArgument} failed. ${String(error)}`);
  process.exitCode = 1;
});
