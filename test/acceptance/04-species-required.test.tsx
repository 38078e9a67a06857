import { screen } from '@testing-library/react-native';

import { closePicker, listStoredFinds } from '../support/find-steps';
import { pressButton, startTransectFromHome } from '../support/recording-steps';
import { renderApp } from '../support/render-app';

it('shows a validation error and saves nothing without a species', async () => {
  const app = await renderApp();
  await startTransectFromHome(app, 'T1');
  await app.emitFix();
  await pressButton(app, 'Add find');
  await closePicker(app);

  await pressButton(app, 'Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose the species before saving.');
  expect(app.getPathname()).toBe('/find/new');
  expect(await listStoredFinds(app)).toEqual([]);
});
