import type { Interruption } from '@/domain/interruption';
import type { SqlConnection } from '@/services/database';

export async function getInterruption(
  connection: SqlConnection,
  transectId: string,
): Promise<Interruption> {
  const [interruption] = await connection.query<Interruption>(
    'SELECT interruptionMs AS durationMs, interruptionEndMs AS endMs FROM transects WHERE id = ?',
    [transectId],
  );
  return interruption ?? { durationMs: 0, endMs: 0 };
}

/** Stores what `change` returns, unless that is its own argument. */
export async function updateInterruption(
  connection: SqlConnection,
  transectId: string,
  change: (interruption: Interruption) => Interruption,
): Promise<void> {
  const current = await getInterruption(connection, transectId);
  const updated = change(current);
  if (updated === current) return;
  await connection.run(
    'UPDATE transects SET interruptionMs = ?, interruptionEndMs = ? WHERE id = ?',
    [updated.durationMs, updated.endMs, transectId],
  );
}

export function clearInterruption(connection: SqlConnection, transectId: string): Promise<void> {
  return updateInterruption(connection, transectId, ({ endMs }) => ({ durationMs: 0, endMs }));
}
