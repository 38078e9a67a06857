import { screen } from '@testing-library/react-native';

import { updateInterruption } from '@/database/interruptions';
import { insertPhotos } from '@/database/photos';
import { MS_PER_HOUR } from '@/domain/timestamp';
import { syncRecording } from '@/operations/recording/sync-recording';
import { startTransect } from '@/operations/recording/transect-status';

import { insertSurvey } from '../../../../dev/sample-data/survey';
import { readTransect, TRANSECT_FIELDS } from '../../../../test/support/recording';
import { pressButton } from '../../../../test/support/recording-steps';
import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';
import { advanceTime, renderApp, runTask } from '../../../../test/support/render-app';

/** Opens a finished transect of 1 km and 1 hour. Its first find has a photo. */
async function renderDetail(transectOverrides = {}, findOverrides = [], otherVisits = []) {
  const transect = buildTransect(transectOverrides);
  const finds = findOverrides.map((find) => buildFind({ ...find, transectId: transect.id }));
  const photos = finds.slice(0, 1).map((find) => buildPhoto({ findId: find.id }));
  const app = await renderApp({
    initialUrl: `/transect/${transect.id}`,
    prepare: ({ database }) =>
      database.write(async (connection) => {
        await insertSurvey(connection, { transect, points: [], finds });
        await insertPhotos(connection, photos);
        for (const visit of otherVisits) await insertSurvey(connection, visit);
      }),
  });
  await screen.findByRole('heading', { name: transect.name });
  return { app, transect };
}

describe('results', () => {
  test('dead animals and eggs are left out of the live rate', async () => {
    await renderDetail({ distanceM: 2000 }, [
      { abundance: 3 },
      { abundance: 5, dataType: 'roadkill' },
      { abundance: 400, stage: 'egg' },
    ]);
    const ratesPerKm = screen.getAllByRole('group', { name: /per km$/ });
    expect(ratesPerKm.map(({ props }) => props['aria-label'])).toEqual([
      '1.5 per km',
      '2.5 per km',
      '200 per km',
    ]);
  });

  test('the total of individuals names its categories', async () => {
    await renderDetail({}, [{ abundance: 3 }, { abundance: 5, dataType: 'roadkill' }]);
    expect(screen.getByText('8 individuals: 3 live 5 dead')).toBeOnTheScreen();
  });

  test('a missing observer count is explained instead of assumed', async () => {
    await renderDetail({}, [{}]);
    expect(screen.getByRole('group', { name: 'No value per person-hour' })).toBeOnTheScreen();
    expect(screen.getByText(/Enter the number of observers/)).toBeOnTheScreen();
  });

  test('a finished survey with no finds has a rate of zero', async () => {
    await renderDetail();
    expect(screen.getByText('Surveyed, nothing found')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: '0 per km' })).toBeOnTheScreen();
  });

  test('an imported line with no finds claims no rate', async () => {
    await renderDetail({ source: 'imported', endedAt: null, activeDurationMs: null });
    expect(screen.getByText('Imported without finds')).toBeOnTheScreen();
    expect(screen.queryByText('per km')).toBeNull();
  });

  test('an unanswered interruption is left out of the rate per person-hour', async () => {
    const transect = buildTransect({
      status: 'paused',
      endedAt: null,
      observerCount: 1,
      activeDurationMs: 15 * MS_PER_HOUR,
    });
    const finds = [buildFind({ transectId: transect.id, abundance: 6 })];
    await renderApp({
      initialUrl: `/transect/${transect.id}`,
      prepare: async (runtime) => {
        await runtime.database.write(async (connection) => {
          await insertSurvey(connection, { transect, points: [], finds });
          await updateInterruption(connection, transect.id, () => ({
            durationMs: 14 * MS_PER_HOUR,
            endMs: 0,
          }));
        });
        await syncRecording(runtime);
      },
    });
    expect(
      await screen.findByRole('group', { name: /^6(\.0)? per person-hour/ }),
    ).toBeOnTheScreen();
  });

  test('only the first rows of 2,000 finds are rendered', async () => {
    await renderDetail({}, Array(2000).fill({}));
    expect(screen.getAllByText('×1').length).toBeLessThan(50);
  });
});

