import type { Page } from '@playwright/test';

import { DEFAULT_EPOCH_MS } from '../../dev/fakes/clock';
import type { WalkOptions } from '../../dev/fakes/movement';
import {
  DEVICE_SETTINGS_KEY,
  PHONE_WINDOW_NAME,
  SAFE_AREA_INSETS,
  type DeviceSettings,
} from '../../dev/preview/device-settings';
import type { PreviewDriver } from '../../dev/preview/driver';

const LAUNCH_TIMEOUT_MS = 90_000;

interface LaunchOptions extends Partial<DeviceSettings> {
  hasSampleData?: boolean;
}

export type Phone = ReturnType<typeof createPhone>;

/** Drives the fake phone of the preview. The app fills the page, without the workbench. */
export function createPhone(page: Page) {
  /** Runs `action` in the page. It can use only its parameters, and `input` must be serializable. */
  async function evaluate<Result, Input = undefined>(
    action: (driver: PreviewDriver, input: Input) => Result | Promise<Result>,
    input?: Input,
  ): Promise<Result> {
    const driver = await page.waitForFunction(() => window.previewDriver, undefined, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
    return driver.evaluate(action as never, input);
  }

  async function openUrl(url: string) {
    await page.goto(url);
    await evaluate(() => {});
  }

  /** Kills the app and launches it at `url` over the same storage. */
  async function relaunch(url = '/') {
    await evaluate((driver) => driver.saveStorage());
    await openUrl(url);
  }

  return {
    evaluate,
    /** Starts a fresh install that stands still with a strong signal and every permission. */
    async launch(url = '/', { hasSampleData, ...overrides }: LaunchOptions = {}) {
      const settings: Partial<DeviceSettings> = {
        movement: 'still',
        timeScale: 1,
        locationPermission: 'precise',
        clockOffsetMs: DEFAULT_EPOCH_MS - Date.now(),
        ...overrides,
      };
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.addInitScript(
        ({ windowName, key, value }) => {
          window.name = windowName;
          localStorage[key] ??= value;
        },
        {
          windowName: PHONE_WINDOW_NAME,
          key: DEVICE_SETTINGS_KEY,
          value: JSON.stringify(settings),
        },
      );
      if (!hasSampleData) return openUrl(url);
      await openUrl('/');
      await evaluate((driver) => driver.loadSampleData());
      if (url !== '/') await relaunch(url);
    },
    relaunch,
    updateSettings: (changes: Partial<DeviceSettings>) =>
      evaluate((driver, input) => driver.updateSettings(input), changes),
    walk: (distanceM: number, options?: WalkOptions) =>
      evaluate((driver, input) => driver.walk(input.distanceM, input.options), {
        distanceM,
        options,
      }),
    standStill: (durationS: number) =>
      evaluate((driver, input) => driver.standStill(input), durationS),
    advanceClock: (durationMs: number) =>
      evaluate((driver, input) => driver.services.clock.advance(input), durationMs),
    insertRecords: (records: Parameters<PreviewDriver['insertRecords']>[0]) =>
      evaluate((driver, input) => driver.insertRecords(input), records),
  };
}
