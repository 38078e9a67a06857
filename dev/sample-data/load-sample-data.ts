import { getFind, insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { getTransect } from '@/database/transects';
import type { Find } from '@/domain/find';
import { getPhotoPath, type Photo } from '@/domain/photo';
import { writeRecords, type AppContext } from '@/operations/context';
import { getPhotoUri } from '@/operations/storage';

import { createFile } from '../fakes/files';
import { ANIMAL_STYLES } from './drawing/animal-styles';
import { drawPhoto } from './drawing/draw-photo';
import { SAMPLE_INCIDENTAL_FINDS, SAMPLE_SURVEYS } from './sample-records';
import { insertSurvey } from './survey';

const PHOTO_SIZE = { width: 1024, height: 768 };

/** A find occurs once per photo: the first of the latest visit has three. */
const [salamanderFind] = SAMPLE_SURVEYS.latestVisit.finds;
const PHOTOGRAPHED_FINDS = [
  salamanderFind,
  salamanderFind,
  ...SAMPLE_SURVEYS.latestVisit.finds.slice(0, 7),
  ...SAMPLE_SURVEYS.pond.finds.slice(0, 2),
  ...SAMPLE_INCIDENTAL_FINDS,
].filter((find) => find !== undefined);

async function createPhotos(context: AppContext, addedFinds: readonly Find[]): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const [seed, find] of PHOTOGRAPHED_FINDS.entries()) {
    const style = ANIMAL_STYLES[find.speciesId];
    if (!style || !addedFinds.includes(find)) continue;
    const id = context.services.generateId();
    const bytes = await drawPhoto(style, PHOTO_SIZE, seed);
    await createFile(context.services.files, getPhotoUri(context, id), bytes);
    const file = { fileUri: getPhotoPath(id), galleryAssetId: null, ...PHOTO_SIZE };
    photos.push({ id, findId: find.id, takenAt: find.observedAt, ...file });
  }
  return photos;
}

/** Adds the sample records that the database does not have. It draws photos, so it needs a browser. */
export function loadSampleData(context: AppContext): Promise<void> {
  return writeRecords(context, async (connection) => {
    const addedFinds: Find[] = [];
    for (const survey of Object.values(SAMPLE_SURVEYS)) {
      if (await getTransect(connection, survey.transect.id)) continue;
      await insertSurvey(connection, survey);
      addedFinds.push(...survey.finds);
    }
    for (const find of SAMPLE_INCIDENTAL_FINDS) {
      if (await getFind(connection, find.id)) continue;
      await insertFinds(connection, [find]);
      addedFinds.push(find);
    }
    await insertPhotos(connection, await createPhotos(context, addedFinds));
  });
}
