import { act, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { ScreenHost } from '@/components/shell/screen-host';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeRuntime } from '../../dev/fakes/services';
import { advanceTime } from './render-app';
import { createTestServices } from './runtime';

function TestLayout() {
  return <Stack screenLayout={({ children }) => <ScreenHost>{children}</ScreenHost>} />;
}

async function pushRoute(pathname: string) {
  act(() => router.push(pathname));
  await advanceTime(0);
}

/** Renders `element` at /subject, above an empty home screen and inside the app's providers. */
export async function renderScreen(element: ReactElement) {
  jest.useRealTimers();
  const runtime = createFakeRuntime(await createTestServices(createFakeClock(() => Date.now())));
  const { getPathname } = renderRouter(
    { _layout: TestLayout, index: () => null, subject: () => element, other: () => null },
    { wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders> },
  );
  await advanceTime(100);
  await pushRoute('/subject');
  return {
    runtime,
    getPathname,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    openOtherScreen: () => pushRoute('/other'),
    async goBack() {
      act(() => router.back());
      await advanceTime(0);
    },
  };
}
