import { screen } from '@testing-library/react-native';

import { chooseSpecies, closePicker, listStoredFinds } from '../support/find-steps';
import { pressButton, startTransectFromHome } from '../support/recording-steps';
import { renderApp } from '../support/render-app';

async function openFormOnTransect() {
  const app = await renderApp();
  const transectId = await startTransectFromHome(app, 'T1');
  await app.emitFix({ lat: 43.87412, lon: 19.41087, altitudeM: 812, accuracyM: 6 });
  await pressButton(app, 'Add find');
  return { app, transectId };
}

it('fills in the date, coordinates, altitude and accuracy', async () => {
  const { app } = await openFormOnTransect();
  await closePicker(app);

  expect(screen.getByText('43.87412° N 19.41087° E')).toBeOnTheScreen();
  expect(screen.getByText('10 May 2026, 09:00 · 812 m')).toBeOnTheScreen();
  expect(screen.getByText('±6 m')).toBeOnTheScreen();
});

it('has no input for them', async () => {
  const { app } = await openFormOnTransect();
  await closePicker(app);

  const inputLabels = screen.getAllByDisplayValue(/.*/).map(({ props }) => props['aria-label']);
  expect(inputLabels).toEqual(['Abundance', 'Notes']);
});

it('saves the position at which the form opened, and returns to the map with a marker', async () => {
  const { app, transectId } = await openFormOnTransect();
  await chooseSpecies(app, 'Bufo bufo');
  await app.walk(30);
  await pressButton(app, 'Save');

  expect(await screen.findByTestId('fake-map-marker')).toHaveTextContent('43.874120,19.410870');
  expect(app.getPathname()).toBe('/map');
  expect(await listStoredFinds(app)).toMatchObject([{ transectId, altitudeM: 812, accuracyM: 6 }]);
});
