import { updateInterruption } from '@/database/interruptions';
import { getLastTrackPoint } from '@/database/track-points';
import { updateTransect } from '@/database/transects';
import { isInFuture, toEpochMs } from '@/domain/timestamp';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, type AppContext } from '../context';

/**
 * If the clock has been set back, restarts the open `transect`'s timing from the new time, as a
 * pause and a resume would. Returns the transect as it is stored afterwards.
 */
export async function adaptToClockChange(
  context: AppContext,
  connection: SqlConnection,
  transect: Transect,
): Promise<Transect> {
  const nowMs = context.services.clock.getEpochMs();
  const lastWriteMs =
    context.stores.recording.recorder.lastWriteMs ??
    (await getLastStoredTimeMs(connection, transect));
  if (!isInFuture(lastWriteMs, nowMs)) return transect;

  const changes = {
    activeDurationMs: getActiveDurationMs(transect, lastWriteMs),
    resumedAt: transect.resumedAt && getLocalTimestamp(context, nowMs),
  };
  await updateTransect(connection, transect.id, changes);
  await updateInterruption(connection, transect.id, (current) => ({ ...current, endMs: nowMs }));
  return { ...transect, ...changes };
}

async function getLastStoredTimeMs(
  connection: SqlConnection,
  { id, resumedAt }: Transect,
): Promise<number> {
  const lastPoint = await getLastTrackPoint(connection, id);
  const timestamps = [resumedAt, lastPoint?.recordedAt];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? toEpochMs(timestamp) : 0)));
}
