import fs from 'node:fs';
import path from 'node:path';

import { FIND_COLUMNS } from '@/database/finds';
import { listTrackPoints } from '@/database/track-points';
import { getTransect } from '@/database/transects';
import { FOREIGN_GROUPS } from '@/domain/import-report';
import { splitIntoSegments } from '@/domain/route';
import { getVolumeFileName } from '@/formats/archive/volumes';
import { applyRestore } from '@/operations/backup/apply-restore';
import { createBackup } from '@/operations/backup/create-backup';
import { prepareRestore } from '@/operations/backup/prepare-restore';
import { exportRecords } from '@/operations/export/export-records';
import { applyImport } from '@/operations/import/apply-import';
import { previewImport } from '@/operations/import/preview-import';
import { endTransect, startTransect } from '@/operations/recording/transect-status';
import type { ExternalFile } from '@/services/files';

import { parseFixRows, replayFixes } from '../fakes/fix-replay';
import { toFilePath, toFileUri } from '../node/disk-files';
import { createDiskRuntime, type DiskRuntime } from '../node/services';
import type { Command } from './arguments';

type RunCommand = (runtime: DiskRuntime, command: Command) => Promise<object>;

function openFiles({ services }: DiskRuntime, { filePaths }: Command): Promise<ExternalFile[]> {
  return Promise.all(filePaths.map(toFileUri).map(services.documents.registerExternalFile));
}

function describeDatabase({ database }: DiskRuntime): Promise<object> {
  return database.read(async (connection) => {
    const [counts] = await connection.query<object>(`SELECT
      (SELECT count(*) FROM transects) AS transectCount,
      (SELECT count(*) FROM finds) AS findCount,
      (SELECT count(*) FROM photos) AS photoCount,
      (SELECT count(*) FROM trackPoints) AS trackPointCount`);
    const finds = await connection.query(
      `SELECT ${FIND_COLUMNS} FROM finds ORDER BY observedAtMs, id`,
    );
    return { ...counts, finds };
  });
}

const runReplay: RunCommand = async (runtime, { filePaths: [filePath] }) => {
  const rows = parseFixRows(fs.readFileSync(filePath, 'utf8'));
  const id = await startTransect(runtime, { name: 'Replay', observer: null, notes: null });
  await replayFixes(runtime.services, rows);
  await endTransect(runtime);
  return runtime.database.read(async (connection) => {
    const points = await listTrackPoints(connection, id);
    return {
      trackPointCount: points.length,
      segmentCount: splitIntoSegments(points).length,
      distanceM: (await getTransect(connection, id))?.distanceM,
    };
  });
};

const runImport: RunCommand = async (runtime, command) => {
  const confirmedGroups = command.includeForeign ? FOREIGN_GROUPS : [];
  for (const file of await openFiles(runtime, command)) {
    await applyImport(runtime, await previewImport(runtime, file), confirmedGroups);
  }
  return describeDatabase(runtime);
};

const runRestore: RunCommand = async (runtime, command) => {
  await applyRestore(runtime, await prepareRestore(runtime, await openFiles(runtime, command)));
  return describeDatabase(runtime);
};

/** Volumes are written beside `filePath`, with their numbers added to its name. */
async function writeOutput(
  runtime: DiskRuntime,
  { format, filePath }: NonNullable<Command['output']>,
): Promise<void> {
  const { files } = await (format === 'backup'
    ? createBackup(runtime)
    : exportRecords(runtime, { scope: { kind: 'all' }, format }));
  const { dir, name, ext } = path.parse(filePath);
  for (const [index, file] of files.entries()) {
    const volumePath = path.join(dir, getVolumeFileName(name, ext.slice(1), index, files.length));
    fs.copyFileSync(toFilePath(file.uri), files.length === 1 ? filePath : volumePath);
  }
}

const COMMANDS = { replay: runReplay, import: runImport, restore: runRestore };

/** Runs `command` on an empty database and returns what the command line prints. */
export async function runCommand(command: Command): Promise<object> {
  const runtime = await createDiskRuntime();
  runtime.services.clock.setEpochMs(Date.now());
  const result = await COMMANDS[command.name](runtime, command);
  if (command.output) await writeOutput(runtime, command.output);
  return result;
}
