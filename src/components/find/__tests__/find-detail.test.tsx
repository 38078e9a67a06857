import { fireEvent, screen } from '@testing-library/react-native';

import { insertTransects } from '@/database/transects';

import { addGalleryPhotos, listStoredFinds } from '../../../../test/support/find-steps';
import { insertFind, listPhotoFiles, pickPhotos, readPhotos } from '../../../../test/support/finds';
import { pressButton } from '../../../../test/support/recording-steps';
import { buildFind, buildTransect } from '../../../../test/support/records';
import { advanceTime, renderApp, runTask } from '../../../../test/support/render-app';

async function openDetail({ photoCount = 0, transect, ...overrides } = {}) {
  const find = buildFind({ transectId: transect?.id ?? null, ...overrides });
  const app = await renderApp({
    initialUrl: `/find/${find.id}`,
    async prepare(runtime) {
      if (transect)
        await runtime.database.write((connection) => insertTransects(connection, [transect]));
      await insertFind(runtime, find);
      await pickPhotos(runtime, find.id, photoCount);
    },
  });
  return { ...app, findId: find.id };
}

it('shows every field', async () => {
  await openDetail({
    speciesId: 'vipera-berus',
    identification: 'probable',
    stage: 'subadult',
    sex: 'female',
    dataType: 'roadkill',
    method: 'hand',
    habitat: 'meadow',
    waterBody: 'ditch',
    abundance: 12,
    notes: 'Melanistic',
  });
  const names = ['Adder', 'Vipera cf. berus', 'Venomous', 'Probable'];
  const fields = [
    'Subadult',
    'Female',
    'Roadkill',
    'By hand',
    'Meadow',
    'Ditch',
    '12',
    'Melanistic',
  ];
  const position = ['9 May 2026, 08:10', '43.87400° N 19.41100° E', '800 m', '±4 m', '34TCP75'];
  expect([...names, ...fields, ...position].filter((text) => !screen.queryByText(text))).toEqual(
    [],
  );
});

it('links to its transect', async () => {
  const transect = buildTransect();
  const app = await openDetail({ transect });
  await app.user.press(screen.getByRole('link', { name: /Đetinja gorge/ }));
  await advanceTime(100);
  expect(app.getPathname()).toBe(`/transect/${transect.id}`);
});

it('shows an edit on return', async () => {
  const app = await openDetail();
  await pressButton(app, 'Edit');
  await app.user.paste(await screen.findByLabelText('Abundance'), '37');
  await pressButton(app, 'Save');
  expect(await screen.findByText('37')).toBeOnTheScreen();
});

it('adds photos to the saved find after its form was opened and closed', async () => {
  const app = await openDetail();
  await pressButton(app, 'Edit');
  await screen.findByRole('button', { name: 'Save' });
  await pressButton(app, 'Close');
  await addGalleryPhotos(app, 1);
  expect(await runTask(() => readPhotos(app.runtime, app.findId))).toHaveLength(1);
});

it('deletes the photo that the viewer shows', async () => {
  const app = await openDetail({ photoCount: 2 });
  const [firstPhoto] = await runTask(() => readPhotos(app.runtime, app.findId));
  await pressButton(app, 'Open photo 1');
  await pressButton(app, 'Next photo');
  await pressButton(app, 'Delete photo');
  await pressButton(app, 'Delete');
  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(await listPhotoFiles(app.runtime)).toEqual([`${firstPhoto.id}.jpg`]);
});

it('closes the viewer with its last photo', async () => {
  const app = await openDetail({ photoCount: 1 });
  await pressButton(app, 'Open photo 1');
  await pressButton(app, 'Delete photo');
  await pressButton(app, 'Delete');
  expect(await screen.findByText('0/20')).toBeOnTheScreen();
});

it('shows a placeholder for a photo whose file cannot be loaded', async () => {
  await openDetail({ photoCount: 1 });
  fireEvent(screen.getByLabelText('Open photo 1'), 'error', { nativeEvent: { error: 'ENOENT' } });
  expect(screen.getByText('The photo’s file is missing')).toBeOnTheScreen();
});

it('explains a denied camera and links to the settings', async () => {
  const app = await openDetail();
  app.services.photos.isCameraAllowed = false;
  await pressButton(app, 'Camera');
  await pressButton(app, 'Open settings');
  expect(app.services.system.openedSettings).toEqual(['app']);
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('after "Delete find" and "%s" leaves %d finds', async (answer, findCount) => {
  const app = await openDetail();
  await pressButton(app, 'More actions');
  await pressButton(app, 'Delete find');
  await pressButton(app, answer);
  await advanceTime(500);
  expect(await listStoredFinds(app)).toHaveLength(findCount);
});

it('says that a find no longer exists', async () => {
  await renderApp({ initialUrl: `/find/${buildFind().id}` });
  expect(screen.getByText('This find no longer exists')).toBeOnTheScreen();
});
