import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { insertFinds } from '@/database/finds';
import type { Find } from '@/domain/find';
import { MS_PER_HOUR } from '@/domain/timestamp';
import { startTransect } from '@/operations/recording/transect-status';
import type { TileMapViewProps } from '@/services/map-view';

import { FakeMapView } from '../../../../test/support/fake-map-view';
import { readTransect, TRANSECT_FIELDS } from '../../../../test/support/recording';
import { pressButton } from '../../../../test/support/recording-steps';
import { buildFind } from '../../../../test/support/records';
import { advanceTime, relaunchApp, renderApp } from '../../../../test/support/render-app';

const findTallyChip = () => screen.findByHintText('Counts one more individual');

/** Launches the app with an active transect, on which it reopens. */
async function renderMap(...finds: Partial<Find>[]) {
  let transectId = '';
  const mapProps: TileMapViewProps[] = [];
  const app = await renderApp({
    async prepare(runtime) {
      runtime.services.TileMapView = function RecordedMapView(props) {
        mapProps.push(props);
        return <FakeMapView {...props} />;
      };
      transectId = await startTransect(runtime, TRANSECT_FIELDS);
      const records = finds.map((find) => buildFind({ transectId, ...find }));
      await runtime.database.write((connection) => insertFinds(connection, records));
    },
  });
  await screen.findByRole('button', { name: 'Add find' });
  return { ...app, transectId, mapProps };
}

describe('navigation', () => {
  it('reopens on the open transect after a kill', async () => {
    const app = await renderMap();
    expect(app.getPathname()).toBe('/map');
  });

  it('reopens an unsaved find on top of the map after a kill', async () => {
    const killedApp = await renderMap();
    await pressButton(killedApp, 'Add find');
    await killedApp.user.press(await screen.findByRole('radio', { name: /^Fire salamander/ }));
    const app = await relaunchApp(killedApp);
    await app.standStill(1);
    await pressButton(app, 'Save');
    await advanceTime(100);
    expect(app.getPathname()).toBe('/map');
  });

  it('keeps recording after Back, with the transect one tap from home', async () => {
    const app = await renderMap();
    act(() => router.back());
    expect(app.services.location.backgroundUpdates).not.toBeNull();
    await pressButton(app, /^Back to the map/);
    expect(app.getPathname()).toBe('/map');
  });

  it('opens Transect detail after End is confirmed', async () => {
    const app = await renderMap();
    await pressButton(app, 'End');
    await pressButton(app, 'End transect');
    await advanceTime(100);
    expect(app.getPathname()).toBe(`/transect/${app.transectId}`);
  });

  it('keeps recording when End is cancelled', async () => {
    const app = await renderMap();
    await pressButton(app, 'End');
    await pressButton(app, 'Cancel');
    expect((await readTransect(app.runtime, app.transectId)).status).toBe('active');
  });

  it('leads home when no transect is open', async () => {
    const app = await renderApp({ initialUrl: '/map' });
    await advanceTime(100);
    expect(app.getPathname()).toBe('/');
  });

  it("opens a find's form from its marker", async () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const app = await renderMap({ id });
    await pressButton(app, 'Fire salamander, ×1');
    await pressButton(app, 'Edit');
    expect(app.getPathname()).toBe(`/find/${id}/edit`);
  });
});

describe('status', () => {
  it('says "Searching" once the last fix is stale', async () => {
    const app = await renderMap();
    await app.standStill(1);
    expect(screen.queryByText('Searching')).toBeNull();
    await advanceTime(12_000);
    expect(screen.getByText('Searching')).toBeOnTheScreen();
  });

  it('stays paused after a double tap on Pause', async () => {
    const app = await renderMap();
    await pressButton(app, 'Pause');
    await pressButton(app, 'Resume');
    expect((await readTransect(app.runtime, app.transectId)).status).toBe('paused');
  });

  it('says that a weak signal is not recorded', async () => {
    const app = await renderMap();
    await app.emitFix({ accuracyM: 51 });
    expect(screen.getByText('Not recording: weak signal')).toBeOnTheScreen();
  });

  it('explains location services that are switched off during the recording', async () => {
    const app = await renderMap();
    app.services.location.isServiceEnabled = false;
    await advanceTime(5000);
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  it('takes an interruption out of the elapsed time when it was a pause', async () => {
    const killedApp = await renderMap();
    killedApp.services.clock.advance(14 * MS_PER_HOUR);
    const app = await relaunchApp(killedApp);
    expect(await screen.findByText(/^Nothing was recorded for 14\sh/)).toBeOnTheScreen();
    await pressButton(app, 'No, a pause');
    expect(await screen.findByLabelText(/^Time: 0:00:/)).toBeOnTheScreen();
  });
});

describe('tally chips', () => {
  it('counts every tap', async () => {
    const app = await renderMap({ abundance: 5 });
    await app.standStill(1);
    for (let tap = 0; tap < 3; tap += 1) await app.user.press(await findTallyChip());
    expect(await screen.findByRole('button', { name: '8' })).toBeOnTheScreen();
  });

  it('labels live and road-killed animals apart', async () => {
    await renderMap({}, { dataType: 'roadkill', observedAt: '2026-05-09T09:00:00.000+02:00' });
    const [liveChip, deadChip] = await screen.findAllByHintText('Counts one more individual');
    expect(liveChip).toHaveTextContent(/Observation/);
    expect(deadChip).toHaveTextContent(/Roadkill/);
  });

  it('removes the last count on Undo', async () => {
    const app = await renderMap({});
    await app.standStill(1);
    await app.user.press(await findTallyChip());
    await screen.findByRole('button', { name: '2' });
    await pressButton(app, 'Undo');
    expect(await screen.findByRole('button', { name: '1' })).toBeOnTheScreen();
  });

  it('opens the prefilled form without a fresh fix', async () => {
    const app = await renderMap({ dataType: 'roadkill' });
    await app.user.press(await findTallyChip());
    expect(await screen.findByRole('button', { name: 'Data type: Roadkill' })).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  it('records in the background without rendering the map', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const app = await renderMap();
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    const renderCount = app.mapProps.length;
    await app.walk(50);
    expect(app.mapProps).toHaveLength(renderCount);
    expect((await readTransect(app.runtime, app.transectId)).distanceM).toBeCloseTo(50, -1);
  });

  it("does not render the map on the clock's tick", async () => {
    const { mapProps, standStill } = await renderMap({});
    await standStill(1);
    await advanceTime(1000);
    const renderCount = mapProps.length;
    await advanceTime(3000);
    expect(mapProps).toHaveLength(renderCount);
  });

  it('keeps the markers on a new fix', async () => {
    const { mapProps, walk } = await renderMap({});
    await walk(5);
    const { markers, route } = mapProps.at(-1)!;
    await walk(5);
    expect(mapProps.at(-1)?.route).not.toBe(route);
    expect(mapProps.at(-1)?.markers).toBe(markers);
  });
});
