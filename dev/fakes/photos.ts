import { v4 as generateId } from 'uuid';

import type { ImageSize, JpegOptions, PhotoService, SourceImage } from '@/services/photos';

import { createFile, type FakeFileService } from './files';

/** Decodes any image and returns it as an upright JPEG. Rejects if `bytes` are not an image. */
export type EncodeImage = (
  bytes: Uint8Array,
  options: JpegOptions,
) => Promise<ImageSize & { bytes: Uint8Array }>;

export interface FakePhotoService extends PhotoService {
  isCameraAllowed: boolean;
  isGalleryAllowed: boolean;
  /** Each `captureImage` call takes the first entry. With an empty queue, the user cancels. */
  readonly captureQueue: SourceImage[];
  /** Each `pickImages` call takes the first entry. With an empty queue, the user cancels. */
  readonly pickQueue: SourceImage[][];
  /** The next result of `takePendingImages`. */
  readonly pendingImages: SourceImage[];
  /** Writes `bytes` to the cache, as the camera and the picker do. */
  createSourceImage(bytes: Uint8Array, exifDateTime?: string): Promise<SourceImage>;
  /** Returns the file URI of each image in the gallery, oldest first. */
  listGallery(): Promise<string[]>;
}

export function createFakePhotoService(
  files: FakeFileService,
  encodeImage: EncodeImage,
): FakePhotoService {
  const galleryUri = `${files.externalDirectoryUri}gallery/`;

  const photos: FakePhotoService = {
    isCameraAllowed: true,
    isGalleryAllowed: true,
    captureQueue: [],
    pickQueue: [],
    pendingImages: [],
    async createSourceImage(bytes, exifDateTime) {
      const uri = `${files.cacheDirectoryUri}ImagePicker/${generateId()}`;
      await createFile(files, uri, bytes);
      return { uri, exifDateTime: exifDateTime ?? null };
    },
    async listGallery() {
      return (await files.listDirectory(galleryUri)).map((name) => galleryUri + name);
    },
    requestCameraPermission: async () => photos.isCameraAllowed,
    async captureImage() {
      if (!photos.isCameraAllowed) throw new Error('Camera permission is not granted');
      return photos.captureQueue.shift() ?? null;
    },
    async pickImages(maxCount) {
      if (maxCount < 1) throw new Error(`maxCount must be at least 1, received ${maxCount}`);
      return (photos.pickQueue.shift() ?? []).slice(0, maxCount);
    },
    takePendingImages: async () => photos.pendingImages.splice(0),
    async encodeJpeg(sourceUri, options) {
      const { bytes, width, height } = await encodeImage(await files.readFile(sourceUri), options);
      const uri = `${files.cacheDirectoryUri}ImageManipulator/${generateId()}.jpg`;
      await createFile(files, uri, bytes);
      return { uri, width, height };
    },
    requestGalleryPermission: async () => photos.isGalleryAllowed,
    async copyToGallery(uri) {
      if (!photos.isGalleryAllowed) throw new Error('Media library permission is not granted');
      const assetId = generateId();
      await files.createDirectory(galleryUri);
      await files.copyFile(uri, `${galleryUri}${assetId}.jpg`);
      return assetId;
    },
  };
  return photos;
}
