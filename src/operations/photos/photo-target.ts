import { insertPhotos, listFindPhotos, updateGalleryAssetId } from '@/database/photos';
import { AppError } from '@/domain/app-error';
import { listDraftPhotos } from '@/domain/find-draft';
import type { Photo } from '@/domain/photo';

import { writeRecords, type AppContext } from '../context';
import { getDraft, updateDraft } from '../finds/draft';

/** Receives new photos: the draft while the form is open, otherwise the saved find. */
export interface PhotoTarget {
  findId: string;
  /** False once the draft is discarded. */
  isOpen(): boolean;
  countPhotos(): Promise<number>;
  addPhoto(photo: Photo): Promise<void>;
  setGalleryAssetId(photoId: string, galleryAssetId: string): Promise<void>;
}

export function getPhotoTarget(context: AppContext, findId: string): PhotoTarget {
  const createTarget = getDraft(context, findId) ? createDraftTarget : createSavedFindTarget;
  return createTarget(context, findId);
}

function listSavedPhotos({ database }: AppContext, findId: string): Promise<Photo[]> {
  return database.read((connection) => listFindPhotos(connection, [findId]));
}

function createSavedFindTarget(context: AppContext, findId: string): PhotoTarget {
  return {
    findId,
    isOpen: () => true,
    countPhotos: async () => (await listSavedPhotos(context, findId)).length,
    addPhoto: (photo) => writeRecords(context, (connection) => insertPhotos(connection, [photo])),
    setGalleryAssetId: (photoId, galleryAssetId) =>
      context.database.write((connection) =>
        updateGalleryAssetId(connection, photoId, galleryAssetId),
      ),
  };
}

function createDraftTarget(context: AppContext, findId: string): PhotoTarget {
  return {
    findId,
    isOpen: () => getDraft(context, findId) !== null,
    async countPhotos() {
      const savedPhotos = await listSavedPhotos(context, findId);
      const draft = getDraft(context, findId);
      return (draft ? listDraftPhotos(draft, savedPhotos) : savedPhotos).length;
    },
    async addPhoto(photo) {
      if (!getDraft(context, findId)) throw new AppError('common.cancelled');
      updateDraft(context, findId, ({ addedPhotos }) => ({
        isChanged: true,
        addedPhotos: [...addedPhotos, photo],
      }));
    },
    async setGalleryAssetId(photoId, galleryAssetId) {
      updateDraft(context, findId, ({ addedPhotos }) => ({
        addedPhotos: addedPhotos.map((photo) =>
          photo.id === photoId ? { ...photo, galleryAssetId } : photo,
        ),
      }));
    },
  };
}
