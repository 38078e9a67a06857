import { clearInterruption, getInterruption, updateInterruption } from '@/database/interruptions';
import { getOpenTransect, updateTransect } from '@/database/transects';
import { addGap } from '@/domain/interruption';
import { toEpochMs } from '@/domain/timestamp';
import type { Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';
import { getLastPosition } from './record-fixes';
import { loadRecordingState } from './recording-state';

/** Adds the time since the active transect's last point, if it exceeds `thresholdMs`. */
export function detectInterruption(context: AppContext, thresholdMs: number): Promise<void> {
  return context.database.write(async (connection) => {
    const transect = await getOpenTransect(connection);
    if (!transect?.resumedAt) return;
    const lastPoint = await getLastPosition(connection, transect.id);
    const startMs = Math.max(toEpochMs(transect.resumedAt), lastPoint?.epochMs ?? 0);
    const endMs = context.services.clock.getEpochMs();
    await updateInterruption(connection, transect.id, (interruption) =>
      addGap(interruption, { startMs, endMs }, thresholdMs),
    );
  });
}

/** Applies the user's answer: the interruption was a `pause`, or `effort` without a signal. */
export function resolveInterruption(
  context: AppContext,
  answer: 'pause' | 'effort',
): Promise<void> {
  return context.stores.recording.recorder.enqueueTask(async () => {
    await writeRecords(context, async (connection) => {
      const transect = await getOpenTransect(connection);
      if (!transect) return;
      if (answer === 'pause') await deductInterruption(context, connection, transect);
      else await clearInterruption(connection, transect.id);
    });
    await loadRecordingState(context);
  });
}

/**
 * Removes the interruption from the transect's active time. What `activeDurationMs` cannot cover
 * moves `resumedAt` forward, at most to the end of the gap, so the current segment continues.
 */
export async function deductInterruption(
  context: AppContext,
  connection: SqlConnection,
  { id, activeDurationMs, resumedAt }: Transect,
): Promise<void> {
  const balanceMs = (activeDurationMs ?? 0) - (await getInterruption(connection, id)).durationMs;
  await updateTransect(connection, id, {
    activeDurationMs: Math.max(0, balanceMs),
    resumedAt:
      resumedAt && getLocalTimestamp(context, toEpochMs(resumedAt) + Math.max(0, -balanceMs)),
    updatedAt: getLocalTimestamp(context),
  });
  await clearInterruption(connection, id);
}
