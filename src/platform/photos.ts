import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import type { PhotoService, SourceImage } from '@/services/photos';

import { encodeStorageUri } from './files';

/** Quality 1 skips the picker's own compression, since `encodeJpeg` compresses once. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  exif: true,
};

function toSourceImages({ assets }: ImagePicker.ImagePickerResult): SourceImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: typeof exif?.DateTimeOriginal === 'string' ? exif.DateTimeOriginal : null,
  }));
}

export const photoService: PhotoService = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  captureImage: async () =>
    toSourceImages(await ImagePicker.launchCameraAsync(PICKER_OPTIONS))[0] ?? null,
  pickImages: async (maxCount) =>
    toSourceImages(
      await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    ),
  async takePendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toSourceImages(result) : [];
  },
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(encodeStorageUri(sourceUri));
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Loading applies the EXIF orientation, so only the rendered image has the upright size.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxEdgePx) {
        const size = width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
        resized = await context.resize(size).renderAsync();
      }
      return await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      // A decoded photo holds about 50 MB, which the garbage collector would free too late.
      resized?.release();
      original?.release();
      context.release();
    }
  },
  requestGalleryPermission: async () => (await MediaLibrary.requestPermissionsAsync(true)).granted,
  copyToGallery: async (uri) => (await MediaLibrary.Asset.create(encodeStorageUri(uri))).id,
};
