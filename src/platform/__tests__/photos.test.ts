import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { photoService } from '../photos';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/expo-file-system'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn(async () => ({ id: 'asset-1' })) },
}));

const imagePicker = jest.mocked(ImagePicker);
const JPEG_OPTIONS = { maxEdgePx: 2048, quality: 0.8 };

/** Like the library, the context scales the other edge and also enlarges. */
function mockManipulator(width: number, height: number, saveError?: Error) {
  const images = [];
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    async renderAsync() {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = jest.fn(async () => {
        if (saveError) throw saveError;
        return { ...size, uri: 'file:///encoded.jpg' };
      });
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, images };
}

describe('encodeJpeg', () => {
  test.each([
    [4096, 3072, 2048, 1536],
    [3072, 4096, 1536, 2048],
    [800, 600, 800, 600],
  ])('turns %i × %i into %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    mockManipulator(sourceWidth, sourceHeight);
    const result = await photoService.encodeJpeg('file:///a.heic', JPEG_OPTIONS);
    expect(result).toMatchObject({ width, height });
  });

  test('saves a JPEG at the given quality', async () => {
    const { images } = mockManipulator(800, 600);
    await photoService.encodeJpeg('file:///a.heic', JPEG_OPTIONS);
    expect(images[0].saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases every bitmap after a failure', async () => {
    const { context, images } = mockManipulator(4096, 3072, new Error('ENOSPC'));
    await expect(photoService.encodeJpeg('file:///a.jpg', JPEG_OPTIONS)).rejects.toThrow('ENOSPC');
    expect([context, ...images].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
  });
});

test('a cancelled capture returns null', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoService.captureImage()).toBeNull();
});

test('the picker is limited to the remaining count and does not compress', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await photoService.pickImages(3);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3, quality: 1 }),
  );
});

test('picked images carry their EXIF time, if any', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'a', exif: { DateTimeOriginal: '2026:05:09 08:10:00' } }, { uri: 'b' }],
  });
  expect(await photoService.pickImages(2)).toEqual([
    { uri: 'a', exifDateTime: '2026:05:09 08:10:00' },
    { uri: 'b', exifDateTime: null },
  ]);
});

test.each([
  [null, 0],
  [{ code: 'ERR_FAILED', message: 'failed' }, 0],
  [{ canceled: false, assets: [{ uri: 'a' }] }, 1],
])('the pending result %j has %i images', async (result, expectedCount) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await photoService.takePendingImages()).toHaveLength(expectedCount);
});

test('gallery access is write-only', async () => {
  await photoService.requestGalleryPermission();
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('a gallery copy joins no album, which would need read access', async () => {
  expect(await photoService.copyToGallery('file:///a.jpg')).toBe('asset-1');
  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///a.jpg');
});
