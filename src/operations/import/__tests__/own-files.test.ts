import { insertFinds } from '@/database/finds';
import { writeRecords } from '@/operations/context';
import { pauseTransect, startTransect } from '@/operations/recording/transect-status';

import { exportKmlText, exportVolumes, importContent } from '../../../../test/support/imports';
import { buildFind } from '../../../../test/support/records';
import { createTestRuntime, walk } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';

let sender;
let receiver;
let survey;

beforeEach(async () => {
  sender = await createTestRuntime();
  receiver = await createTestRuntime();
  survey = await storeSurvey(sender);
});

/** Replaces the value of `key` in the first placemark that has it. */
function replaceValue(xml: string, key: string, value: string) {
  return xml.replace(new RegExp(`(<SimpleData name="${key}">)[^<]*`), `$1${value}`);
}

async function importEdited(editXml: (xml: string) => string) {
  return importContent(receiver, editXml(await exportKmlText(sender)), []);
}

describe('duplicates', () => {
  test('a second import adds nothing', async () => {
    const [kmz] = await exportVolumes(sender, 'kmz');
    await importContent(receiver, kmz);
    const data = await readStoredData(receiver);
    expect(await importContent(receiver, kmz)).toMatchObject({ findCount: 0, duplicateCount: 5 });
    expect(await readStoredData(receiver)).toEqual(data);
  });

  test('a placemark that a file repeats is imported once', async () => {
    const summary = await importEdited((xml) =>
      xml.replace(/<Placemark>[^]*?<\/Placemark>/g, '$&$&'),
    );
    expect(summary).toMatchObject({ transectCount: 1, findCount: 2, duplicateCount: 3 });
  });

  test('a new find joins its stored transect', async () => {
    await importContent(receiver, await exportKmlText(sender));
    const find = buildFind({ transectId: survey.transect.id });
    await writeRecords(sender, (connection) => insertFinds(connection, [find]));
    await importContent(receiver, await exportKmlText(sender));
    expect((await readStoredData(receiver)).finds.at(-1)).toEqual(find);
  });

  test('a KMZ adds its photos to the finds of an earlier KML', async () => {
    await importContent(receiver, await exportKmlText(sender));
    await importContent(receiver, (await exportVolumes(sender, 'kmz'))[0]);
    expect((await readStoredData(receiver)).photos).toEqual(survey.photos);
  });

  test('volumes import in reverse order', async () => {
    await storeSurvey(sender, { photoBytes: 60_000 });
    await storeSurvey(sender, { photoBytes: 60_000 });
    const volumes = await exportVolumes(sender, 'kmz', 250_000);
    expect(volumes.length).toBeGreaterThan(1);
    for (const volume of volumes.reverse()) await importContent(receiver, volume);
    const [expected, actual] = [await readStoredData(sender), await readStoredData(receiver)];
    expect(new Set(actual.finds)).toEqual(new Set(expected.finds));
    expect(actual.photoFiles).toEqual(expected.photoFiles);
  });
});

describe('an open transect', () => {
  async function importOpenTransect() {
    await importContent(receiver, await exportKmlText(sender));
    const { transects, trackPoints } = await readStoredData(receiver);
    const transect = transects.find(({ name }) => name === 'Open');
    return {
      transect,
      lastPoint: trackPoints.findLast(({ transectId }) => transectId === transect.id),
    };
  }

  beforeEach(async () => {
    await startTransect(sender, { name: 'Open', observer: null, notes: null });
    await walk(sender.services, 100);
  });

  test('that is active arrives finished at its last point', async () => {
    const { transect, lastPoint } = await importOpenTransect();
    expect(transect).toMatchObject({
      status: 'finished',
      resumedAt: null,
      endedAt: lastPoint.recordedAt,
      activeDurationMs: Date.parse(lastPoint.recordedAt) - Date.parse(transect.startedAt),
    });
  });

  test('that is paused keeps its active time', async () => {
    await pauseTransect(sender);
    const { activeDurationMs } = (await readStoredData(sender)).transects.at(-1);
    expect((await importOpenTransect()).transect).toMatchObject({
      status: 'finished',
      activeDurationMs,
    });
  });
});

