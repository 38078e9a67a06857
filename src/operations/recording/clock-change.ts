import { z } from 'zod';

import { updateInterruption } from '@/database/interruptions';
import { updateTransect } from '@/database/transects';
import { isInFuture } from '@/domain/timestamp';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';
import { defineStoredValue } from '@/state/stored-value';

import { getLocalTimestamp, type AppContext } from '../context';

/** A copy of the recorder's `lastWriteMs`, for a clock that changes while the app is not running. */
const storedLastWriteMs = defineStoredValue('recorderLastWriteMs', z.number());

export function updateLastWriteTime({ services, stores }: AppContext): void {
  const nowMs = services.clock.getEpochMs();
  stores.recording.recorder.lastWriteMs = nowMs;
  storedLastWriteMs.write(services.keyValueStore, nowMs);
}

/**
 * If the clock has been set back, restarts the open `transect`'s timing from the new time, as a
 * pause and a resume would. Returns the transect as it is stored afterwards.
 */
export async function adaptToClockChange(
  context: AppContext,
  connection: SqlConnection,
  transect: Transect,
): Promise<Transect> {
  const { clock, keyValueStore } = context.services;
  const nowMs = clock.getEpochMs();
  const lastWriteMs =
    context.stores.recording.recorder.lastWriteMs ?? storedLastWriteMs.read(keyValueStore);
  if (lastWriteMs === null || !isInFuture(lastWriteMs, nowMs)) return transect;

  const changes = {
    activeDurationMs: getActiveDurationMs(transect, lastWriteMs),
    resumedAt: transect.resumedAt && getLocalTimestamp(context, nowMs),
  };
  await updateTransect(connection, transect.id, changes);
  await updateInterruption(connection, transect.id, (current) => ({ ...current, endMs: nowMs }));
  return { ...transect, ...changes };
}
