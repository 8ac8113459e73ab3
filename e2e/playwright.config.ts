import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../dev/chromium';
import { API_URL, APP_PORT, APP_URL } from './support/addresses';

const PREVIEW_DIRECTORY = 'dev/dist';

const servers = [
  { command: 'tsx e2e/support/serveApi.ts', url: `${API_URL}/health`, cwd: '..' },
  {
    command: `expo export dev --platform web && sirv ${PREVIEW_DIRECTORY} --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
    url: APP_URL,
    cwd: '..',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    timeout: 300_000,
  },
];

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: process.env.E2E_APP_URL ? [] : servers,
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    timezoneId: 'Asia/Ho_Chi_Minh',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
