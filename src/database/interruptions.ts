import type { SqlConnection } from '@/services/database';

import { updateRow } from './rows';

/** Returns the time without track points that the user has not yet classified as pause or effort. */
export async function getInterruptionMs(
  connection: SqlConnection,
  transectId: string,
): Promise<number> {
  const [row] = await connection.query<{ interruptionMs: number }>(
    'SELECT interruptionMs FROM transects WHERE id = ?',
    [transectId],
  );
  return row?.interruptionMs ?? 0;
}

/**
 * Adds the part of a gap that no earlier call counted, if that part exceeds `thresholdMs`. A gap
 * is reported more than once: at launch, on foregrounding, and by the point that ends it.
 */
export async function addInterruption(
  connection: SqlConnection,
  transectId: string,
  { startMs, endMs }: { startMs: number; endMs: number },
  thresholdMs: number,
): Promise<void> {
  if (endMs - startMs <= thresholdMs) return;
  await connection.run(
    `UPDATE transects
    SET interruptionMs = interruptionMs + ?3 - max(?2, interruptionEndMs), interruptionEndMs = ?3
    WHERE id = ?1 AND ?3 - max(?2, interruptionEndMs) > ?4`,
    [transectId, startMs, endMs, thresholdMs],
  );
}

export function clearInterruption(connection: SqlConnection, transectId: string): Promise<void> {
  return updateRow(connection, 'transects', ['interruptionMs'], transectId, { interruptionMs: 0 });
}
