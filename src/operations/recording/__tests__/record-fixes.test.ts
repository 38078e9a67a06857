import { countVertices } from '@/domain/route';

import { createFakeRuntime } from '../../../../dev/fakes/services';
import { FILL_DISK_SQL, FREE_DISK_SQL } from '../../../../test/support/full-disk';
import {
  createRecordingRuntime,
  readPoints,
  readTransect,
} from '../../../../test/support/recording';
import { createTestRuntime, standStill, walk } from '../../../../test/support/runtime';
import { enterBackground, enterForeground } from '../sync-recording';
import { endTransect } from '../transect-status';

it('stores a walk with its length', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await walk(services, 200);
  expect((await readTransect(runtime, transectId)).distanceM).toBeCloseTo(200, -1);
});

it('stores a point with its accuracy and its local time', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await standStill(services, 1);
  expect(await readPoints(runtime, transectId)).toEqual([
    {
      ...services.location.position,
      altitudeM: 812,
      accuracyM: 4,
      recordedAt: '2026-05-10T09:00:01.000+02:00',
      segment: 0,
    },
  ]);
});

it('converts an ellipsoidal altitude to mean sea level', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  services.clock.advance(1000);
  await services.location.emitFix({ altitudeM: 846, altitudeDatum: 'ellipsoid' });
  const [point] = await readPoints(runtime, transectId);
  expect(point.altitudeM).toBeCloseTo(800, 0);
});

it.each([
  { lat: NaN },
  { lon: Infinity },
  { lat: 91 },
  { lat: 0, lon: 0 },
  { accuracyM: 0 },
  { accuracyM: -1 },
  { epochMs: NaN },
])('drops a fix with %o', async (overrides) => {
  const { runtime, services, store, transectId } = await createRecordingRuntime();
  services.clock.advance(1000);
  await services.location.emitFix(overrides);
  expect(await readPoints(runtime, transectId)).toEqual([]);
  expect(store.liveFix$.peek()).toBeNull();
});

it('stores a batch once when it is delivered twice at the same time', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await standStill(services, 1);
  const fix = { ...services.location.lastKnownFix!, epochMs: services.clock.getEpochMs() + 5000 };
  await Promise.all([runtime.handleFixes([fix]), runtime.handleFixes([fix])]);
  expect(await readPoints(runtime, transectId)).toHaveLength(2);
});

it('removes a wild first fix from the database and from the map', async () => {
  const { runtime, services, store, transectId } = await createRecordingRuntime();
  services.clock.advance(1000);
  await services.location.emitFix({ lat: 44.5 });
  await walk(services, 100);
  const points = await readPoints(runtime, transectId);
  expect(Math.max(...points.map(({ lat }) => lat))).toBeLessThan(44);
  expect(store.liveRoute$.peek().route).toEqual([points.map(({ lat, lon }) => ({ lat, lon }))]);
});

it('keeps a walked segment that later fixes contradict', async () => {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await walk(services, 50);
  const pointsBeforeJump = await readPoints(runtime, transectId);
  services.location.position = { lat: 44.5, lon: 19.411 };
  await walk(services, 50);
  expect(await readPoints(runtime, transectId)).toEqual(expect.arrayContaining(pointsBeforeJump));
});

describe('without screens', () => {
  it('continues the segment in a headless start', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    await walk(services, 50);
    createFakeRuntime(services);
    await walk(services, 50);
    expect((await readTransect(runtime, transectId)).distanceM).toBeCloseTo(100, -1);
  });

  it('stops a location task that has no active transect', async () => {
    const { services } = await createTestRuntime();
    services.location.backgroundUpdates = { intervalS: 5, notification: { title: '', body: '' } };
    createFakeRuntime(services);
    await standStill(services, 2);
    expect(services.location.backgroundUpdates).toBeNull();
  });

  it('changes no observable in the background', async () => {
    const { runtime, services, store } = await createRecordingRuntime();
    await enterBackground(runtime);
    const onChange = jest.fn();
    for (const value$ of [store.openTransect$, store.liveRoute$, store.liveFix$]) {
      value$.onChange(onChange);
    }
    await walk(services, 20);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('adds the points of the background to the map on foregrounding', async () => {
    const { runtime, services, store, transectId } = await createRecordingRuntime();
    await walk(services, 20);
    await enterBackground(runtime);
    await walk(services, 20);
    await enterForeground(runtime);
    const points = await readPoints(runtime, transectId);
    expect(countVertices(store.liveRoute$.peek().route)).toBe(points.length);
  });
});

describe('on a full disk', () => {
  async function walkOnFullDisk() {
    const recording = await createRecordingRuntime();
    recording.services.sqlite.exec(FILL_DISK_SQL);
    await walk(recording.services, 100);
    return recording;
  }

  it('reports the cause', async () => {
    const { store } = await walkOnFullDisk();
    expect(store.writeErrorCode$.peek()).toBe('common.storageFull');
  });

  it('writes the kept fixes with the next batch that succeeds', async () => {
    const { runtime, services, store, transectId } = await walkOnFullDisk();
    services.sqlite.exec(FREE_DISK_SQL);
    await standStill(services, 1);
    expect((await readTransect(runtime, transectId)).distanceM).toBeCloseTo(100, -1);
    expect(store.writeErrorCode$.peek()).toBeNull();
  });

  it('writes the kept fixes before the transect ends', async () => {
    const { runtime, services, transectId } = await walkOnFullDisk();
    services.sqlite.exec(FREE_DISK_SQL);
    await endTransect(runtime);
    expect((await readTransect(runtime, transectId)).distanceM).toBeCloseTo(100, -1);
  });

  it('writes a backlog of several transactions whole', async () => {
    const { runtime, services, transectId } = await walkOnFullDisk();
    await walk(services, 400);
    services.sqlite.exec(FREE_DISK_SQL);
    await endTransect(runtime);
    expect((await readTransect(runtime, transectId)).distanceM).toBeCloseTo(500, -1);
  });

  it('refuses to end while that would lose the kept fixes', async () => {
    const { runtime, transectId } = await walkOnFullDisk();
    await expect(endTransect(runtime)).rejects.toThrow('disk is full');
    expect((await readTransect(runtime, transectId)).status).toBe('active');
  });
});
