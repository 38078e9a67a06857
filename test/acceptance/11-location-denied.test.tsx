import { screen } from '@testing-library/react-native';

import { pressButton, submitNewTransect } from '../support/recording-steps';
import { renderApp } from '../support/render-app';

it.each([
  ['Location is not allowed', { permission: 'denied' }, 'app'],
  ['Precise location is off', { permission: 'approximate' }, 'app'],
  ['Location is switched off', { isServiceEnabled: false }, 'location'],
])('explains "%s", links to settings and creates no transect', async (title, state, page) => {
  const app = await renderApp({
    prepare: ({ services }) => Object.assign(services.location, state),
  });

  await submitNewTransect(app, 'T1');

  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressButton(app, 'Open settings');
  expect(app.services.system.openedSettings).toEqual([page]);
  expect(app.services.sqlite.exec('SELECT id FROM transects')).toEqual([]);
});