test('visits are compared by species', async () => {
  const earlier = buildTransect({
    startedAt: '2025-05-17T08:00:00.000+02:00',
    isCompleteList: true,
  });
  const finds = [buildFind({ transectId: earlier.id, speciesId: 'bufo-bufo', abundance: 4 })];
  await renderDetail(
    { routeId: earlier.routeId },
    [{ abundance: 2 }],
    [{ transect: earlier, points: [], finds }],
  );

  expect(
    screen.getByLabelText('Common toad, Bufo bufo, 17 May 2025: 4, 9 May 2026: No value'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Fire salamander, .*17 May 2025: 0, 9 May 2026: 2$/),
  ).toBeOnTheScreen();
});

describe('editing', () => {
  async function renderEditor(transectOverrides = {}) {
    const { app, transect } = await renderDetail(transectOverrides);
    await pressButton(app, /Add effort and conditions/);
    await screen.findByRole('heading', { name: 'Edit transect' });
    return { app, readStored: () => runTask(() => readTransect(app.runtime, transect.id)) };
  }

  test('a negative temperature with a decimal comma is saved and shown', async () => {
    const { app } = await renderEditor();
    await app.user.paste(screen.getByLabelText('Air, °C'), '-2,5');
    await pressButton(app, 'Save');
    expect(await screen.findByText('-2.5 °C')).toBeOnTheScreen();
  });

  test('an empty name is refused', async () => {
    const { app, readStored } = await renderEditor({ name: 'T1' });
    await app.user.clear(screen.getByLabelText('Name'));
    await pressButton(app, 'Save');
    expect(await screen.findByText('Enter a name of up to 80 characters.')).toBeOnTheScreen();
    expect((await readStored()).name).toBe('T1');
  });

  test('imported notes above the typing limit survive a rename', async () => {
    const notes = 'x'.repeat(12_000);
    const { app, readStored } = await renderEditor({ notes });
    await app.user.paste(screen.getByLabelText('Name'), 'Uvac');
    await pressButton(app, 'Save');
    await screen.findByRole('heading', { name: 'Uvac' });
    expect((await readStored()).notes).toBe(notes);
  });

  test('closing a changed form asks first', async () => {
    const { app } = await renderEditor();
    await app.user.paste(screen.getByLabelText('Observer'), 'Field team');
    await pressButton(app, 'Close');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the typed text', async () => {
    const { app } = await renderEditor();
    await app.user.paste(screen.getByLabelText('Name'), 'Uvac');
    app.services.sqlite.exec('PRAGMA query_only = ON');
    await pressButton(app, 'Save');
    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Uvac');
  });
});

describe('deleting', () => {
  async function renderConfirmation() {
    const { app, transect } = await renderDetail({}, [{}, {}]);
    await pressButton(app, 'More actions');
    await pressButton(app, 'Delete transect');
    return { app, transect };
  }

  test('the confirmation gives the counts', async () => {
    await renderConfirmation();
    expect(await screen.findByText(/its trace, 2 finds and 1 photo\./)).toBeOnTheScreen();
  });

  test('cancelling keeps the transect', async () => {
    const { app, transect } = await renderConfirmation();
    await pressButton(app, 'Cancel');
    await advanceTime(1000);
    expect(await runTask(() => readTransect(app.runtime, transect.id))).toEqual(transect);
  });

  test('confirming returns to a list without the transect', async () => {
    const { app } = await renderConfirmation();
    await pressButton(app, 'Delete');
    expect(await screen.findByText('No transects yet')).toBeOnTheScreen();
  });
});

describe('the open transect', () => {
  test('Resume restarts a paused recording and opens the map', async () => {
    const { app } = await renderDetail({ status: 'paused', endedAt: null });
    await pressButton(app, 'Resume');
    await screen.findByRole('button', { name: 'Pause' });
    expect(app.services.location.backgroundUpdates).not.toBeNull();
  });

  test('its card and its detail follow the recorded length', async () => {
    const app = await renderApp();
    await runTask(() => startTransect(app.runtime, TRANSECT_FIELDS));
    await app.walk(200);
    await pressButton(app, /0\.20 km · 0 finds/);
    await app.walk(100);
    expect(await screen.findByText('0.30 km')).toBeOnTheScreen();
  });
});

test('the finds after the third are listed on request', async () => {
  const finds = [1, 2, 3, 4].map((abundance) => ({ abundance }));
  const { app } = await renderDetail({}, finds);
  expect(screen.getAllByText(/^×\d$/)).toHaveLength(3);
  await pressButton(app, 'Show all 4 finds');
  expect(screen.getAllByText(/^×\d$/)).toHaveLength(4);
});

test('a link to a deleted transect says so', async () => {
  await renderApp({ initialUrl: `/transect/${buildTransect().id}` });
  expect(await screen.findByText('This transect no longer exists')).toBeOnTheScreen();
});
