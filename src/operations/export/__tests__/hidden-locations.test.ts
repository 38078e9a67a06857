import fc from 'fast-check';
import { NIL as NIL_UUID } from 'uuid';

import { measureDistanceM } from '@/domain/geodesy';

import {
  createRuntimeWithRecords,
  exportContent,
  exportFiles,
  parseCsv,
  readZipTexts,
} from '../../../../test/support/exports';
import {
  buildFind,
  buildPhoto,
  buildTrackPoint,
  buildTransect,
} from '../../../../test/support/records';

const transect = buildTransect();
const surveyFind = buildFind({ transectId: transect.id });
const incidentalFind = buildFind();

/** Positions within square 34TCP75. */
const positionArbitrary = fc.record({
  lat: fc.double({ min: 43.8, max: 43.875, noNaN: true }),
  lon: fc.double({ min: 19.39, max: 19.5, noNaN: true }),
  altitudeM: fc.integer({ min: 0, max: 2000 }),
});
const textArbitrary = fc.stringMatching(/^[a-z]{1,20}$/);
const findSecretsArbitrary = fc.record({
  position: positionArbitrary,
  notes: textArbitrary,
  hour: fc.integer({ min: 10, max: 23 }),
});

/** Records that differ in everything that the option hides, and in nothing else. */
const recordsArbitrary = fc
  .record({
    name: textArbitrary,
    notes: textArbitrary,
    track: fc.array(positionArbitrary, { minLength: 1 }),
    findSecrets: fc.tuple(findSecretsArbitrary, findSecretsArbitrary),
    photoId: fc.uuid(),
  })
  .map(({ name, notes, track, findSecrets, photoId }) => ({
    transects: [{ ...transect, name, notes }],
    points: track.map((position) => buildTrackPoint(position)),
    finds: [surveyFind, incidentalFind].map((find, index) => {
      const { position, notes: findNotes, hour } = findSecrets[index];
      return {
        ...find,
        ...position,
        notes: findNotes,
        observedAt: `2026-05-09T${hour}:00:00.000+02:00`,
      };
    }),
    photos: [buildPhoto({ id: photoId, findId: surveyFind.id })],
  }));

async function exportNameAndTexts(records, request) {
  const runtime = await createRuntimeWithRecords(records);
  jest.spyOn(runtime.services, 'generateId').mockReturnValue(NIL_UUID);
  const [{ name, content }] = await exportFiles(runtime, { hideExactLocations: true, ...request });
  return {
    name,
    texts: request.format === 'csv' ? content.toString() : await readZipTexts(content),
  };
}

async function exportTables(records) {
  const entries = await readZipTexts(await exportContent(records, { format: 'dwca' }));
  return {
    events: parseCsv(entries['event.csv']),
    occurrences: parseCsv(entries['occurrence.csv']),
  };
}

function isWithinUncertainty(row, position) {
  const centre = { lat: Number(row.decimalLatitude), lon: Number(row.decimalLongitude) };
  return measureDistanceM(centre, position) <= Number(row.coordinateUncertaintyInMeters);
}

describe.each([
  ['all records', { kind: 'all' }],
  ['one transect', { kind: 'transects', transectIds: [transect.id] }],
])('an export of %s', (_description, scope) => {
  // Equal output for different secrets proves that no secret, nor any function of one, is in it.
  test.each(['csv', 'dwca'])(
    'as %s is the same for any exact location in a square',
    async (format) => {
      const [firstRecords, ...otherRecords] = fc.sample(recordsArbitrary, { seed: 9, numRuns: 8 });
      const expected = await exportNameAndTexts(firstRecords, { scope, format });
      for (const records of otherRecords) {
        expect(await exportNameAndTexts(records, { scope, format })).toEqual(expected);
      }
    },
  );
});

test('CSV gives the centre of the square and a matching uncertainty', async () => {
  const content = await exportContent(
    { finds: [incidentalFind] },
    { format: 'csv', hideExactLocations: true },
  );
  expect(parseCsv(content)[0]).toMatchObject({
    'Date and time': '2026-05-09',
    Latitude: '43.83749',
    Longitude: '19.44519',
    'Altitude (m)': '',
    'Accuracy (m)': '7100',
  });
});

test('Darwin Core hides exact locations by default, and says so in every row', async () => {
  const { events, occurrences } = await exportTables({
    transects: [transect],
    points: [buildTrackPoint()],
    finds: [surveyFind],
  });
  const expectedRow = {
    decimalLatitude: '43.83749',
    verbatimCoordinates: '34TCP75',
    dataGeneralizations: expect.stringContaining('10 x 10 km MGRS square'),
    informationWithheld: expect.stringContaining('Exact coordinates'),
  };
  expect([...events, ...occurrences]).toMatchObject([
    { ...expectedRow, coordinateUncertaintyInMeters: '8100', footprintWKT: '' },
    { ...expectedRow, coordinateUncertaintyInMeters: '7100' },
  ]);
});

test('the uncertainty of a find covers its position, at the poles and the antimeridian too', async () => {
  const positions = [
    [43.874, 19.411],
    [45.9, 18.001],
    [-33.9, 151.2],
    [0.01, 180],
    [88, 20],
    [-80.1, 5],
  ];
  const finds = positions.map(([lat, lon]) => buildFind({ lat, lon }));
  const { occurrences } = await exportTables({ finds });
  const uncoveredFinds = finds.filter(
    (find) =>
      !isWithinUncertainty(
        occurrences.find((row) => row.occurrenceID === find.id),
        find,
      ),
  );
  expect(uncoveredFinds).toEqual([]);
});

test('the uncertainty of a find grows with a poor accuracy', async () => {
  const { occurrences } = await exportTables({ finds: [buildFind({ accuracyM: 900 })] });
  expect(occurrences[0].coordinateUncertaintyInMeters).toBe('8000');
});

test('the uncertainty of a survey covers a track through several squares', async () => {
  const points = [43.8, 43.9, 44.1].map((lat) => buildTrackPoint({ lat }));
  const { events } = await exportTables({ transects: [transect], points });
  expect(points.filter((point) => !isWithinUncertainty(events[0], point))).toEqual([]);
});

test('the uncertainty of a survey does not show that it crossed a corner of its square', async () => {
  const exportTrack = async (positions) => {
    const points = positions.map(([lat, lon]) => buildTrackPoint({ lat, lon }));
    return (await exportTables({ transects: [transect], points })).events;
  };
  const acrossCorner = [
    [43.882, 19.505],
    [43.887, 19.512],
  ];
  expect(await exportTrack(acrossCorner)).toEqual(await exportTrack([[43.84, 19.45]]));
});

describe('ids that an import derived from a name or a position', () => {
  const transectId = '11111111-1111-8111-8111-111111111111';
  const findId = '22222222-2222-8222-8222-222222222222';
  const records = {
    transects: [
      buildTransect({ id: transectId }),
      buildTransect({ routeId: transectId, startedAt: '2026-06-01T08:00:00.000+02:00' }),
    ],
    finds: [buildFind({ id: findId, transectId })],
  };

  test('are replaced', async () => {
    expect(JSON.stringify(await exportTables(records))).not.toMatch(
      new RegExp(`${transectId}|${findId}`),
    );
  });

  test('still join occurrences to events, and visits to their route', async () => {
    const { events, occurrences } = await exportTables(records);
    const parentEventID = events[0].eventID;
    expect(events).toMatchObject([
      {},
      { eventID: occurrences[0].eventID, parentEventID },
      { parentEventID },
    ]);
  });
});
