/** Import admits only records that every export and a backup can carry. */
import JSZip from 'jszip';

import { createJpeg } from '../../../../test/support/images';
import { exportKmlText, exportVolumes, importContent } from '../../../../test/support/imports';
import { buildKml, buildPoint, buildTimeStamp } from '../../../../test/support/kml';
import { createTestRuntime } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';

const OVERLONG_TEXT = 'a'.repeat(1_000_001);

let receiver;

beforeEach(async () => {
  receiver = await createTestRuntime();
});

test('a foreign description of over a million characters is named as invalid', async () => {
  const xml = buildKml(buildPoint('Toad', `<description>${OVERLONG_TEXT}</description>`));
  expect(await importContent(receiver, xml)).toMatchObject({
    findCount: 0,
    problems: [{ kind: 'invalidValue', field: 'notes' }],
  });
});

test('own notes of over a million characters are named as invalid', async () => {
  const sender = await createTestRuntime();
  await storeSurvey(sender);
  const xml = (await exportKmlText(sender)).replace('"notes">Испод', `"notes">${OVERLONG_TEXT}`);
  expect((await importContent(receiver, xml)).problems).toMatchObject([
    { kind: 'invalidValue', field: 'notes' },
  ]);
});

test('an own photo that was replaced by a larger image is resized', async () => {
  const sender = await createTestRuntime();
  const { photos } = await storeSurvey(sender, { photoCount: 1 });
  const zip = await JSZip.loadAsync((await exportVolumes(sender, 'kmz'))[0]);
  const jpeg = await createJpeg({ width: 4096, height: 64 });
  zip.file(photos[0].fileUri, Buffer.concat([jpeg, Buffer.alloc(5_000_000)]));
  await importContent(receiver, await zip.generateAsync({ type: 'uint8array' }));
  expect((await readStoredData(receiver)).photos).toMatchObject([{ width: 2048, height: 32 }]);
});

test.each(['9999-12-31T23:59:59-05:00', '0000-01-01T00:00:00+05:00'])(
  '%s, whose year in UTC has no four digits, is an unreadable time',
  async (time) => {
    const xml = buildKml(buildPoint('Toad', buildTimeStamp(time)));
    expect((await importContent(receiver, xml)).problems).toMatchObject([
      { kind: 'unreadableTime' },
    ]);
  },
);

test.each(['-9999', '-3.4028235e38', '1e30'])(
  'the no-data altitude %s is no altitude',
  async (altitude) => {
    await importContent(receiver, buildKml(buildPoint('Toad', '', `19.41,43.87,${altitude}`)));
    expect((await readStoredData(receiver)).finds).toMatchObject([{ altitudeM: null }]);
  },
);
