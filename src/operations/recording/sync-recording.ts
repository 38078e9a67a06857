import { toAppError } from '@/domain/app-error';
import { MAX_NORMAL_GAP_MS } from '@/domain/interruption';
import { MAX_POINT_GAP_MS } from '@/domain/track-filter';

import type { AppContext } from '../context';
import { detectInterruption } from './interruptions';
import { refreshLocationAccess } from './location-access';
import { updateLocationTask } from './location-task';
import { updatePositionWatch } from './position';
import { writePendingFixes } from './record-fixes';
import { loadRecordingState } from './recording-state';

/** Makes the store and the location task match the database, after a change from elsewhere. */
export async function syncRecording(context: AppContext): Promise<void> {
  const { recorder } = context.stores.recording;
  await recorder.enqueueTask(() => loadRecordingState(context, { reloadRoute: true }));
  await updateLocationTask(context);
}

/** Reopens the open transect at launch, and restarts its recording if it was active. */
export function restoreRecording(context: AppContext): Promise<void> {
  return reconcileRecording(context, MAX_NORMAL_GAP_MS);
}

/** Catches up with the background. Android starts its foreground service only from here. */
export function enterForeground(context: AppContext): Promise<void> {
  return reconcileRecording(context, MAX_POINT_GAP_MS);
}

/** Stops the position watch and the store updates. The location task keeps recording. */
export function enterBackground(context: AppContext): Promise<void> {
  context.stores.recording.isForeground$.set(false);
  return updatePositionWatch(context);
}

async function reconcileRecording(context: AppContext, gapThresholdMs: number): Promise<void> {
  const { recorder, isForeground$, writeErrorCode$ } = context.stores.recording;
  isForeground$.set(true);
  await recorder.enqueueTask(async () => {
    try {
      await writePendingFixes(context);
      await detectInterruption(context, gapThresholdMs);
    } catch (error) {
      // A full disk must not keep the user from their records.
      writeErrorCode$.set(toAppError(error).code);
    }
    await loadRecordingState(context);
  });
  await refreshLocationAccess(context);
  await updateLocationTask(context);
}
