import { ObservableHint } from '@legendapp/state';

import { updateInterruption } from '@/database/interruptions';
import {
  deleteZeroLengthSegment,
  getLastTrackPoint,
  insertTrackPoints,
} from '@/database/track-points';
import { getOpenTransect, updateTransect } from '@/database/transects';
import { toAppError } from '@/domain/app-error';
import type { DeviceFix } from '@/domain/fix';
import { addStep } from '@/domain/interruption';
import { EMPTY_LIVE_ROUTE } from '@/domain/live-route';
import { MS_PER_SECOND, toEpochMs } from '@/domain/timestamp';
import { filterFixes, type FilteredTrack, type TrackPosition } from '@/domain/track-filter';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, type AppContext } from '../context';
import { convertDeviceFixes } from './device-fixes';
import { updateLocationTask } from './location-task';
import { updateLiveFix } from './position';
import { loadRecordingState } from './recording-state';

/**
 * Records a batch from the location task. It needs no earlier call, so it works in a headless
 * start. If the write fails, the fixes are kept for the next batch and `writeErrorCode$` is set.
 */
export function recordFixes(context: AppContext, deviceFixes: readonly DeviceFix[]): Promise<void> {
  const { recorder, isForeground$, writeErrorCode$ } = context.stores.recording;
  return recorder.enqueueTask(async () => {
    const fixes = await convertDeviceFixes(context, deviceFixes);
    recorder.pendingFixes = recorder.pendingFixes.concat(fixes);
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
 * Filters and writes the pending fixes in one transaction. Returns whether a transect is active.
 * Call it from a task of the recorder's queue.
 */
export async function writePendingFixes(context: AppContext): Promise<boolean> {
  const { recorder, liveRoute$, writeErrorCode$ } = context.stores.recording;
  const track = await context.database.write((connection) => extendTrack(context, connection));
  recorder.pendingFixes = [];
  recorder.outliers = track?.outliers ?? [];
  writeErrorCode$.set(null);
  if (track?.contradictedSegments.length) {
    liveRoute$.set(ObservableHint.opaque({ ...EMPTY_LIVE_ROUTE }));
  }
  return track !== null;
}

async function extendTrack(
  context: AppContext,
  connection: SqlConnection,
): Promise<FilteredTrack | null> {
  const transect = await getOpenTransect(connection);
  if (!transect?.resumedAt) return null;

  const { pendingFixes, outliers } = context.stores.recording.recorder;
  const lastPoint = await getLastPosition(connection, transect.id);
  const resumedAtMs = toEpochMs(transect.resumedAt);
  const intervalMs = context.stores.settings$.gpsIntervalS.peek() * MS_PER_SECOND;
  const track = filterFixes({ lastPoint, outliers }, pendingFixes, { resumedAtMs, intervalMs });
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

export async function getLastPosition(
  connection: SqlConnection,
  transectId: string,
): Promise<TrackPosition | null> {
  const point = await getLastTrackPoint(connection, transectId);
  // A restored point may lack a time, and the next fix then starts a new segment.
  return point && { ...point, epochMs: point.recordedAt ? toEpochMs(point.recordedAt) : 0 };
}
