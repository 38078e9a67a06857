import { updateSettings } from '@/operations/settings';
import { startTransect } from '@/operations/recording/transect-status';

import { createVolumes } from '../../../../test/support/backups';
import { createJpeg } from '../../../../test/support/images';
import { exportVolumes, importContent, previewContent } from '../../../../test/support/imports';
import {
  buildHerpTrackerKml,
  buildKml,
  buildLine,
  buildPoint,
  buildZip,
} from '../../../../test/support/kml';
import { createTestRuntime, walk } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';
import { applyImport } from '../apply-import';
import { previewImport } from '../preview-import';

const POINT_AND_LINE = buildKml(buildPoint('Toad') + buildLine('Ridge'));
const NO_DATA = { transects: [], trackPoints: [], finds: [], photos: [], photoFiles: {} };

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function buildPhotoKmz(images: Record<string, Uint8Array | string>) {
  const html = Object.keys(images)
    .map((path) => `<img src="${path}">`)
    .join('');
  const kml = buildKml(buildPoint('Toad', `<description><![CDATA[${html}]]></description>`));
  return buildZip({ 'doc.kml': kml, ...images });
}

async function exportSurveyKmz() {
  const sender = await createTestRuntime();
  await storeSurvey(sender);
  return (await exportVolumes(sender, 'kmz'))[0];
}

function listCachedFiles() {
  const { entries, cacheDirectoryUri } = runtime.services.files;
  return [...entries.keys()].filter(
    (uri) => uri.startsWith(cacheDirectoryUri) && !uri.endsWith('/'),
  );
}

describe('a preview', () => {
  test('counts what would be added and stores nothing', async () => {
    const { groups } = await previewContent(runtime, await exportSurveyKmz());
    expect(groups).toMatchObject([
      { group: 'own', report: { transectCount: 1, findCount: 2, photoCount: 2 } },
    ]);
    expect(await readStoredData(runtime)).toEqual(NO_DATA);
    expect(listCachedFiles()).toEqual([]);
  });

  test('refuses a backup by name', async () => {
    await storeSurvey(runtime);
    const [volume] = await createVolumes(runtime);
    await expect(previewContent(runtime, volume)).rejects.toThrow('import.backupArchive');
  });

  test('refuses a file over 200 MB', async () => {
    const file = { uri: 'content://large', name: 'large.kmz', sizeBytes: 200_000_001 };
    await expect(previewImport(runtime, file)).rejects.toThrow('transfer.fileTooLarge');
  });
});

describe('foreign records', () => {
  test.each([
    [[], 0, 0],
    [['points'], 1, 0],
    [['lines'], 0, 1],
  ])(
    'with %j confirmed, %i find and %i transect are stored',
    async (groups, findCount, transectCount) => {
      await importContent(runtime, POINT_AND_LINE, groups);
      const { finds, transects } = await readStoredData(runtime);
      expect([finds.length, transects.length]).toEqual([findCount, transectCount]);
    },
  );

  test('of Herp Tracker need confirmation too', async () => {
    await importContent(runtime, buildHerpTrackerKml([{}]), ['points', 'lines']);
    expect(await readStoredData(runtime)).toEqual(NO_DATA);
  });

  test.each([
    ['points and lines', POINT_AND_LINE],
    ['a Herp Tracker survey', buildHerpTrackerKml([{}])],
  ])('%s are duplicates on a later day, in another language and time zone', async (_name, xml) => {
    await importContent(runtime, xml);
    runtime.services.clock.advance(86_400_000);
    runtime.services.clock.utcOffsetMinutes = -300;
    await updateSettings(runtime, { language: 'sr' });
    expect(await importContent(runtime, xml)).toMatchObject({
      transectCount: 0,
      findCount: 0,
      duplicateCount: 2,
    });
  });
});