describe('an edited file', () => {
  test.each([
    ['abundance', '0'],
    ['abundance', '2.5'],
    ['stage', 'imago'],
    ['lat', '95'],
    ['speciesId', ''],
    ['observedAt', ''],
    ['observedAt', '2026-02-30T08:10:00.000+02:00'],
    ['transectId', '../../x'],
  ])('with %s "%s" names the find and imports the rest', async (field, value) => {
    const summary = await importEdited((xml) => replaceValue(xml, field, value));
    expect(summary).toMatchObject({
      transectCount: 1,
      findCount: 1,
      problems: [{ kind: 'invalidValue', field, value, placemark: { ordinal: 2 } }],
    });
  });

  test.each([
    ['segments', '0:3 1:2'],
    ['pointTimes', '- -'],
    ['pointAccuracies', '4 4 4 -1'],
  ])('with %s "%s" names the transect', async (key, value) => {
    const { problems } = await importEdited((xml) => replaceValue(xml, key, value));
    expect(problems[0]).toMatchObject({ kind: 'invalidValue', field: 'track' });
  });

  test('without the transect keeps its finds as incidental finds', async () => {
    const { problems } = await importEdited((xml) =>
      xml.replace(/<Placemark>[^]*?<\/Placemark>/, ''),
    );
    expect(problems).toMatchObject([{ kind: 'missingTransect' }]);
    expect((await readStoredData(receiver)).finds).toContainEqual({
      ...survey.find,
      transectId: null,
    });
  });

  test('with a species outside the catalog keeps its name in the notes', async () => {
    const { problems } = await importEdited((xml) =>
      replaceValue(xml, 'speciesId', 'rana-arvalis'),
    );
    expect(problems).toMatchObject([{ kind: 'unknownSpecies', value: 'rana-arvalis' }]);
    expect((await readStoredData(receiver)).finds[0]).toMatchObject({
      speciesId: 'unknown',
      notes: `rana-arvalis\n${survey.find.notes}`,
    });
  });

  test('with a moved point takes the new position and says so', async () => {
    const { problems } = await importEdited((xml) =>
      xml.replace(/(<Point>.*?<coordinates>)[^<]*/, '$120,44'),
    );
    expect(problems).toMatchObject([{ kind: 'movedPoint' }]);
    expect((await readStoredData(receiver)).finds[0]).toMatchObject({ lon: 20, lat: 44 });
  });

  test('with a moved point promises no new position for a find that is already stored', async () => {
    await importEdited((xml) => xml);
    const { problems } = await importEdited((xml) =>
      xml.replace(/(<Point>.*?<coordinates>)[^<]*/, '$120,44'),
    );
    expect(problems).toEqual([]);
  });
});

test.each([
  ['CRLF and indentation', (xml) => xml.replace(/></g, '>\r\n  <')],
  ['padded values', (xml) => xml.replace(/(<SimpleData[^>]*>)([^<]*)/g, '$1\n $2 \n')],
  [
    'upper-case keys',
    (xml) => xml.replace(/(?<=<SimpleData name=")\w+/g, (key) => key.toUpperCase()),
  ],
  [
    'upper-case ids and codes',
    (xml) => xml.replace(/(?<=name="(id|\w+Id|stage|wind)">)[^<]*/g, (code) => code.toUpperCase()),
  ],
  [
    'Data elements',
    (xml) =>
      xml.replace(/<SimpleData( [^>]*>)([^<]*)<\/SimpleData>/g, '<Data$1<value>$2</value></Data>'),
  ],
  ['UTF-16', (xml) => Buffer.from(`\uFEFF${xml}`, 'utf16le')],
])('a file saved again with %s gives the same records', async (_name, editXml) => {
  const reference = await createTestRuntime();
  await importContent(reference, await exportKmlText(sender));
  expect((await importEdited(editXml)).problems).toEqual([]);
  expect(await readStoredData(receiver)).toEqual(await readStoredData(reference));
});
