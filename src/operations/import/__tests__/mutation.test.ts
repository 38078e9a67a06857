import crypto from 'node:crypto';

import fc from 'fast-check';

import { AppError } from '@/domain/app-error';
import { findSchema } from '@/domain/find';
import { photoSchema } from '@/domain/photo';
import { trackPointSchema } from '@/domain/track-point';
import { transectSchema } from '@/domain/transect';

import { createJpeg } from '../../../../test/support/images';
import { exportKmlText, exportVolumes, importContent } from '../../../../test/support/imports';
import {
  buildHerpTrackerKml,
  buildKml,
  buildLine,
  buildPoint,
  buildTimeStamp,
  buildZip,
} from '../../../../test/support/kml';
import { createTestRuntime } from '../../../../test/support/runtime';
import { readStoredData, storeSurvey } from '../../../../test/support/stored-data';

const RUN_OPTIONS = { seed: 4, numRuns: 100 };

const FOREIGN_KML = buildKml(`<Folder>${buildTimeStamp('2026-05')}
${buildPoint('Šarka', '<description><![CDATA[<img src="a.jpg">]]></description>')}${buildLine('Ridge')}
<Placemark><gx:Track><when>2026-05-09T06:00:00Z</when><gx:coord>19.41 43.87 800</gx:coord></gx:Track></Placemark>
</Folder>`);
const HERP_KML = buildHerpTrackerKml([
  { count: 2, stage: 'adult', photos: ['a.jpg'] },
  { abundance: 'r2_5' },
]);

const REPLACEMENTS = [
  '',
  '-1',
  '0',
  '1e999',
  'NaN',
  'null',
  '[]',
  '{}',
  '__proto__',
  'constructor',
  '../x',
  '&#0;',
  '&#xD800;',
  '&#x110000;',
  '0000',
  '9999',
  'x'.repeat(300),
];

/** A value is the text of an element, or a word or number inside it. */
const VALUE_PATTERN = /(?<=>)[^<>]+(?=<\/)/g;
const WORD_PATTERN = /(?<=>[^<>]*)[\w.]+/g;

/** The records get fixed ids, so that a seed always mutates the same bytes. */
async function createSender() {
  const sender = await createTestRuntime();
  const ids = fc.sample(fc.uuid({ version: 4 }), RUN_OPTIONS);
  const randomUUID = jest.spyOn(crypto, 'randomUUID').mockImplementation(() => ids.pop());
  await storeSurvey(sender, { photoBytes: 50 });
  randomUUID.mockRestore();
  return sender;
}

/** Asserts a refusal with a named cause and no write, or valid records that match the summary. */
async function expectResultOrErrorCode(content) {
  const runtime = await createTestRuntime();
  const outcome = await importContent(runtime, content).catch((error) => ({ error }));
  const { transects, trackPoints, finds, photos, photoFiles } = await readStoredData(runtime);
  runtime.services.sqlite.close();
  if (outcome.error) {
    expect(outcome.error).toBeInstanceOf(AppError);
    expect(outcome.error.code).toMatch(/^(import|transfer)\./);
  }
  const { transectCount = 0, findCount = 0, photoCount = 0 } = outcome;
  expect([transects.length, finds.length, photos.length]).toEqual([
    transectCount,
    findCount,
    photoCount,
  ]);
  expect(Object.keys(photoFiles).sort()).toEqual(photos.map(({ id }) => `${id}.jpg`).sort());
  transectSchema
    .array()
    .parse(transects.map((row) => ({ ...row, isCompleteList: row.isCompleteList === 1 })));
  trackPointSchema.array().parse(trackPoints);
  findSchema.array().parse(finds);
  photoSchema.array().parse(photos);
}

test.each([
  ['own KML', async () => (await exportVolumes(await createSender(), 'kml'))[0]],
  ['own KMZ', async () => (await exportVolumes(await createSender(), 'kmz'))[0]],
  ['foreign KML', async () => Buffer.from(FOREIGN_KML)],
  [
    'Herp Tracker KMZ',
    async () => buildZip({ 'doc.kml': HERP_KML, 'files/a.jpg': await createJpeg() }),
  ],
])('%s with changed bytes gives a result or an error code', async (_name, createContent) => {
  const original = await createContent();
  const splice = fc.tuple(
    fc.nat(original.length),
    fc.nat(3),
    fc.array(fc.nat(255), { maxLength: 3 }),
  );
  const property = fc.asyncProperty(
    fc.array(fc.noBias(splice), { minLength: 1, maxLength: 2 }),
    (splices) => {
      const bytes = [...original];
      for (const [index, deleteCount, newBytes] of splices)
        bytes.splice(index, deleteCount, ...newBytes);
      return expectResultOrErrorCode(Uint8Array.from(bytes));
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test.each([
  [
    'own KML',
    async () => (await exportKmlText(await createSender())).replace(/<Style.*<\/Schema>/s, ''),
  ],
  ['foreign KML', async () => FOREIGN_KML],
  ['Herp Tracker KML', async () => HERP_KML],
])('%s with a changed value gives a result or an error code', async (_name, createXml) => {
  const xml = await createXml();
  const matches = [...xml.matchAll(VALUE_PATTERN), ...xml.matchAll(WORD_PATTERN)];
  const property = fc.asyncProperty(
    fc.noBias(fc.constantFrom(...matches.map((match) => [match.index, match[0].length]))),
    fc.constantFrom(...REPLACEMENTS),
    ([index, length], replacement) =>
      expectResultOrErrorCode(xml.slice(0, index) + replacement + xml.slice(index + length)),
  );
  await fc.assert(property, RUN_OPTIONS);
});
