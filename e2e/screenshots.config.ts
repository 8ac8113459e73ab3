import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.shots.ts',
  timeout: 240_000,
  use: { locale: 'vi-VN' },
  projects: [
    { name: 'light' },
    { name: 'small', use: { viewport: { width: 360, height: 640 } } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'english', use: { locale: 'en-US' } },
  ],
});