describe('photos of a foreign KMZ', () => {
  test('are resized and stored under an id, whatever their names', async () => {
    const image = await createJpeg({ width: 4096, height: 1024 });
    await importContent(runtime, await buildPhotoKmz({ '..\\..\\SQLite\\a.jpg': image }));
    const { photos, photoFiles } = await readStoredData(runtime);
    expect(photos).toMatchObject([
      { width: 2048, height: 512, fileUri: `photos/${photos[0].id}.jpg` },
    ]);
    expect(Object.keys(photoFiles)).toEqual([`${photos[0].id}.jpg`]);
    expect(listCachedFiles()).toEqual([]);
  });

  test('stop at 20 a find, and the summary says so', async () => {
    const image = await createJpeg();
    const images = Object.fromEntries(
      Array.from({ length: 21 }, (_, index) => [`${index}.jpg`, image]),
    );
    const kmz = await buildPhotoKmz(images);
    expect(await importContent(runtime, kmz)).toMatchObject({
      photoCount: 20,
      problems: [{ kind: 'tooManyPhotos' }],
    });
    expect(await importContent(runtime, kmz)).toMatchObject({ photoCount: 0 });
  });

  test('that are unreadable are named, and the find keeps the others', async () => {
    const kmz = await buildPhotoKmz({ 'a.jpg': 'not an image', 'b.jpg': await createJpeg() });
    expect(await importContent(runtime, kmz)).toMatchObject({
      findCount: 1,
      photoCount: 1,
      problems: [{ kind: 'unreadablePhoto', value: 'a.jpg' }],
    });
  });

  test('that the file lacks are counted', async () => {
    const summary = await importContent(runtime, buildHerpTrackerKml([{ photos: ['a.jpg'] }]));
    expect(summary).toMatchObject({ findCount: 1, photoCount: 0, absentPhotoCount: 1 });
  });
});

test('an own photo with a wrong CRC is named, and the other records are stored', async () => {
  const kmz = Buffer.from(await exportSurveyKmz());
  kmz[kmz.indexOf('jpeg ')] ^= 1;
  expect(await importContent(runtime, kmz)).toMatchObject({
    findCount: 2,
    photoCount: 1,
    problems: [{ kind: 'unreadablePhoto' }],
  });
});

describe('all or nothing', () => {
  async function expectNoChange(result: Promise<unknown>, errorCode: string) {
    await expect(result).rejects.toThrow(errorCode);
    expect(await readStoredData(runtime)).toEqual(NO_DATA);
    expect(listCachedFiles()).toEqual([]);
  }

  test('too little free space is refused first', async () => {
    const preview = await previewContent(runtime, await exportSurveyKmz());
    runtime.services.files.availableBytes = 1_000_000;
    await expectNoChange(applyImport(runtime, preview, []), 'common.storageFull');
  });

  test('a failed move of the second photo removes the first', async () => {
    const { files } = runtime.services;
    const { moveFile } = files;
    jest
      .spyOn(files, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('EIO'));
    await expectNoChange(importContent(runtime, await exportSurveyKmz()), 'common.unexpected');
  });

  test('a cancel inside the transaction rolls it back', async () => {
    const preview = await previewContent(runtime, await exportSurveyKmz());
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.9 && controller.abort();
    await expectNoChange(
      applyImport(runtime, preview, [], { signal: controller.signal, onProgress }),
      'common.cancelled',
    );
  });

  test('two concurrent imports of one preview store each record once', async () => {
    const preview = await previewContent(runtime, await exportSurveyKmz());
    const summaries = await Promise.all([
      applyImport(runtime, preview, []),
      applyImport(runtime, preview, []),
    ]);
    expect(summaries.map(({ findCount }) => findCount).sort()).toEqual([0, 2]);
    expect(Object.keys((await readStoredData(runtime)).photoFiles)).toHaveLength(2);
  });
});

test('a running recording loses no point and stays open', async () => {
  const reference = await createTestRuntime();
  const kmz = await exportSurveyKmz();
  for (const phone of [runtime, reference])
    await startTransect(phone, { name: 'T1', observer: null, notes: null });
  await walk(reference.services, 100);
  await Promise.all([walk(runtime.services, 100), importContent(runtime, kmz)]);

  const { distanceM } = reference.stores.recording.openTransect$.peek();
  expect((await readStoredData(runtime)).transects[0]).toMatchObject({
    name: 'T1',
    status: 'active',
    distanceM,
  });
  expect(runtime.services.location.backgroundUpdates).not.toBeNull();
});
