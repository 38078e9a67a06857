import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/timestamp';
import { getActiveDurationMs } from '@/domain/transect';

import { createVolumes, restoreVolumes } from '../../../../test/support/backups';
import { exportKmlText, importContent } from '../../../../test/support/imports';
import {
  createRecordingRuntime,
  readPoints,
  readTransect,
} from '../../../../test/support/recording';
import {
  createTestRuntime,
  relaunchRuntime,
  standStill,
  type TestRuntime,
} from '../../../../test/support/runtime';
import { resolveInterruption } from '../interruptions';
import { enterForeground } from '../sync-recording';
import { endTransect, pauseTransect, resumeTransect } from '../transect-status';

const RECORDED_MS = 61_000;
const NIGHT_MS = 14 * MS_PER_HOUR;

/** Records up to a point at `RECORDED_MS`, then launches again after `gapMs`. */
async function relaunchAfterGap(gapMs: number) {
  const { runtime, services, transectId } = await createRecordingRuntime();
  await standStill(services, RECORDED_MS / 1000);
  services.clock.advance(gapMs);
  return { runtime: await relaunchRuntime(runtime), services, transectId };
}

const getInterruptionMs = ({ stores }: TestRuntime) => stores.recording.interruptionMs$.peek();

function getElapsedMs({ stores, services }: TestRuntime) {
  return getActiveDurationMs(stores.recording.openTransect$.peek()!, services.clock.getEpochMs());
}

it.each([
  [30_000, 0],
  [2 * MS_PER_MINUTE, 2 * MS_PER_MINUTE],
  [NIGHT_MS, NIGHT_MS],
])('reports a gap of %d ms at launch as %d ms', async (gapMs, expectedMs) => {
  const { runtime } = await relaunchAfterGap(gapMs);
  expect(getInterruptionMs(runtime)).toBe(expectedMs);
});

it('reports a gap that ended before the app was opened', async () => {
  const { runtime, services } = await createRecordingRuntime();
  await standStill(services, 1);
  services.clock.advance(MS_PER_HOUR - 1000);
  await standStill(services, 1);
  expect(getInterruptionMs(await relaunchRuntime(runtime))).toBe(MS_PER_HOUR);
});

it('counts a gap once', async () => {
  const { runtime, services } = await relaunchAfterGap(NIGHT_MS);
  await enterForeground(runtime);
  await standStill(services, 10);
  expect(getInterruptionMs(await relaunchRuntime(runtime))).toBe(NIGHT_MS);
});

it('withdraws a gap that late fixes fill', async () => {
  const { runtime, services } = await createRecordingRuntime();
  await standStill(services, 1);
  const fix = services.location.lastKnownFix!;
  services.clock.advance(10 * MS_PER_MINUTE);
  await enterForeground(runtime);
  expect(getInterruptionMs(runtime)).toBe(10 * MS_PER_MINUTE);
  await runtime.handleFixes(
    Array.from({ length: 120 }, (_, index) => ({
      ...fix,
      epochMs: fix.epochMs + 5000 * (index + 1),
    })),
  );
  expect(getInterruptionMs(runtime)).toBe(0);
});

it('keeps a short gap at launch when recording restarts', async () => {
  const { runtime, services } = await relaunchAfterGap(2 * MS_PER_MINUTE);
  await standStill(services, 10);
  expect(getInterruptionMs(runtime)).toBe(2 * MS_PER_MINUTE);
});

it('does not report a pause', async () => {
  const { runtime, services } = await createRecordingRuntime();
  await standStill(services, 1);
  await pauseTransect(runtime);
  services.clock.advance(NIGHT_MS);
  await resumeTransect(runtime);
  await standStill(services, 1);
  expect(getInterruptionMs(runtime)).toBe(0);
});

it.each([
  ['pause', RECORDED_MS],
  ['effort', RECORDED_MS + NIGHT_MS],
] as const)('gives the elapsed time for the answer "%s"', async (answer, expectedMs) => {
  const { runtime } = await relaunchAfterGap(NIGHT_MS);
  await resolveInterruption(runtime, answer);
  expect(getElapsedMs(runtime)).toBe(expectedMs);
  expect(getInterruptionMs(runtime)).toBe(0);
});

it('deducts a gap that precedes a pause', async () => {
  const { runtime } = await relaunchAfterGap(NIGHT_MS);
  await pauseTransect(runtime);
  await resolveInterruption(runtime, 'pause');
  expect(getElapsedMs(runtime)).toBe(RECORDED_MS);
});

it('continues the current segment when an earlier gap is counted as a pause', async () => {
  const { runtime, services, transectId } = await relaunchAfterGap(NIGHT_MS);
  await standStill(services, 10);
  await resolveInterruption(runtime, 'pause');
  await standStill(services, 10);
  expect((await readPoints(runtime, transectId)).at(-1)?.segment).toBe(1);
});

it('counts an unanswered gap as a pause when the transect ends', async () => {
  const { runtime, transectId } = await relaunchAfterGap(NIGHT_MS);
  await endTransect(runtime);
  expect((await readTransect(runtime, transectId)).activeDurationMs).toBe(RECORDED_MS);
});

it('leaves an unanswered gap out of a backup', async () => {
  const { runtime, transectId } = await relaunchAfterGap(NIGHT_MS);
  const target = await createTestRuntime();
  await restoreVolumes(target, await createVolumes(runtime));
  expect((await readTransect(target, transectId)).activeDurationMs).toBe(RECORDED_MS);
});

describe('an export of the open transect', () => {
  async function readExportedDurationMs(runtime: TestRuntime, transectId: string) {
    const target = await createTestRuntime();
    await importContent(target, await exportKmlText(runtime));
    return (await readTransect(target, transectId)).activeDurationMs;
  }

  it('leaves an unanswered gap out', async () => {
    const { runtime, services, transectId } = await relaunchAfterGap(NIGHT_MS);
    await standStill(services, 1);
    expect(await readExportedDurationMs(runtime, transectId)).toBe(RECORDED_MS + 1000);
  });

  it('keeps the time before a gap that was counted as a pause', async () => {
    const { runtime, transectId } = await relaunchAfterGap(NIGHT_MS);
    await resolveInterruption(runtime, 'pause');
    expect(await readExportedDurationMs(runtime, transectId)).toBe(RECORDED_MS);
  });
});
