import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  console.error(
    `Chromium was not found (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
  );
  process.exit(1);
}

// Workers inherit the id. Playwright empties outputDir on start, so simultaneous runs cannot share one.
process.env.E2E_RUN_ID ??= String(process.pid);

export const baseConfig = {
  globalSetup: path.join(import.meta.dirname, 'globalSetup.ts'),
  outputDir: path.join(import.meta.dirname, '../test-results', process.env.E2E_RUN_ID),
  preserveOutput: 'failures-only',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Athens',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
} satisfies PlaywrightTestConfig;
