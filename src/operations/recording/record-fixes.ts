import { ObservableHint } from '@legendapp/state';

import { updateInterruption } from '@/database/interruptions';
import {
  deleteZeroLengthSegment,
  getLastTrackPoint,
  insertTrackPoints,
} from '@/database/track-points';
import { getOpenTransect, updateTransect } from '@/database/transects';
import { toAppError } from '@/domain/app-error';
import type { DeviceFix, Fix } from '@/domain/fix';
import { addStep } from '@/domain/interruption';
import { EMPTY_LIVE_ROUTE } from '@/domain/live-route';
import { isInFuture, MS_PER_SECOND, toEpochMs } from '@/domain/timestamp';
import { filterFixes, type FilteredTrack, type TrackPosition } from '@/domain/track-filter';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, type AppContext } from '../context';
import { adaptToClockChange, updateLastWriteTime } from './clock-change';
import { convertDeviceFixes } from './device-fixes';
import { updateLocationTask } from './location-task';
import { updateLiveFix } from './position';
import { loadRecordingState } from './recording-state';

/** Keeps the cost of a failing write constant while a backlog grows. */
const MAX_FIXES_PER_WRITE = 250;

/**
 * Records a batch from the location task. It needs no earlier call, so it works in a headless
 * start. If the write fails, the fixes are kept for the next batch and `writeErrorCode$` is set.
 */
export function recordFixes(context: AppContext, deviceFixes: readonly DeviceFix[]): Promise<void> {
  const { recorder, isForeground$, writeErrorCode$ } = context.stores.recording;
  return recorder.enqueueTask(async () => {
    const fixes = await convertDeviceFixes(context, deviceFixes);
    for (const fix of fixes.sort((a, b) => a.epochMs - b.epochMs)) recorder.pendingFixes.push(fix);
    if (isForeground$.peek()) updateLiveFix(context, fixes);
    try {
      const isRecording = await writePendingFixes(context);
      if (!isRecording || isForeground$.peek()) await loadRecordingState(context);
      // The task's registration outlives the process, so it can run without an active transect.
      if (!isRecording) void updateLocationTask(context);
    } catch (error) {
      writeErrorCode$.set(toAppError(error).code);
    }
  });
}

/**
 * Filters and writes the pending fixes. Returns whether a transect is active. Call it from a task
 * of the recorder's queue.
 */
export async function writePendingFixes(context: AppContext): Promise<boolean> {
  const { recorder, liveRoute$, writeErrorCode$ } = context.stores.recording;
  let track: FilteredTrack | null;
  do {
    const fixes = recorder.pendingFixes.slice(0, MAX_FIXES_PER_WRITE);
    track = await context.database.write((connection) => extendTrack(context, connection, fixes));
    recorder.pendingFixes.splice(0, fixes.length);
    recorder.outliers = track?.outliers ?? [];
    updateLastWriteTime(context);
    if (track?.contradictedSegments.length) {
      liveRoute$.set(ObservableHint.opaque({ ...EMPTY_LIVE_ROUTE }));
    }
  } while (recorder.pendingFixes.length > 0);
  writeErrorCode$.set(null);
  return track !== null;
}

async function extendTrack(
  context: AppContext,
  connection: SqlConnection,
  fixes: readonly Fix[],
): Promise<FilteredTrack | null> {
  const openTransect = await getOpenTransect(connection);
  const transect = openTransect && (await adaptToClockChange(context, connection, openTransect));
  if (!transect?.resumedAt) return null;

  const { outliers } = context.stores.recording.recorder;
  const lastPoint = await getLastPosition(context, connection, transect.id);
  const resumedAtMs = toEpochMs(transect.resumedAt);
  const intervalMs = context.stores.settings$.gpsIntervalS.peek() * MS_PER_SECOND;
  const track = filterFixes({ lastPoint, outliers }, fixes, { resumedAtMs, intervalMs });
  if (track.points.length === 0) return track;

  await storeTrack(context, connection, transect.id, track);
  await updateTransect(connection, transect.id, {
    distanceM: transect.distanceM + track.distanceM,
  });
  const firstStepStartMs = Math.max(resumedAtMs, lastPoint?.epochMs ?? 0);
  const steps = track.points.map(({ epochMs }, index) => ({
    startMs: track.points[index - 1]?.epochMs ?? firstStepStartMs,
    endMs: epochMs,
  }));
  await updateInterruption(connection, transect.id, (current) => steps.reduce(addStep, current));
  return track;
}

async function storeTrack(
  context: AppContext,
  connection: SqlConnection,
  transectId: string,
  { points, contradictedSegments }: FilteredTrack,
): Promise<void> {
  const trackPoints = points.map((point) => ({
    ...point,
    recordedAt: getLocalTimestamp(context, point.epochMs),
  }));
  await insertTrackPoints(connection, transectId, trackPoints);
  for (const segment of contradictedSegments) {
    await deleteZeroLengthSegment(connection, transectId, segment);
  }
}

/**
 * A restored point may lack a time, and one from before a clock change has a future time. Both get
 * the time 0, so that the next fix starts a new segment.
 */
export async function getLastPosition(
  { services }: AppContext,
  connection: SqlConnection,
  transectId: string,
): Promise<TrackPosition | null> {
  const point = await getLastTrackPoint(connection, transectId);
  if (!point) return null;
  const epochMs = point.recordedAt ? toEpochMs(point.recordedAt) : 0;
  return { ...point, epochMs: isInFuture(epochMs, services.clock.getEpochMs()) ? 0 : epochMs };
}
