import { screen } from '@testing-library/react-native';

import type { renderApp } from './render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function pressButton({ user }: App, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Fills in the New transect sheet of a fresh install and presses Start. */
export async function submitNewTransect(app: App, name: string) {
  await pressButton(app, 'Start transect');
  await app.user.paste(await screen.findByLabelText('Name'), name);
  await pressButton(app, 'Start');
}

/** Starts a transect and waits for its map. Returns the transect's id. */
export async function startTransectFromHome(app: App, name: string) {
  await submitNewTransect(app, name);
  await screen.findByRole('button', { name: 'Add find' });
  return app.runtime.stores.recording.openTransect$.peek()!.id;
}

export function getShownDistanceKm() {
  const label = screen.getByLabelText(/^Distance: /).props['aria-label'];
  return parseFloat(label.replace('Distance: ', ''));
}
