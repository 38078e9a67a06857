import fs from 'node:fs';
import path from 'node:path';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createDefaultSettings, getLocale, type Locale } from '@/domain/settings';
import { createI18n } from '@/i18n';

import { createPhone, type Phone } from './phone';

export { expect };

const PROJECT_PATH = path.resolve(__dirname, '../..');
const EXPORT_PATH = path.join(PROJECT_PATH, 'dev/dist');
/** A development build logs this under the reduced motion that screenshots use. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

interface Fixtures {
  phone: Phone;
  /** The locale that the app picks for the project's device language. */
  appLocale: Locale;
  t: TFunction;
  /** Writes screenshots/<variant>/<name>.png and asserts that axe-core finds no violation. */
  capture: (name: string) => Promise<void>;
  /** Any entry fails the test. A test that provokes an error removes its entry. */
  consoleProblems: string[];
}

/** Answers every request from dev/dist, so tests need no server and no free port. */
async function serveExportedPreview(context: BrowserContext, baseUrl: string) {
  await context.route(`${baseUrl}/**`, (route) => {
    const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
    const isPage = route.request().isNavigationRequest();
    return route.fulfill({ path: path.join(EXPORT_PATH, isPage ? 'index.html' : filePath) });
  });
}

async function listAccessibilityViolations(page: Page) {
  await page.evaluate(fs.readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8'));
  return page.evaluate(async () => {
    const { axe } = window as unknown as { axe: typeof import('axe-core') };
    const { violations } = await axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
    );
  });
}

/** Waits until images are decoded and two screenshots in a row are equal, or 10 were taken. */
async function takeStableScreenshot(page: Page) {
  await page.evaluate(() => {
    // A lazy image outside the viewport would never finish decoding.
    for (const image of document.images) image.loading = 'eager';
    return Promise.allSettled([...document.images].map((image) => image.decode()));
  });
  let screenshot = await page.screenshot();
  for (let attempt = 1; attempt < 10; attempt += 1) {
    const previousScreenshot = screenshot;
    await page.waitForTimeout(150);
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

// Playwright's docs name the second parameter `use`, which ESLint takes for React's hook.
export const test = baseTest.extend<Fixtures>({
  context: async ({ context, baseURL }, provide) => {
    // Without its sockets, the dev server cannot hot-reload the page during a test.
    if (process.env.PREVIEW_URL) await context.routeWebSocket(/./, () => {});
    else await serveExportedPreview(context, String(baseURL));
    await provide(context);
  },
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !message.text().startsWith(REDUCED_MOTION_NOTICE))
          problems.push(message.text());
      });
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
  phone: ({ page }, provide) => provide(createPhone(page)),
  appLocale: ({ locale }, provide) => provide(getLocale(createDefaultSettings([String(locale)]))),
  t: ({ appLocale }, provide) => provide(createI18n(appLocale).t),
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      const directoryPath = path.join(
        PROJECT_PATH,
        'screenshots',
        project.name.replace('screenshots-', ''),
      );
      fs.mkdirSync(directoryPath, { recursive: true });
      fs.writeFileSync(path.join(directoryPath, `${name}.png`), await takeStableScreenshot(page));
      expect.soft(await listAccessibilityViolations(page), `axe-core on ${name}`).toEqual([]);
    }),
});
