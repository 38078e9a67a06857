import { screen } from '@testing-library/react-native';

import { loadTransectFinds } from '@/operations/recording/map-records';

import { OfflineMapView } from '../support/fake-map-view';
import { readTransect } from '../support/recording';
import { pressButton, startTransectFromHome } from '../support/recording-steps';
import { advanceTime, renderApp } from '../support/render-app';

it('saves a transect and a find, and draws them on the grid, when no tile loads', async () => {
  const app = await renderApp({
    prepare: ({ services }) => (services.TileMapView = OfflineMapView),
  });
  const transectId = await startTransectFromHome(app, 'T1');
  await advanceTime(15_000);
  await app.walk(100);

  await pressButton(app, 'Add find');
  await app.user.press(await screen.findByRole('radio', { name: /^Fire salamander/ }));
  await pressButton(app, 'Save');

  expect(await screen.findByRole('button', { name: 'Fire salamander, ×1' })).toBeOnTheScreen();
  expect(screen.queryByTestId('fake-map')).toBeNull();
  expect(screen.getByTestId('map-trace', { includeHiddenElements: true }).props.d).toMatch(/^M.+L/);
  expect((await readTransect(app.runtime, transectId)).distanceM).toBeCloseTo(100, -1);
  expect(await loadTransectFinds(app.runtime, transectId)).toHaveLength(1);
});
