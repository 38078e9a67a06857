import { screen } from '@testing-library/react-native';

import { getShownDistanceKm, startTransectFromHome } from '../support/recording-steps';
import { renderApp } from '../support/render-app';

it('draws the polyline and reads 0.2 km ±10% after a walk of 200 m', async () => {
  const app = await renderApp();
  await startTransectFromHome(app, 'T1');

  await app.walk(200);

  const vertices = screen.getByTestId('fake-map-segment').props.children.split(' ');
  expect(vertices.length).toBeGreaterThan(40);
  expect(getShownDistanceKm()).toBeGreaterThanOrEqual(0.18);
  expect(getShownDistanceKm()).toBeLessThanOrEqual(0.22);
});
