import { spawnSync } from 'node:child_process';

import { resolvePathArgument } from '../dev/commandLine';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY [Playwright arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config=e2e/screenshots.config.ts',
    ...playwrightArgs,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: resolvePathArgument(outputDirectory),
    },
  },
);
process.exitCode = status ?? 1;
