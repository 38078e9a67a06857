import fc from 'fast-check';

import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTrackPoints } from '@/database/track-points';
import { insertTransects } from '@/database/transects';
import { CONDITION_ENUMS, FIND_ENUMS } from '@/domain/enums';
import { GENUS_ENTRIES, SPECIES_CATALOG } from '@/domain/species';
import { sanitizeOptionalText } from '@/domain/text';
import { createTimestamp } from '@/domain/timestamp';
import { writeRecords } from '@/operations/context';
import { updateSettings } from '@/operations/settings';
import { getPhotoUri } from '@/operations/storage';

import { createFile } from '../../../../dev/fakes/files';
import { exportVolumes, importContent } from '../../../../test/support/imports';
import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { readStoredData } from '../../../../test/support/stored-data';

const MARKUP = [
  '<',
  '>',
  '&',
  '&amp;',
  '&#10;',
  ']]>',
  '<![CDATA[',
  '<!--',
  '</Placemark>',
  '"',
  "'",
  '\n',
  '\t',
  '\r\n',
  ' ',
  '\u0085',
  '\u2028',
  '=SUM(1)',
  '007',
  '🐸',
];

const optional = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const createText = (maxLength) =>
  fc
    .array(fc.oneof(fc.constantFrom(...MARKUP), fc.string({ unit: 'binary', maxLength: 3 })), {
      maxLength,
    })
    .map((parts) => sanitizeOptionalText(parts.join('')));
// Adding 0 turns -0 into 0, as SQLite does.
const createNumber = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const mapEnums = (enums, wrap = (arbitrary) => arbitrary) =>
  Object.fromEntries(
    Object.entries(enums).map(([key, values]) => [key, wrap(fc.constantFrom(...values))]),
  );

const timestamp = fc
  .tuple(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -720, max: 840 }))
  .map(([epochMs, offsetMinutes]) => createTimestamp(epochMs, offsetMinutes));

const position = {
  lat: createNumber(-90, 90),
  lon: createNumber(-180, 180),
  altitudeM: optional(createNumber(-500, 9000)),
  accuracyM: optional(createNumber(0, 5000)),
};

const taxon = fc.constantFrom(
  { speciesId: 'unknown', identification: 'certain' },
  ...GENUS_ENTRIES.map(({ id }) => ({ speciesId: id, identification: 'genus' })),
  ...SPECIES_CATALOG.flatMap(({ id }) =>
    ['certain', 'probable'].map((identification) => ({ speciesId: id, identification })),
  ),
);

const findWithPhotos = fc.record({
  taxon,
  fields: fc.record({
    ...mapEnums(FIND_ENUMS),
    ...position,
    abundance: fc.integer({ min: 1, max: 9999 }),
    notes: createText(12),
    observedAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  photos: fc.array(
    fc.record({
      width: fc.integer({ min: 1, max: 2048 }),
      height: fc.integer({ min: 1, max: 2048 }),
      takenAt: timestamp,
    }),
    { maxLength: 3 },
  ),
});

const survey = fc.record({
  fields: fc.record({
    ...mapEnums(CONDITION_ENUMS, optional),
    name: createText(6).filter((name) => name !== null),
    observer: createText(6),
    notes: createText(12),
    routeId: fc.uuid(),
    distanceM: createNumber(0, 1e6),
    activeDurationMs: optional(fc.nat()),
    observerCount: optional(fc.integer({ min: 1, max: 99 })),
    airTemperatureC: optional(createNumber(-30, 60)),
    waterTemperatureC: optional(createNumber(-30, 60)),
    isCompleteList: fc.boolean(),
    startedAt: timestamp,
    endedAt: optional(timestamp),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  segments: fc.array(
    fc.array(fc.record({ ...position, recordedAt: optional(timestamp) }), { maxLength: 4 }),
    { maxLength: 4 },
  ),
  finds: fc.array(findWithPhotos, { maxLength: 3 }),
});

async function storeFinds(runtime, transectId, finds) {
  for (const input of finds) {
    const find = buildFind({ ...input.taxon, ...input.fields, transectId });
    const photos = input.photos.map((fields) => buildPhoto({ ...fields, findId: find.id }));
    for (const { id } of photos)
      await createFile(runtime.services.files, getPhotoUri(runtime, id), Buffer.from(id));
    await writeRecords(runtime, async (connection) => {
      await insertFinds(connection, [find]);
      await insertPhotos(connection, photos);
    });
  }
}

async function storeSurvey(runtime, { fields, segments, finds }) {
  const transect = buildTransect(fields);
  const points = segments.flatMap((segmentPoints, segment) =>
    segmentPoints.map((point) => ({ ...point, segment })),
  );
  await writeRecords(runtime, async (connection) => {
    await insertTransects(connection, [transect]);
    await insertTrackPoints(connection, transect.id, points);
  });
  await storeFinds(runtime, transect.id, finds);
}

/** The sort is stable, so points keep their order within a transect, and photos within a find. */
async function readSortedData(runtime) {
  const data = await readStoredData(runtime);
  const keysByTable = { transects: 'id', trackPoints: 'transectId', finds: 'id', photos: 'findId' };
  for (const [table, key] of Object.entries(keysByTable))
    data[table].sort((a, b) => a[key].localeCompare(b[key]));
  return data;
}

test.each(['kml', 'kmz'])('%s export then import returns the same records', async (format) => {
  const property = fc.asyncProperty(
    fc.array(survey, { minLength: 1, maxLength: 3 }),
    fc.array(findWithPhotos, { maxLength: 2 }),
    fc.constantFrom('en', 'sr'),
    async (surveys, incidentalFinds, language) => {
      const [sender, receiver] = [await createTestRuntime(), await createTestRuntime()];
      await updateSettings(sender, { language });
      for (const input of surveys) await storeSurvey(sender, input);
      await storeFinds(sender, null, incidentalFinds);

      const [volume] = await exportVolumes(sender, format);
      const { problems } = await importContent(receiver, volume, []);

      const sent = await readSortedData(sender);
      expect(problems).toEqual([]);
      expect(await readSortedData(receiver)).toEqual({
        ...sent,
        ...(format === 'kml' && { photos: [], photoFiles: {} }),
        transects: sent.transects.map((transect) => ({ ...transect, source: 'imported' })),
      });
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
