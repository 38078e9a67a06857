import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

/** With PREVIEW_URL, tests use a running `npm run dev` in place of the exported preview. */
const PREVIEW_URL = process.env.PREVIEW_URL;

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
}

const SCREENSHOT_VARIANTS = {
  'en-light': { locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  'sr-dark': { locale: 'sr-Cyrl-RS', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  'sr-latin-320': {
    locale: 'sr-Latn-RS',
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
  },
} as const;

// Workers inherit the value, so runs that overlap in time keep separate output directories.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: PREVIEW_URL ? 1 : '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...SCREENSHOT_VARIANTS['en-light'],
    baseURL: PREVIEW_URL ?? 'http://localhost',
    timezoneId: 'Europe/Belgrade',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, options]) => ({
      name: `screenshots-${variant}`,
      testDir: 'test/screenshots',
      use: {
        ...options,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
});
