import { clearInterruption, getInterruption, updateInterruption } from '@/database/interruptions';
import { getOpenTransect, updateTransect } from '@/database/transects';
import { addGap } from '@/domain/interruption';
import { toEpochMs } from '@/domain/timestamp';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';
import { getLastPosition } from './record-fixes';
import { loadRecordingState } from './recording-state';

/** Adds the time since the active transect's last point, if it exceeds `thresholdMs`. */
export function detectInterruption(context: AppContext, thresholdMs: number): Promise<void> {
  return context.database.write(async (connection) => {
    const transect = await getOpenTransect(connection);
    if (!transect?.resumedAt) return;
    const lastPoint = await getLastPosition(context, connection, transect.id);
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

/** Counts the transect's interruption as a pause. */
export async function deductInterruption(
  context: AppContext,
  connection: SqlConnection,
  transect: Transect,
): Promise<void> {
  const { activeDurationMs, resumedAt } = await excludeInterruption(context, connection, transect);
  const updatedAt = getLocalTimestamp(context);
  await updateTransect(connection, transect.id, { activeDurationMs, resumedAt, updatedAt });
  await clearInterruption(connection, transect.id);
}

/**
 * Returns `transect` as if it had been paused for its unanswered interruption, and writes nothing.
 * `resumedAt` moves only to the end of the gap, so a segment that began there continues.
 */
export async function excludeInterruption(
  context: AppContext,
  connection: SqlConnection,
  transect: Transect,
): Promise<Transect> {
  const { durationMs, endMs } = await getInterruption(connection, transect.id);
  if (durationMs === 0) return transect;
  const { resumedAt } = transect;
  return {
    ...transect,
    activeDurationMs: Math.max(0, (getActiveDurationMs(transect, endMs) ?? 0) - durationMs),
    resumedAt: resumedAt && getLocalTimestamp(context, Math.max(toEpochMs(resumedAt), endMs)),
  };
}
