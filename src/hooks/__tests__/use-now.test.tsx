import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from '../../../test/support/render-app';
import { renderScreen } from '../../../test/support/render-screen';
import { useNow } from '../use-now';

function ClockScreen({ onRender }) {
  onRender(useNow());
  return null;
}

async function renderClock() {
  const onRender = jest.fn();
  const app = await renderScreen(<ClockScreen onRender={onRender} />);
  const getLagMs = () => app.runtime.services.clock.getEpochMs() - onRender.mock.lastCall[0];
  return { ...app, getLagMs };
}

function setAppState(state) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

afterEach(() => {
  AppState.currentState = 'active';
});

it('follows the clock', async () => {
  const { getLagMs } = await renderClock();

  await advanceTime(5000);

  expect(getLagMs()).toBe(0);
});

it('stops under another screen and catches up on return', async () => {
  const { getLagMs, openOtherScreen, goBack } = await renderClock();

  await openOtherScreen();
  await advanceTime(5000);
  expect(getLagMs()).toBe(5000);

  await goBack();
  expect(getLagMs()).toBe(0);
});

it('stops in the background and catches up in the foreground', async () => {
  const { getLagMs } = await renderClock();

  setAppState('background');
  await advanceTime(5000);
  expect(getLagMs()).toBe(5000);

  setAppState('active');
  expect(getLagMs()).toBe(0);
});
