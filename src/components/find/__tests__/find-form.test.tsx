import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startTransect } from '@/operations/recording/transect-status';

import {
  addGalleryPhotos,
  chooseSpecies,
  closePicker,
  listStoredFinds,
} from '../../../../test/support/find-steps';
import {
  createSourceImages,
  insertFind,
  listPhotoFiles,
  openCompleteDraft,
} from '../../../../test/support/finds';
import { TRANSECT_FIELDS } from '../../../../test/support/recording';
import { pressButton } from '../../../../test/support/recording-steps';
import { buildFind, buildTransect } from '../../../../test/support/records';
import { advanceTime, relaunchApp, renderApp, runTask } from '../../../../test/support/render-app';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const pressRadio = (app, name) => app.user.press(screen.getByRole('radio', { name }));

async function openNewForm(prepare) {
  const app = await renderApp({ initialUrl: '/find/new', prepare });
  await chooseSpecies(app, 'Rana dalmatina');
  return app;
}

async function openLocatedForm(prepare) {
  const app = await openNewForm(prepare);
  await app.emitFix();
  return app;
}

function openEditForm(find) {
  return renderApp({
    initialUrl: `/find/${find.id}/edit`,
    prepare: (runtime) => insertFind(runtime, find),
  });
}

async function saveFind(app) {
  await pressButton(app, 'Save');
  await screen.findByText('Find saved');
  return (await listStoredFinds(app))[0];
}

describe('identification', () => {
  it.each([
    ['Probable', { speciesId: 'rana-dalmatina', identification: 'probable' }],
    ['Genus only', { speciesId: 'rana-sp', identification: 'genus' }],
  ])('saves "%s"', async (label, expected) => {
    const app = await openLocatedForm();
    await pressRadio(app, label);
    expect(await saveFind(app)).toMatchObject(expected);
  });

  it('returns from genus only to the species that was chosen', async () => {
    const app = await openLocatedForm();
    await pressRadio(app, 'Genus only');
    await pressRadio(app, 'Certain');
    expect(screen.getByText('Agile frog')).toBeOnTheScreen();
  });

  it('asks for the species when a genus-only find becomes probable', async () => {
    const app = await openEditForm(
      buildFind({ speciesId: 'pelophylax-sp', identification: 'genus' }),
    );
    await pressRadio(app, 'Probable');
    await pressRadio(app, /Pool frog/);
    expect(await saveFind(app)).toMatchObject({
      speciesId: 'pelophylax-lessonae',
      identification: 'probable',
    });
  });

  it('opens the picker for an imported find of unknown species', async () => {
    const app = await openEditForm(buildFind({ speciesId: 'unknown' }));
    await chooseSpecies(app, 'Pelophylax sp');
    expect(await saveFind(app)).toMatchObject({
      speciesId: 'pelophylax-sp',
      identification: 'genus',
    });
  });
});

