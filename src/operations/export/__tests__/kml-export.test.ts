import { FIND_FIELD_NAMES } from '@/domain/find';
import { getPhotoUri } from '@/operations/storage';
import { updateSettings } from '@/operations/settings';

import {
  createRuntimeWithRecords,
  exportContent,
  exportFiles,
  MARKUP_TEXT,
  parseXml,
  readZipTexts,
} from '../../../../test/support/exports';
import {
  buildFind,
  buildPhoto,
  buildTrackPoint,
  buildTransect,
} from '../../../../test/support/records';
import { exportRecords } from '../export-records';

const transect = buildTransect();

function parseKml(content) {
  return parseXml(content, ['Folder', 'Placemark', 'SimpleData', 'Data']).kml.Document;
}

function readData({ ExtendedData }) {
  const elements = ExtendedData.Data ?? ExtendedData.SchemaData.SimpleData;
  return Object.fromEntries(elements.map((data) => [data.name, data.value ?? data['#text']]));
}

async function exportPlacemarks(records) {
  return parseKml(await exportContent(records, { format: 'kml' })).Folder[0].Placemark;
}

describe('KML', () => {
  test('has a folder per transect, and one of incidental finds', async () => {
    const finds = [buildFind({ transectId: transect.id, abundance: 3 }), buildFind()];
    const { Folder } = parseKml(
      await exportContent({ transects: [transect], finds }, { format: 'kml' }),
    );
    expect(Folder.map(({ name, Placemark }) => [name, Placemark.map((item) => item.name)])).toEqual(
      [
        ['Đetinja gorge', ['Đetinja gorge', 'Salamandra salamandra ×3']],
        ['Incidental finds', ['Salamandra salamandra']],
      ],
    );
  });

  test('holds every field of a find, its names and its MGRS square', async () => {
    const find = buildFind({ transectId: transect.id, notes: 'Note' });
    const [, placemark] = await exportPlacemarks({ transects: [transect], finds: [find] });
    expect(readData(placemark)).toEqual({
      ...Object.fromEntries(FIND_FIELD_NAMES.map((name) => [name, String(find[name])])),
      scientificName: 'Salamandra salamandra',
      localName: 'Fire salamander',
      mgrsSquare: '34TCP75',
    });
  });

  test('puts longitude first, and omits a missing altitude', async () => {
    const [placemark] = await exportPlacemarks({ finds: [buildFind({ altitudeM: null })] });
    expect(placemark.Point.coordinates).toBe('19.411,43.874');
  });

  test('writes a boolean as a digit', async () => {
    const [placemark] = await exportPlacemarks({
      transects: [buildTransect({ isCompleteList: true })],
    });
    expect(readData(placemark).isCompleteList).toBe('1');
  });

  test('declares typed fields with English keys and translated names', async () => {
    const runtime = await createRuntimeWithRecords({ finds: [buildFind()] });
    await updateSettings(runtime, { language: 'sr' });
    const [file] = await exportFiles(runtime, { format: 'kml' });
    expect(parseKml(file.content).Schema[1].SimpleField).toEqual(
      expect.arrayContaining([
        { name: 'abundance', type: 'int', displayName: 'Бројност' },
        { name: 'altitudeM', type: 'double', displayName: 'Надморска висина (m)' },
        { name: 'sex', type: 'string', displayName: 'Пол' },
      ]),
    );
  });

  test('gives a find the style of its species group', async () => {
    const document = parseKml(await exportContent({ finds: [buildFind()] }, { format: 'kml' }));
    const style = document.Style.find(
      ({ id }) => `#${id}` === document.Folder[0].Placemark[0].styleUrl,
    );
    expect(style).toMatchObject({ id: 'salamander', IconStyle: { color: 'ff45c2f0' } });
  });

  test('has no URL but its namespace', async () => {
    const content = await exportContent(
      { transects: [transect], finds: [buildFind()] },
      { format: 'kml' },
    );
    expect(content.toString().match(/\w+:\/\/[^"<]+/g)).toEqual(['http://www.opengis.net/kml/2.2']);
  });

  test('keeps markup in every text field as text', async () => {
    const texts = { name: MARKUP_TEXT, observer: MARKUP_TEXT, notes: MARKUP_TEXT };
    const finds = [buildFind({ transectId: transect.id, notes: MARKUP_TEXT })];
    const placemarks = await exportPlacemarks({ transects: [{ ...transect, ...texts }], finds });
    expect(placemarks.map(readData)).toMatchObject([texts, { notes: MARKUP_TEXT }]);
  });

  test('escapes markup and entities in a balloon', async () => {
    const [placemark] = await exportPlacemarks({ finds: [buildFind({ notes: MARKUP_TEXT })] });
    expect(placemark.description).toContain(
      '<p>=SUM(1) "a", b; &lt;b&gt;&amp;amp;&lt;/b&gt; ]]&gt; &#36;[id] 🐸<br>Жаба</p>',
    );
  });

  test('drops the control characters that XML forbids', async () => {
    const [placemark] = await exportPlacemarks({ finds: [buildFind({ notes: 'a\u0007b\uFFFF' })] });
    expect(readData(placemark).notes).toBe('ab');
  });
});

describe('a track in KML', () => {
  async function exportTrack(points) {
    return (await exportPlacemarks({ transects: [transect], points }))[0];
  }

  test('is one LineString without a pause', async () => {
    const placemark = await exportTrack([
      buildTrackPoint(),
      buildTrackPoint({ lat: 44, altitudeM: null }),
    ]);
    expect(placemark.LineString.coordinates).toBe('19.411,43.874,800 19.411,44');
  });

  test('is one LineString per segment, and repeats a lone point', async () => {
    const placemark = await exportTrack([
      buildTrackPoint({ lat: 1 }),
      buildTrackPoint({ lat: 2 }),
      buildTrackPoint({ lat: 3, segment: 2 }),
    ]);
    expect(placemark.MultiGeometry.LineString.map((line) => line.coordinates)).toEqual([
      '19.411,1,800 19.411,2,800',
      '19.411,3,800 19.411,3,800',
    ]);
    expect(readData(placemark).segments).toBe('0:2 2:1');
  });

  test('lists the time and accuracy of each point', async () => {
    const placemark = await exportTrack([
      buildTrackPoint(),
      buildTrackPoint({ recordedAt: null, accuracyM: null }),
    ]);
    expect(readData(placemark)).toMatchObject({
      pointTimes: '2026-05-09T08:10:00.000+02:00 -',
      pointAccuracies: '4 -',
    });
  });

  test('stays one line across page boundaries', async () => {
    const points = Array.from({ length: 4001 }, (_, index) =>
      buildTrackPoint({ altitudeM: index }),
    );
    const placemark = await exportTrack(points);
    expect(placemark.LineString.coordinates).toBe(
      points.map((point) => `19.411,43.874,${point.altitudeM}`).join(' '),
    );
  });

  test('has no geometry without points', async () => {
    expect(Object.keys(await exportTrack([]))).toEqual([
      'name',
      'Snippet',
      'description',
      'styleUrl',
      'ExtendedData',
    ]);
  });
});

describe('KMZ', () => {
  const find = buildFind();
  const photos = [buildPhoto({ findId: find.id }), buildPhoto({ findId: find.id })];
  const photoPaths = photos.map((photo) => `photos/${photo.id}.jpg`);

  async function exportEntries(request = {}) {
    return readZipTexts(
      await exportContent({ finds: [find], photos }, { format: 'kmz', ...request }),
    );
  }

  test('holds doc.kml first, then the photos', async () => {
    expect(Object.keys(await exportEntries())).toEqual(['doc.kml', ...photoPaths]);
  });

  test('shows the photos in the balloon', async () => {
    const [placemark] = parseKml((await exportEntries())['doc.kml']).Folder[0].Placemark;
    expect(placemark.description.match(/(?<=<img src=")[^"]+/g)).toEqual(photoPaths);
  });

  test('writes Data elements, which GDAL reads in an archive', async () => {
    const [placemark] = parseKml((await exportEntries())['doc.kml']).Folder[0].Placemark;
    expect(placemark.ExtendedData.Data).toContainEqual({ name: 'id', value: find.id });
  });

  test('neither holds nor mentions photos when they are switched off', async () => {
    const entries = await exportEntries({ includePhotos: false });
    expect(Object.keys(entries)).toEqual(['doc.kml']);
    expect(entries['doc.kml']).not.toContain(photos[0].id);
  });

  test('counts a missing photo and leaves it out', async () => {
    const runtime = await createRuntimeWithRecords({ finds: [find], photos });
    await runtime.services.files.deleteFile(getPhotoUri(runtime, photos[0].id));

    const result = await exportRecords(runtime, { scope: { kind: 'all' }, format: 'kmz' });

    const entries = await readZipTexts(await runtime.services.files.readFile(result.files[0].uri));
    expect(result.missingPhotoCount).toBe(1);
    expect(Object.keys(entries)).toEqual(['doc.kml', photoPaths[1]]);
    expect(entries['doc.kml']).not.toContain(photos[0].id);
  });
});

describe.each([
  { format: 'kml', findCount: 200, photoCount: 0 },
  { format: 'kmz', findCount: 8, photoCount: 8 },
] as const)('volumes of $format', ({ format, findCount, photoCount }) => {
  const maxVolumeBytes = 250_000;
  const finds = Array.from({ length: findCount }, () => buildFind({ transectId: transect.id }));
  const photos = finds.slice(0, photoCount).map((find) => buildPhoto({ findId: find.id }));
  const points = Array.from({ length: 500 }, () => buildTrackPoint());
  let volumes;

  beforeAll(async () => {
    const runtime = await createRuntimeWithRecords({
      transects: [transect],
      points,
      finds,
      photos,
      photoBytes: 30_000,
    });
    const files = await exportFiles(runtime, { format }, { maxVolumeBytes });
    volumes = await Promise.all(
      files.map(async ({ name, content }) => {
        const entries =
          format === 'kmz' ? await readZipTexts(content) : { 'doc.kml': content.toString() };
        const [transectData, ...findData] = parseKml(entries['doc.kml']).Folder[0].Placemark.map(
          readData,
        );
        return { name, entries, transectData, findData };
      }),
    );
  });

  test('are numbered', () => {
    expect(volumes[1].name).toBe(`djetinja-gorge-2026-05-09-2-of-${volumes.length}.${format}`);
  });

  test('stay within the limit before compression', () => {
    const sizes = volumes.map(({ entries }) => Buffer.byteLength(Object.values(entries).join('')));
    expect(Math.max(...sizes)).toBeLessThan(maxVolumeBytes);
  });

  test('hold each find once', () => {
    const findIds = volumes.flatMap(({ findData }) => findData.map(({ id }) => id));
    expect(findIds.sort()).toEqual(finds.map(({ id }) => id).sort());
  });

  test('each repeat the transect with its track', () => {
    for (const { transectData } of volumes) {
      expect(transectData).toMatchObject({ id: transect.id, segments: '0:500' });
    }
  });

  test('each hold the photos of their own finds', () => {
    for (const { entries, findData } of volumes) {
      const photoIds = findData.flatMap((data) =>
        JSON.parse(data.photos ?? '[]').map(({ id }) => id),
      );
      expect(Object.keys(entries).slice(1)).toEqual(photoIds.map((id) => `photos/${id}.jpg`));
    }
  });
});

test('refuses, by name, a track that fills more than half of a volume', async () => {
  const points = Array.from({ length: 3000 }, () => buildTrackPoint());
  const runtime = await createRuntimeWithRecords({ transects: [transect], points });
  await expect(
    exportFiles(runtime, { format: 'kml' }, { maxVolumeBytes: 250_000 }),
  ).rejects.toMatchObject({
    code: 'export.transectTooLarge',
    details: { name: transect.name },
  });
});
