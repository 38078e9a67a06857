import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

test('a fresh install shows the empty state and lists no transects', async () => {
  await renderApp();

  expect(await screen.findByText('No transects yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Start transect' }),
    screen.getByRole('button', { name: 'Import' }),
  ]);
});

test('"Start transect" opens the New transect sheet', async () => {
  const app = await renderApp();

  await app.user.press(await screen.findByRole('button', { name: 'Start transect' }));

  expect(await screen.findByRole('heading', { name: 'New transect' })).toBeOnTheScreen();
});
