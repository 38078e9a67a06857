import { listTrackPoints } from '@/database/track-points';
import { getTransect } from '@/database/transects';
import type { AppContext } from '@/operations/context';
import { startTransect } from '@/operations/recording/transect-status';

import { createTestRuntime } from './runtime';

export const TRANSECT_FIELDS = { name: 'T1', observer: null, notes: null };

/** Launches the app on a fresh install and starts a transect. */
export async function createRecordingRuntime() {
  const runtime = await createTestRuntime();
  const transectId = await startTransect(runtime, TRANSECT_FIELDS);
  return { runtime, services: runtime.services, store: runtime.stores.recording, transectId };
}

export function readPoints({ database }: AppContext, transectId: string) {
  return database.read((connection) => listTrackPoints(connection, transectId));
}

export async function readTransect({ database }: AppContext, transectId: string) {
  return (await database.read((connection) => getTransect(connection, transectId)))!;
}
