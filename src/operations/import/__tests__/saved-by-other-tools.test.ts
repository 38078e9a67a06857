import JSZip from 'jszip';

import { createRuntimeWithRecords } from '../../../../test/support/exports';
import { exportKmlText, exportVolumes, importContent } from '../../../../test/support/imports';
import { buildKml, buildPoint, buildZip } from '../../../../test/support/kml';
import { buildTrackPoint, buildTransect } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';

const LAYER_LINK = buildKml('<NetworkLink><Link><href>layers/Tara.kml</href></Link></NetworkLink>');

async function importIntoNewPhone(content: Uint8Array | string) {
  const receiver = await createTestRuntime();
  await importContent(receiver, content);
  return readStoredData(receiver);
}

async function createSender() {
  const sender = await createTestRuntime();
  await storeSurvey(sender);
  return sender;
}

test('a point without altitude stays so after a tool writes 0 for it', async () => {
  const sender = await createRuntimeWithRecords({
    transects: [buildTransect()],
    points: [0, null, 800].map((altitudeM) => buildTrackPoint({ altitudeM })),
  });
  const xml = (await exportKmlText(sender)).replace('19.411,43.874 ', '19.411,43.874,0 ');
  const { trackPoints } = await importIntoNewPhone(xml);
  expect(trackPoints.map(({ altitudeM }) => altitudeM)).toEqual([0, null, 800]);
});

test('photos that a tool moved to another directory are attached', async () => {
  const sender = await createSender();
  const zip = await JSZip.loadAsync((await exportVolumes(sender, 'kmz'))[0]);
  const entries = {};
  for (const file of Object.values(zip.files)) {
    entries[file.name.replace('photos/', 'files/')] = await file.async('uint8array');
  }
  const { photoFiles } = await importIntoNewPhone(await buildZip(entries));
  expect(photoFiles).toEqual((await readStoredData(sender)).photoFiles);
});

describe('a KMZ from GDAL, which has one linked document per layer', () => {
  test("gives the app's own records", async () => {
    const sender = await createSender();
    const kmz = await buildZip({
      'doc.kml': LAYER_LINK,
      'layers/Tara.kml': await exportKmlText(sender),
    });
    expect((await importIntoNewPhone(kmz)).finds).toEqual((await readStoredData(sender)).finds);
  });

  test('gives no foreign records, since their network link is skipped', async () => {
    const kmz = await buildZip({
      'doc.kml': LAYER_LINK,
      'layers/Tara.kml': buildKml(buildPoint('Toad')),
    });
    expect((await importIntoNewPhone(kmz)).finds).toEqual([]);
  });
});
