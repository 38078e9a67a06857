import { screen, waitFor } from '@testing-library/react-native';

import { getPhotoUri } from '@/operations/storage';

import { storeRecords } from '../../../../test/support/exports';
import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';
import { advanceTime, renderApp } from '../../../../test/support/render-app';

const gorge = buildTransect({ name: 'Клисура Ђетиње' });
const pond = buildTransect({ name: 'Pond', startedAt: '2025-04-01T08:00:00.000+02:00' });
const find = buildFind({ transectId: gorge.id });
const photo = buildPhoto({ findId: find.id });

async function openSheet(initialUrl = '/export') {
  const app = await renderApp({
    initialUrl,
    prepare: (runtime) =>
      storeRecords(runtime, { transects: [gorge, pond], finds: [find], photos: [photo] }),
  });
  await screen.findByRole('button', { name: 'Generate' });
  return {
    ...app,
    pressButton: async (name) => app.user.press(await screen.findByRole('button', { name })),
    chooseRadio: (name) => app.user.press(screen.getByRole('radio', { name })),
    listTemporaryDirectories: () =>
      app.services.files.listDirectory(`${app.services.files.cacheDirectoryUri}transfers/`),
  };
}

test('says that there is nothing to export on a fresh install', async () => {
  await renderApp({ initialUrl: '/export' });
  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

test('explains why a survey without finds has no CSV', async () => {
  const { chooseRadio } = await openSheet(`/export?transectId=${pond.id}`);
  await chooseRadio(/^CSV/);
  expect(screen.getByText(/A CSV file lists finds/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
});

test('selects the transects that a search matches', async () => {
  const { user, chooseRadio, pressButton } = await openSheet();
  await chooseRadio('Selected');
  await user.paste(await screen.findByRole('searchbox', { name: 'Name or year' }), 'djetinje 2026');
  await pressButton('Select all');
  await pressButton('Done');
  expect(await screen.findByText('1 transect · 1 find · 1 photo')).toBeOnTheScreen();
});

test('cannot generate an empty selection', async () => {
  const { chooseRadio, pressButton } = await openSheet();
  await chooseRadio('Selected');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('keeps locations hidden in Darwin Core after they were shown in CSV', async () => {
  const { user, chooseRadio } = await openSheet();
  const getSwitch = () => screen.getByRole('switch', { name: /^Hide exact locations/ });
  await chooseRadio(/^CSV/);
  await user.press(getSwitch());
  await user.press(getSwitch());
  await chooseRadio(/^Darwin Core/);
  expect(getSwitch()).toBeChecked();
});

test('saves to a folder without opening the share sheet', async () => {
  const { services, chooseRadio, pressButton } = await openSheet();
  await chooseRadio(/^GPX/);
  await pressButton('Save to folder');
  expect(await screen.findByText('Saved to the folder')).toBeOnTheScreen();
  expect(services.documents.savedFiles).toMatchObject([{ name: 'bombina-2026-05-10.gpx' }]);
  expect(services.documents.sharedFiles).toEqual([]);
});

test('shows a failed save, and keeps the file for another try', async () => {
  const { services, chooseRadio, pressButton } = await openSheet();
  jest.spyOn(services.documents, 'copyToDirectory').mockRejectedValueOnce(new Error('EACCES'));
  await chooseRadio(/^GPX/);
  await pressButton('Save to folder');
  await screen.findByText(/couldn’t be saved to that folder/);
  await pressButton('Save to folder');
  expect(await screen.findByText('Saved to the folder')).toBeOnTheScreen();
});

test('says when the storage is full', async () => {
  const { services, pressButton } = await openSheet();
  services.files.availableBytes = 0;
  await pressButton('Generate');
  expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
});

test('reports a missing photo before anything is shared', async () => {
  const { runtime, services, pressButton } = await openSheet();
  await services.files.deleteFile(getPhotoUri(runtime, photo.id));
  await pressButton('Generate');
  await advanceTime(1000);
  expect(await screen.findByText(/1 photo is no longer on this phone/)).toBeOnTheScreen();
  expect(services.documents.sharedFiles).toEqual([]);
});

test('deletes an export that was never shared when the user moves on', async () => {
  const { chooseRadio, pressButton, listTemporaryDirectories } = await openSheet();
  await chooseRadio(/^GPX/);
  await pressButton('Save to folder');
  await pressButton('Export something else');
  await waitFor(async () => expect(await listTemporaryDirectories()).toEqual([]));
});

test('keeps a shared export, which the receiving app may still be reading', async () => {
  const { chooseRadio, pressButton, listTemporaryDirectories } = await openSheet();
  await chooseRadio(/^GPX/);
  await pressButton('Generate');
  await pressButton('Export something else');
  expect(await listTemporaryDirectories()).toHaveLength(1);
});
