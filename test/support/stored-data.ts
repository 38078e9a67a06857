import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTrackPoints } from '@/database/track-points';
import { insertTransects } from '@/database/transects';
import { FIND_FIELD_NAMES } from '@/domain/find';
import { PHOTO_FIELD_NAMES } from '@/domain/photo';
import { TRACK_POINT_FIELD_NAMES } from '@/domain/track-point';
import { TRANSECT_FIELD_NAMES } from '@/domain/transect';
import { writeRecords } from '@/operations/context';
import { getPhotoDirectoryUri, getPhotoUri } from '@/operations/storage';

import { createFile } from '../../dev/fakes/files';
import { buildFind, buildPhoto, buildTrackPoint, buildTransect } from './records';
import type { TestRuntime } from './runtime';

/** Stores a finished transect with two segments, one find with photos, and an incidental find. */
export async function storeSurvey(
  runtime: TestRuntime,
  { photoCount = 2, photoBytes = 1000, pointCount = 4 } = {},
) {
  const transect = buildTransect({ notes: 'Магла, 8 °C', isCompleteList: true, wind: 'light' });
  const points = Array.from({ length: pointCount }, (_, index) =>
    buildTrackPoint({ lat: 43.874 + index / 30_001, segment: index < pointCount / 2 ? 0 : 1 }),
  );
  const find = buildFind({ transectId: transect.id, notes: 'Испод камена "=1" 🐸', abundance: 3 });
  const photos = Array.from({ length: photoCount }, () => buildPhoto({ findId: find.id }));
  for (const { id } of photos) {
    await createFile(
      runtime.services.files,
      getPhotoUri(runtime, id),
      Buffer.alloc(photoBytes, `jpeg ${id}`),
    );
  }
  await writeRecords(runtime, async (connection) => {
    await insertTransects(connection, [transect]);
    await insertTrackPoints(connection, transect.id, points);
    await insertFinds(connection, [find, buildFind()]);
    await insertPhotos(connection, photos);
  });
  return { transect, points, find, photos };
}

/** Returns every record and the content of every photo file, for comparison with `toEqual`. */
export async function readStoredData(runtime: TestRuntime) {
  const { files } = runtime.services;
  const listRows = (table: string, columns: readonly string[], order = 'rowid') =>
    runtime.database.read((connection) =>
      connection.query(`SELECT ${columns} FROM ${table} ORDER BY ${order}`),
    );
  const directoryUri = getPhotoDirectoryUri(runtime);
  const photoFiles = {};
  for (const name of await files.listDirectory(directoryUri)) {
    photoFiles[name] = Buffer.from(await files.readFile(directoryUri + name)).toString('latin1');
  }
  return {
    transects: await listRows('transects', TRANSECT_FIELD_NAMES),
    trackPoints: await listRows('trackPoints', ['transectId', ...TRACK_POINT_FIELD_NAMES]),
    finds: await listRows('finds', FIND_FIELD_NAMES),
    photos: await listRows('photos', PHOTO_FIELD_NAMES),
    photoFiles,
  };
}
