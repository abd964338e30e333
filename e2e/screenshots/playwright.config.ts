import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { PhoneOptions } from '../support/fixtures';

const SMALL_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<PhoneOptions>(baseConfig, {
  timeout: 300_000,
  reporter: [['list'], ['./ContactSheetReporter.ts']],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-390' },
    { name: 'el-390', use: { language: 'el' } },
    { name: 'en-320', use: { viewport: SMALL_VIEWPORT } },
    { name: 'el-320', use: { language: 'el', viewport: SMALL_VIEWPORT } },
    { name: 'en-390-large-text', use: { fontScale: 2 } },
  ],
});
