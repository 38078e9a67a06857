import sharp from 'sharp';

import {
  createSourceImages,
  insertFind,
  listPhotoFiles,
  pickPhotos,
  readPhotos,
} from '../../../../test/support/finds';
import { createJpeg } from '../../../../test/support/images';
import { createTestRuntime, relaunchRuntime } from '../../../../test/support/runtime';
import { updateSettings } from '../../settings';
import { getPhotoUri } from '../../storage';
import { addPhotos } from '../add-photos';

let runtime;
let photos;
let findId;

beforeEach(async () => {
  runtime = await createTestRuntime();
  photos = runtime.services.photos;
  findId = (await insertFind(runtime)).id;
});

const getIssues = () => runtime.stores.find.photoBatch$.peek().issues;
const countPhotos = async () => (await readPhotos(runtime, findId)).length;

async function capturePhoto(jpegOptions, exifDateTime) {
  photos.captureQueue.push(
    await photos.createSourceImage(await createJpeg(jpegOptions), exifDateTime),
  );
  await addPhotos(runtime, findId, 'camera');
  return (await readPhotos(runtime, findId))[0];
}

describe('storing', () => {
  it.each([
    ['reduces a large image', { width: 4096, height: 3072 }, { width: 2048, height: 1536 }],
    ['does not enlarge a small image', { width: 640, height: 480 }, { width: 640, height: 480 }],
    [
      'turns an image upright',
      { width: 64, height: 48, orientation: 6 },
      { width: 48, height: 64 },
    ],
  ])('%s', async (_title, source, expected) => {
    const photo = await capturePhoto(source);
    const bytes = await runtime.services.files.readFile(getPhotoUri(runtime, photo.id));
    expect(photo).toMatchObject(expected);
    expect(await sharp(bytes).metadata()).toMatchObject({ ...expected, format: 'jpeg' });
  });

  it.each([
    ['2026:04:01 21:30:05', '2026-04-01T21:30:05.000+02:00'],
    [undefined, '2026-05-10T09:00:00.000+02:00'],
  ])('dates a photo whose EXIF time is %s', async (exifDateTime, expected) => {
    expect((await capturePhoto({}, exifDateTime)).takenAt).toBe(expected);
  });

  it('encodes one image at a time and reports each', async () => {
    const { encodeJpeg } = photos;
    const completedCounts = [];
    photos.encodeJpeg = (...parameters) => {
      completedCounts.push(runtime.stores.find.photoBatch$.peek().completedCount);
      return encodeJpeg(...parameters);
    };
    await pickPhotos(runtime, findId, 3);
    expect(completedCounts).toEqual([0, 1, 2]);
  });

  it('opens one picker for a double tap', async () => {
    const pickImages = jest.spyOn(photos, 'pickImages');
    await Promise.all([addPhotos(runtime, findId, 'picker'), addPhotos(runtime, findId, 'picker')]);
    expect(pickImages).toHaveBeenCalledTimes(1);
  });
});

describe('the limit of 20', () => {
  it('holds even if the picker returns more than it was asked for', async () => {
    await pickPhotos(runtime, findId, 19);
    jest.spyOn(photos, 'pickImages').mockResolvedValue(await createSourceImages(runtime, 2));
    await addPhotos(runtime, findId, 'picker');
    expect(photos.pickImages).toHaveBeenCalledWith(1);
    expect(await countPhotos()).toBe(20);
    expect(getIssues()).toEqual(['limitReached']);
  });

  it('opens no picker once it is reached', async () => {
    await pickPhotos(runtime, findId, 20);
    const pickImages = jest.spyOn(photos, 'pickImages');
    await addPhotos(runtime, findId, 'picker');
    expect(pickImages).not.toHaveBeenCalled();
  });
});

describe('gallery copies', () => {
  it('makes one per photo and records its asset id', async () => {
    await pickPhotos(runtime, findId, 2);
    const assetIds = (await readPhotos(runtime, findId)).map((photo) => photo.galleryAssetId);
    expect(await photos.listGallery()).toEqual(assetIds.map((id) => expect.stringContaining(id)));
  });

  it('makes none and asks for no permission with the setting off', async () => {
    await updateSettings(runtime, { copyToGallery: false });
    const requestPermission = jest.spyOn(photos, 'requestGalleryPermission');
    await pickPhotos(runtime, findId, 1);
    expect(requestPermission).not.toHaveBeenCalled();
    expect(await photos.listGallery()).toEqual([]);
  });

  it('skips them after a denial, with a notice the first time only', async () => {
    photos.isGalleryAllowed = false;
    await pickPhotos(runtime, findId, 2);
    expect(getIssues()).toEqual(['galleryDenied']);
    runtime = await relaunchRuntime(runtime);
    await pickPhotos(runtime, findId, 1);
    expect(getIssues()).toEqual([]);
    expect(await countPhotos()).toBe(3);
  });

  it('keeps the photo if its copy fails', async () => {
    jest.spyOn(photos, 'copyToGallery').mockRejectedValueOnce(new Error('MediaStore failed'));
    await pickPhotos(runtime, findId, 2);
    expect(getIssues()).toEqual(['galleryCopyFailed']);
    expect(await countPhotos()).toBe(2);
  });
});

describe('failures', () => {
  it('reports a denied camera and leaves the picker usable', async () => {
    photos.isCameraAllowed = false;
    await addPhotos(runtime, findId, 'camera');
    expect(getIssues()).toEqual(['cameraDenied']);
    await pickPhotos(runtime, findId, 1);
    expect(await countPhotos()).toBe(1);
  });

  it('reports a camera that cannot open', async () => {
    jest.spyOn(photos, 'captureImage').mockRejectedValue(new Error('No camera activity'));
    await addPhotos(runtime, findId, 'camera');
    expect(runtime.stores.find.photoBatch$.peek()).toMatchObject({
      isRunning: false,
      issues: ['sourceUnavailable'],
    });
  });

  it('skips an unreadable image and adds the others', async () => {
    const [first, last] = await createSourceImages(runtime, 2);
    const unreadable = await photos.createSourceImage(new Uint8Array([1, 2, 3]));
    photos.pickQueue.push([first, unreadable, last]);
    await addPhotos(runtime, findId, 'picker');
    expect(getIssues()).toEqual(['unreadable']);
    expect(await countPhotos()).toBe(2);
  });

  it('names a full disk and writes no row', async () => {
    photos.pickQueue.push(await createSourceImages(runtime, 1));
    runtime.services.files.availableBytes = 0;
    await addPhotos(runtime, findId, 'picker');
    expect(getIssues()).toEqual(['storageFull']);
    expect(await countPhotos()).toBe(0);
  });

  it('deletes the file of a photo whose row cannot be written', async () => {
    await pickPhotos(runtime, crypto.randomUUID(), 1);
    expect(getIssues()).toEqual(['notStored']);
    expect(await listPhotoFiles(runtime)).toEqual([]);
  });
});
