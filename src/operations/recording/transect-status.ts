import { listRoutePoints } from '@/database/track-points';
import {
  createRoutePreview,
  getOpenTransect,
  insertTransects,
  updateRoutePreview,
  updateTransect,
} from '@/database/transects';
import { AppError } from '@/domain/app-error';
import { splitIntoSegments } from '@/domain/route';
import {
  EMPTY_CONDITIONS,
  getActiveDurationMs,
  transectSchema,
  type Conditions,
  type Transect,
} from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { getLocalTimestamp, writeRecords, type AppContext } from '../context';
import { deductInterruption } from './interruptions';
import { requireLocationAccess } from './location-access';
import { updateLocationTask } from './location-task';
import { writePendingFixes } from './record-fixes';
import { loadRecordingState } from './recording-state';

/** A repeat visit passes the `routeId` of the earlier visit. */
type NewTransect = Pick<Transect, 'name' | 'observer' | 'notes'> &
  Partial<Conditions & Pick<Transect, 'routeId'>>;

/** Creates an active transect and starts recording. Returns its id. */
export async function startTransect(context: AppContext, fields: NewTransect): Promise<string> {
  await requireLocationAccess(context);
  const id = context.services.generateId();
  const now = getLocalTimestamp(context);
  const transect = transectSchema.parse({
    ...EMPTY_CONDITIONS,
    ...fields,
    id,
    routeId: fields.routeId ?? id,
    status: 'active',
    source: 'local',
    startedAt: now,
    resumedAt: now,
    endedAt: null,
    distanceM: 0,
    activeDurationMs: 0,
    createdAt: now,
    updatedAt: now,
  });
  await changeOpenTransect(context, async (connection, openTransect) => {
    if (openTransect) {
      throw new AppError('recording.transectAlreadyOpen', { name: openTransect.name });
    }
    await insertTransects(connection, [transect]);
  });
  return id;
}

/** Does nothing unless a transect is active. */
export function pauseTransect(context: AppContext): Promise<void> {
  return changeOpenTransect(context, async (connection, transect) => {
    if (transect?.status === 'active') await stopRecording(context, connection, transect, 'paused');
  });
}

/** Resumes the paused transect. Its next point starts a new segment. */
export async function resumeTransect(context: AppContext): Promise<void> {
  await requireLocationAccess(context);
  await changeOpenTransect(context, async (connection, transect) => {
    if (!transect) throw new AppError('recording.transectFinished');
    if (transect.status === 'active') return;
    const now = getLocalTimestamp(context);
    await updateTransect(connection, transect.id, {
      status: 'active',
      resumedAt: now,
      updatedAt: now,
    });
  });
}

/** Finishes the open transect, if any. An unanswered interruption counts as a pause. */
export function endTransect(context: AppContext): Promise<void> {
  return changeOpenTransect(context, async (connection, transect) => {
    if (!transect) return;
    const finishedTransect = await stopRecording(context, connection, transect, 'finished');
    await deductInterruption(context, connection, finishedTransect);
  });
}

async function stopRecording(
  context: AppContext,
  connection: SqlConnection,
  transect: Transect,
  status: 'paused' | 'finished',
): Promise<Transect> {
  const nowMs = context.services.clock.getEpochMs();
  const now = getLocalTimestamp(context, nowMs);
  const changes = {
    status,
    activeDurationMs: getActiveDurationMs(transect, nowMs),
    resumedAt: null,
    endedAt: status === 'finished' ? now : null,
    updatedAt: now,
  };
  await updateTransect(connection, transect.id, changes);
  const route = splitIntoSegments(await listRoutePoints(connection, transect.id));
  await updateRoutePreview(connection, transect.id, createRoutePreview(route));
  return { ...transect, ...changes };
}

/** Runs `change` after every earlier fix is written, then updates the store and the task. */
async function changeOpenTransect(
  context: AppContext,
  change: (connection: SqlConnection, openTransect: Transect | null) => Promise<void>,
): Promise<void> {
  const { recorder } = context.stores.recording;
  await recorder.enqueueTask(async () => {
    await writePendingFixes(context);
    await writeRecords(context, async (connection) =>
      change(connection, await getOpenTransect(connection)),
    );
    await loadRecordingState(context);
  });
  await updateLocationTask(context);
}
