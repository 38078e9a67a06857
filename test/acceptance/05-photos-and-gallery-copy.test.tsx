import { screen } from '@testing-library/react-native';

import { addGalleryPhotos } from '../support/find-steps';
import { insertFind } from '../support/finds';
import { buildFind } from '../support/records';
import { renderApp } from '../support/render-app';

it('shows 3 added photos in the carousel and copies them to the gallery', async () => {
  const find = buildFind();
  const app = await renderApp({
    initialUrl: `/find/${find.id}`,
    prepare: (runtime) => insertFind(runtime, find),
  });

  await addGalleryPhotos(app, 3);

  expect(await screen.findByLabelText('Photo 1 of 3')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Open photo/, { includeHiddenElements: true })).toHaveLength(3);
  expect(await app.services.photos.listGallery()).toHaveLength(3);
});
