import { screen } from '@testing-library/react-native';

import { readPoints } from '../support/recording';
import { getShownDistanceKm, pressButton, startTransectFromHome } from '../support/recording-steps';
import { renderApp } from '../support/render-app';

it('stores no point and no distance for a stretch walked while paused', async () => {
  const app = await renderApp();
  const transectId = await startTransectFromHome(app, 'T1');
  await app.walk(102);

  await pressButton(app, 'Pause');
  const pauseStartLat = app.services.location.position.lat;
  await app.walk(100);
  const pauseEndLat = app.services.location.position.lat;
  await pressButton(app, 'Resume');
  await app.walk(102);

  const points = await readPoints(app.runtime, transectId);
  expect(points.filter(({ lat }) => lat > pauseStartLat && lat <= pauseEndLat)).toEqual([]);
  expect(screen.getAllByTestId('fake-map-segment')).toHaveLength(2);
  expect(getShownDistanceKm()).toBe(0.2);
});
