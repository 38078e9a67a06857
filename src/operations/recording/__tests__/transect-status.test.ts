import { MS_PER_MINUTE } from '@/domain/timestamp';
import { getActiveDurationMs } from '@/domain/transect';

import {
  createRecordingRuntime,
  readPoints,
  readTransect,
  TRANSECT_FIELDS,
} from '../../../../test/support/recording';
import { createTestRuntime, relaunchRuntime, walk } from '../../../../test/support/runtime';
import { updateSettings } from '../../settings';
import { enterForeground } from '../sync-recording';
import { endTransect, pauseTransect, resumeTransect, startTransect } from '../transect-status';

describe('start', () => {
  it('runs the location task with the transect in its notification', async () => {
    const { services } = await createRecordingRuntime();
    expect(services.location.backgroundUpdates).toEqual({
      intervalS: 5,
      notification: { title: 'Recording a transect', body: 'T1' },
    });
  });

  it('creates one transect on a double tap', async () => {
    const runtime = await createTestRuntime();
    const results = await Promise.allSettled([
      startTransect(runtime, TRANSECT_FIELDS),
      startTransect(runtime, TRANSECT_FIELDS),
    ]);
    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'recording.transectAlreadyOpen' } },
    ]);
  });

  it.each([
    ['denied', { permission: 'undetermined', permissionAnswer: 'denied' }],
    ['approximate', { permission: 'approximate' }],
    ['servicesOff', { isServiceEnabled: false }],
  ])('is refused when location is %s', async (problem, locationState) => {
    const runtime = await createTestRuntime();
    Object.assign(runtime.services.location, locationState);
    await expect(startTransect(runtime, TRANSECT_FIELDS)).rejects.toMatchObject({
      code: `recording.location.${problem}`,
    });
    expect(runtime.stores.recording.openTransect$.peek()).toBeNull();
  });

  it('reports a location task that fails to start', async () => {
    const runtime = await createTestRuntime();
    jest.spyOn(runtime.services.location, 'startBackgroundUpdates').mockRejectedValue(new Error());
    await startTransect(runtime, TRANSECT_FIELDS);
    expect(runtime.stores.recording.hasLocationTaskFailed$.peek()).toBe(true);
  });
});

describe('pause', () => {
  it('stops the location task', async () => {
    const { runtime, services } = await createRecordingRuntime();
    await pauseTransect(runtime);
    expect(services.location.backgroundUpdates).toBeNull();
  });

  it('is left out of the elapsed time, also after a restart', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    services.clock.advance(2 * MS_PER_MINUTE);
    await pauseTransect(runtime);
    services.clock.advance(30 * MS_PER_MINUTE);
    await resumeTransect(runtime);
    services.clock.advance(MS_PER_MINUTE);
    const transect = await readTransect(await relaunchRuntime(runtime), transectId);
    expect(getActiveDurationMs(transect, services.clock.getEpochMs())).toBe(3 * MS_PER_MINUTE);
  });

  it('is unaffected by a second resume', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    await pauseTransect(runtime);
    await resumeTransect(runtime);
    const transect = await readTransect(runtime, transectId);
    services.clock.advance(1000);
    await resumeTransect(runtime);
    expect(await readTransect(runtime, transectId)).toEqual(transect);
  });

  it('continues after a restart', async () => {
    const { runtime, services } = await createRecordingRuntime();
    await pauseTransect(runtime);
    await relaunchRuntime(runtime);
    expect(services.location.backgroundUpdates).toBeNull();
  });
});

describe('end', () => {
  it('stores the end time and the active time', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    services.clock.advance(MS_PER_MINUTE);
    await endTransect(runtime);
    expect(await readTransect(runtime, transectId)).toMatchObject({
      status: 'finished',
      endedAt: '2026-05-10T09:01:00.000+02:00',
      activeDurationMs: MS_PER_MINUTE,
      resumedAt: null,
    });
  });

  it('stores the route preview', async () => {
    const { runtime, services, store } = await createRecordingRuntime();
    await walk(services, 20);
    const { route } = store.liveRoute$.peek();
    await endTransect(runtime);
    const [{ values }] = services.sqlite.exec('SELECT routePreview FROM transects');
    expect(JSON.parse(String(values[0][0]))).toEqual(route);
  });

  it('refuses a fix that arrives late', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    await endTransect(runtime);
    await walk(services, 5);
    await runtime.handleFixes([services.location.lastKnownFix!]);
    expect(await readPoints(runtime, transectId)).toEqual([]);
  });
});

describe('a running recording', () => {
  it('restarts after a kill', async () => {
    const { runtime, services, transectId } = await createRecordingRuntime();
    await walk(services, 50);
    const relaunched = await relaunchRuntime(runtime);
    await walk(services, 50);
    expect((await readTransect(relaunched, transectId)).distanceM).toBeCloseTo(100, -1);
  });

  it('restarts when location services come back', async () => {
    const { runtime, services } = await createRecordingRuntime();
    services.location.isServiceEnabled = false;
    const relaunched = await relaunchRuntime(runtime);
    expect(relaunched.stores.recording.locationAccess$.peek()).toBe('servicesOff');
    services.location.isServiceEnabled = true;
    await enterForeground(relaunched);
    expect(services.location.backgroundUpdates).not.toBeNull();
  });

  it.each([
    [2, 2],
    [30, 5],
  ])('requests a GPS interval of %d s every %d s', async (gpsIntervalS, intervalS) => {
    const { runtime, services } = await createRecordingRuntime();
    await updateSettings(runtime, { gpsIntervalS });
    expect(services.location.backgroundUpdates?.intervalS).toBe(intervalS);
  });

  it('takes a new language for its notification', async () => {
    const { runtime, services } = await createRecordingRuntime();
    await updateSettings(runtime, { language: 'sr', serbianScript: 'latin' });
    expect(services.location.backgroundUpdates?.notification.title).toBe('Snimanje transekta');
  });
});
