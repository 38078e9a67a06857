import path from 'node:path';

import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/app-providers';

import { createFakeClock } from '../../dev/fakes/clock';
import { standStill, walk, type WalkOptions } from '../../dev/fakes/movement';
import { createFakeRuntime } from '../../dev/fakes/services';
import { FakeMapView } from './fake-map-view';
import {
  createTestRuntime,
  createTestServices,
  killApp,
  type TestRuntime,
  type TestServices,
} from './runtime';

const ROUTES_PATH = path.resolve(__dirname, '../../src/app');

interface RenderAppOptions {
  /** With null, the router asks the system for the launch URL, as it does on a phone. */
  initialUrl?: string | null;
  /** Configures the fakes and writes records in an earlier launch, which is then killed. */
  prepare?: (runtime: TestRuntime) => unknown;
}

/** Awaits `task` inside act(). It advances Jest's fake timers, on which the task may wait. */
export async function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
  let isSettled = false;
  let result!: Promise<Result>;
  await act(async () => {
    result = task();
    Promise.allSettled([result]).then(() => (isSettled = true));
    do await jest.advanceTimersByTimeAsync(1);
    while (!isSettled);
  });
  return result;
}

/** Advances the timers and the fake phone's clock together. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Image encoding takes real time, which `findBy` queries do not wait for under fake timers. */
async function waitForImages({ photos }: TestServices) {
  const { results } = jest.mocked(photos.encodeJpeg).mock;
  await advanceTime(0);
  for (const { value } of results) await runTask(() => Promise.allSettled([value]));
}

async function launchApp(services: TestServices, initialUrl: string | null) {
  const runtime = createFakeRuntime(services) as TestRuntime;
  const router = renderRouter(ROUTES_PATH, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await advanceTime(100);
  return {
    runtime,
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    getPathname: router.getPathname,
    emitFix: (...overrides: Parameters<TestServices['location']['emitFix']>) =>
      runTask(() => services.location.emitFix(...overrides)),
    walk: (distanceM: number, options?: WalkOptions) =>
      runTask(() => walk(services, distanceM, options)),
    standStill: (durationS: number) => runTask(() => standStill(services, durationS)),
    waitForImages: () => waitForImages(services),
  };
}

/** Launches the whole app, with its real routes, on a fake phone with every permission granted. */
export async function renderApp({ initialUrl = '/', prepare }: RenderAppOptions = {}) {
  jest.useRealTimers();
  const services = await createTestServices(createFakeClock(() => Date.now()));
  services.TileMapView = FakeMapView;
  if (prepare) await prepare(await createTestRuntime(services));
  killApp(services);
  jest.spyOn(services.photos, 'encodeJpeg');
  return launchApp(services, initialUrl);
}

/** Kills the rendered app and launches it again over the same storage. */
export function relaunchApp({ services }: { services: TestServices }, initialUrl = '/') {
  screen.unmount();
  killApp(services);
  return launchApp(services, initialUrl);
}
