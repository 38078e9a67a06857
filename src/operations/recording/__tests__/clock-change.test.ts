import { isFreshFix } from '@/domain/fix';
import { MS_PER_HOUR } from '@/domain/timestamp';

import { createRecordingRuntime, readTransect } from '../../../../test/support/recording';
import { relaunchRuntime, walk } from '../../../../test/support/runtime';
import { endTransect, pauseTransect, resumeTransect } from '../transect-status';

const WALK_DISTANCE_M = 100;
const WALK_DURATION_MS = 80_000;

describe('after the clock is set back by an hour', () => {
  let recording;

  beforeEach(async () => {
    recording = await createRecordingRuntime();
    await walk(recording.services, WALK_DISTANCE_M);
    recording.services.clock.advance(-MS_PER_HOUR);
  });

  async function walkAndEnd(runtime = recording.runtime) {
    await walk(recording.services, WALK_DISTANCE_M);
    await endTransect(runtime);
    return readTransect(runtime, recording.transectId);
  }

  it('no longer takes the live fix for fresh', () => {
    const { store, services } = recording;
    expect(isFreshFix(store.liveFix$.peek(), services.clock.getEpochMs())).toBe(false);
  });

  it('replaces the live fix with the next one', async () => {
    const { store, services } = recording;
    await services.location.emitFix({ lat: 44, epochMs: services.clock.getEpochMs() - 200 });
    expect(store.liveFix$.peek().lat).toBe(44);
  });

  it('goes on recording', async () => {
    expect((await walkAndEnd()).distanceM).toBeGreaterThan(1.9 * WALK_DISTANCE_M);
  });

  it('keeps the active time', async () => {
    expect((await walkAndEnd()).activeDurationMs).toBeCloseTo(2 * WALK_DURATION_MS, -4);
  });

  it('keeps the active time over a pause', async () => {
    await pauseTransect(recording.runtime);
    await resumeTransect(recording.runtime);
    expect((await walkAndEnd()).activeDurationMs).toBe(2 * WALK_DURATION_MS);
  });

  it('adds no active time with a second relaunch before the next point', async () => {
    const runtime = await relaunchRuntime(await relaunchRuntime(recording.runtime));
    expect((await walkAndEnd(runtime)).activeDurationMs).toBe(2 * WALK_DURATION_MS);
  });

  it('keeps the active time over a relaunch', async () => {
    const transect = await walkAndEnd(await relaunchRuntime(recording.runtime));
    expect(transect.activeDurationMs).toBeCloseTo(2 * WALK_DURATION_MS, -4);
  });
});
