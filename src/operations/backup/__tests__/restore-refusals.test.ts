import JSZip from 'jszip';

import {
  createVolumes,
  damageVolume,
  editJsonEntry,
  prepareVolumes,
} from '../../../../test/support/backups';
import { buildFind } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { storeSurvey } from '../../../../test/support/stored-data';
import { startTransect } from '../../recording/transect-status';

async function createSurveyVolumes(options) {
  const source = await createTestRuntime();
  await storeSurvey(source, { photoCount: 3, photoBytes: 100_000 });
  return createVolumes(source, options);
}

async function getRefusal(volumes) {
  const target = await createTestRuntime();
  return prepareVolumes(target, volumes).catch(({ code, details }) => ({ code, details }));
}

function zipOneFile(path, content) {
  return new JSZip().file(path, content).generateAsync({ type: 'uint8array' });
}

test('a higher version is refused, whatever its other fields are', async () => {
  const volume = await zipOneFile('manifest.json', '{"format":"bombina-backup","version":2}');
  expect(await getRefusal([volume])).toEqual({
    code: 'backup.versionTooNew',
    details: { version: 2, supportedVersion: 1 },
  });
});

test('a KMZ is refused as a KMZ', async () => {
  expect((await getRefusal([await zipOneFile('doc.kml', '<kml/>')])).code).toBe('backup.kmzPicked');
});

test.each([
  ['a text file', async () => new TextEncoder().encode('notes')],
  ['a zip without a manifest', () => zipOneFile('notes.txt', 'notes')],
  ["another app's zip", () => zipOneFile('manifest.json', '{"version":7}')],
])('%s is refused as not a backup', async (_name, createBytes) => {
  expect((await getRefusal([await createBytes()])).code).toBe('backup.notBackup');
});

test('a truncated backup is refused as damaged', async () => {
  const [volume] = await createSurveyVolumes();
  expect((await getRefusal([volume.subarray(0, 5000)])).code).toBe('transfer.damagedArchive');
});

test('a missing volume of the dump is named', async () => {
  const volumes = await createSurveyVolumes({ maxVolumeBytes: 250_000 });
  expect(await getRefusal(volumes.slice(1))).toEqual({
    code: 'backup.missingVolume',
    details: { volumeNumber: 1, volumeCount: 3 },
  });
});

test('volumes of two backups are refused', async () => {
  const volumes = [...(await createSurveyVolumes()), ...(await createSurveyVolumes())];
  expect((await getRefusal(volumes)).code).toBe('backup.mixedBackups');
});

test('a changed bit in the dump is refused', async () => {
  const [volume] = await createSurveyVolumes();
  expect((await getRefusal([damageVolume(volume, '3,"observedAt"')])).code).toBe(
    'backup.damagedRecords',
  );
});

test.each([
  ['an invalid value', /finds/, ({ rows }) => (rows[0].abundance = 0)],
  ['a duplicate id', /finds/, ({ rows }) => (rows[1].id = rows[0].id)],
  ['a find without its transect', /finds/, ({ rows }) => (rows[0].transectId = buildFind().id)],
  ['points without their transect', /trackPoints/, (page) => (page.transectId = buildFind().id)],
  ['a photo without its find', /photos\.json/, ({ rows }) => (rows[0].findId = buildFind().id)],
  ['a photo id that is a path', /photos\.json/, ({ rows }) => (rows[0].id = '../bombina.db')],
  ['fewer rows than the manifest counts', /trackPoints/, ({ rows }) => rows.pop()],
])('a dump with %s is refused', async (_name, pathPattern, edit) => {
  const [volume] = await createSurveyVolumes();
  expect((await getRefusal([await editJsonEntry(volume, pathPattern, edit)])).code).toBe(
    'backup.damagedRecords',
  );
});

test('a restore is refused while a transect is recording', async () => {
  const target = await createTestRuntime();
  await startTransect(target, { name: 'T1', observer: null, notes: null });
  await expect(prepareVolumes(target, await createSurveyVolumes())).rejects.toMatchObject({
    code: 'backup.recordingInProgress',
  });
});
