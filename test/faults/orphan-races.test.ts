import { deleteOrphanPhotos } from '@/operations/photos/photo-files';
import { getPhotoDirectoryUri } from '@/operations/storage';

import { createVolumes, restoreVolumes } from '../support/backups';
import { exportVolumes, importContent } from '../support/imports';
import { createTestRuntime, type TestRuntime } from '../support/runtime';
import { readStoredData, storeSurvey } from '../support/stored-data';

/** Starts an orphan check whenever a photo file has been moved in. Returns the checks. */
function checkAfterEachMove(runtime: TestRuntime) {
  const { files } = runtime.services;
  const { moveFile } = files;
  const checks = [];
  files.moveFile = async (sourceUri, destinationUri) => {
    await moveFile(sourceUri, destinationUri);
    if (destinationUri.startsWith(getPhotoDirectoryUri(runtime))) {
      checks.push(deleteOrphanPhotos(runtime));
    }
  };
  return checks;
}

it.each([
  ['a restore', async (source, target) => restoreVolumes(target, await createVolumes(source))],
  [
    'an import',
    async (source, target) => importContent(target, (await exportVolumes(source, 'kmz'))[0]),
  ],
])('an orphan check spares the photos of %s that is not committed yet', async (_name, transfer) => {
  const source = await createTestRuntime();
  await storeSurvey(source, { photoCount: 3 });
  const target = await createTestRuntime();
  const checks = checkAfterEachMove(target);
  await transfer(source, target);
  await Promise.all(checks);
  expect((await readStoredData(target)).photoFiles).toEqual(
    (await readStoredData(source)).photoFiles,
  );
});
