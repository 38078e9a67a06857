import { screen } from '@testing-library/react-native';

import { createSourceImages } from './finds';
import { pressButton } from './recording-steps';
import { advanceTime, runTask, type renderApp } from './render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Longer than a sheet's exit transition. */
const SHEET_EXIT_MS = 500;

/** Searches the open picker for a scientific name and chooses it. */
export async function chooseSpecies(app: App, name: string) {
  await app.user.paste(await screen.findByRole('searchbox'), name);
  await app.user.press(screen.getByRole('radio', { name: new RegExp(name) }));
  await advanceTime(SHEET_EXIT_MS);
}

export async function closePicker(app: App) {
  await screen.findByRole('searchbox');
  await pressButton(app, 'Close');
  await advanceTime(SHEET_EXIT_MS);
}

/** Presses Gallery, picks `count` images and waits until the batch ends. */
export async function addGalleryPhotos(app: App, count: number) {
  app.services.photos.pickQueue.push(await runTask(() => createSourceImages(app, count)));
  await pressButton(app, 'Gallery');
  while (app.runtime.stores.find.photoBatch$.isRunning.peek()) await app.waitForImages();
  await advanceTime(0);
}

export function listStoredFinds({ runtime }: App) {
  return runTask(() =>
    runtime.database.read((connection) => connection.query('SELECT * FROM finds')),
  );
}