describe('position', () => {
  it('says why Save is unavailable without any fix', async () => {
    await openNewForm();
    await advanceTime(20_000);
    expect(screen.getByText('No GPS position')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('allows saving with a last known fix, and shows its age', async () => {
    await openNewForm(async ({ services }) => {
      await services.location.emitFix({ epochMs: services.clock.getEpochMs() - 7 * 60_000 });
    });
    await advanceTime(20_000);
    expect(screen.getByText(/last known position, from 7 min ago/)).toBeOnTheScreen();
    expect(getSaveButton()).toBeEnabled();
  });

  it.each([
    [100, 0],
    [101, 1],
  ])('at an accuracy of %d m shows %d warnings and allows saving', async (accuracyM, count) => {
    const app = await openNewForm();
    await app.emitFix({ accuracyM });
    expect(screen.queryAllByText('Low accuracy')).toHaveLength(count);
    expect(getSaveButton()).toBeEnabled();
  });

  it('explains denied location and links to the settings', async () => {
    const app = await openNewForm(({ services }) => (services.location.permission = 'denied'));
    await pressButton(app, 'Open settings');
    expect(app.services.system.openedSettings).toEqual(['app']);
    expect(getSaveButton()).toBeDisabled();
  });

  it('asks for location permission for a first incidental find', async () => {
    await openLocatedForm(({ services }) => (services.location.permission = 'undetermined'));
    expect(getSaveButton()).toBeEnabled();
  });

  it.each([
    ['Move find', 45],
    ['Cancel', 43.874],
  ])('after Refresh and "%s" saves a find at latitude %d', async (answer, lat) => {
    const find = buildFind();
    const app = await openEditForm(find);
    await pressButton(app, 'Refresh position');
    await pressButton(app, answer);
    await advanceTime(500);
    await app.emitFix({ lat: 45 });
    expect(await saveFind(app)).toMatchObject({ lat, observedAt: find.observedAt });
  });

  it('stops the receiver when the form closes', async () => {
    const app = await openLocatedForm();
    await saveFind(app);
    expect(app.services.location.watchers.size).toBe(0);
  });
});

describe('saving', () => {
  it('shows an invalid abundance beside its field', async () => {
    const app = await openLocatedForm();
    await app.user.paste(screen.getByLabelText('Abundance'), '10000');
    await pressButton(app, 'Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/from 1 to 9999/);
  });

  it('shows a failure and succeeds on the next try', async () => {
    const app = await openLocatedForm();
    jest.spyOn(app.runtime.database, 'write').mockRejectedValueOnce(new Error('disk is full'));
    await pressButton(app, 'Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
    expect(await saveFind(app)).toMatchObject({ speciesId: 'rana-dalmatina' });
  });

  it('is unavailable while a photo is processed', async () => {
    const app = await openLocatedForm();
    app.services.photos.pickQueue.push(await runTask(() => createSourceImages(app, 2)));
    app.services.photos.encodeJpeg.mockReturnValue(new Promise(() => {}));
    await pressButton(app, 'Gallery');
    expect(await screen.findByText('Adding photo 1 of 2')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('keeps imported notes that are longer than the limit for typing', async () => {
    const notes = 'x'.repeat(12_000);
    const app = await openEditForm(buildFind({ notes }));
    expect(screen.getByLabelText('Notes')).toHaveProp('maxLength', 12_000);
    expect((await saveFind(app)).notes).toBe(notes);
  });
});

describe('the draft', () => {
  it('warns while it cannot be stored', async () => {
    const app = await openNewForm();
    jest.spyOn(app.runtime.services.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await pressRadio(app, 'Probable');
    expect(screen.getByText(/your changes will be lost/)).toBeOnTheScreen();
  });

  it('closes without a question while unchanged', async () => {
    const app = await renderApp({ initialUrl: '/find/new' });
    await closePicker(app);
    await app.emitFix();
    await pressButton(app, 'Close');
    expect(app.getPathname()).toBe('/');
    expect(app.runtime.stores.find.draft$.peek()).toBeNull();
  });

  it('stays open after "Keep editing"', async () => {
    const app = await openLocatedForm();
    await pressButton(app, 'Close');
    await pressButton(app, 'Keep editing');
    await advanceTime(500);
    expect(await saveFind(app)).toMatchObject({ speciesId: 'rana-dalmatina' });
  });

  it('leaves no photo file after "Discard"', async () => {
    const app = await openLocatedForm();
    await addGalleryPhotos(app, 1);
    await pressButton(app, 'Close');
    await pressButton(app, 'Discard');
    await advanceTime(500);
    expect(app.getPathname()).toBe('/');
    expect(await listPhotoFiles(app.runtime)).toEqual([]);
  });

  it('reopens after a kill with its notes and photo', async () => {
    const app = await openLocatedForm();
    await app.user.paste(screen.getByLabelText('Notes'), 'Испод пања');
    await addGalleryPhotos(app, 1);
    await relaunchApp(app);
    expect(await screen.findByDisplayValue('Испод пања')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  });

  it('reopens above the map of its running transect', async () => {
    const app = await renderApp({
      prepare: async (runtime) =>
        openCompleteDraft(runtime, await startTransect(runtime, TRANSECT_FIELDS)),
    });
    await saveFind(app);
    expect(app.getPathname()).toBe('/map');
  });

  it('says that it becomes incidental if its transect was deleted', async () => {
    await renderApp({ prepare: (runtime) => openCompleteDraft(runtime, buildTransect().id) });
    expect(await screen.findByText(/Its transect was deleted/)).toBeOnTheScreen();
  });

  it.each([
    ['Continue that find', 'Common toad'],
    ['Discard it', 'Grass snake'],
  ])('is offered before another form opens: "%s" shows %s', async (answer, speciesName) => {
    const app = await renderApp({
      initialUrl: '/find/new?speciesId=natrix-natrix',
      prepare: openCompleteDraft,
    });
    await pressButton(app, answer);
    await screen.findByRole('button', { name: 'Save' });
    expect(screen.getByText(speciesName)).toBeOnTheScreen();
  });

  it('leaves no dead form under a second one', async () => {
    const app = await renderApp({ initialUrl: '/find/new' });
    act(() => router.push('/find/new'));
    await advanceTime(100);
    await chooseSpecies(app, 'Rana dalmatina');
    await app.emitFix();
    await saveFind(app);
    await advanceTime(100);
    expect(app.getPathname()).toBe('/');
  });
});
