import { findSchema } from '@/domain/find';

import { readKmlText } from '../../../../test/support/imports';
import { buildHerpTrackerKml } from '../../../../test/support/kml';

async function readSurvey(...parameters: Parameters<typeof buildHerpTrackerKml>) {
  return (await readKmlText(buildHerpTrackerKml(...parameters))).groups.herpTracker;
}

async function readFind(record: object) {
  return findSchema.parse((await readSurvey([record])).finds[0].find);
}

test('the document becomes the transect of every find', async () => {
  const { transects, finds } = await readSurvey([{}, { species: 'Hyla arborea' }]);
  const [{ transect, points }] = transects;
  expect(transect).toMatchObject({
    name: 'Beli Rzav',
    startedAt: '2026-04-18T09:00:00.000+02:00',
    activeDurationMs: 90 * 60_000,
  });
  expect(points).toHaveLength(2);
  expect(finds.map(({ find }) => find.transectId)).toEqual([transect.id, transect.id]);
});

test('a route without coordinates still gives a transect', async () => {
  expect((await readSurvey([{}], { path: '' })).transects).toMatchObject([{ points: [] }]);
});

test('reads records from a Data element, as older files have them', async () => {
  const xml = buildHerpTrackerKml([{}])
    .replace('<herp:records>', '<Data name="records"><value>')
    .replace('</herp:records>', '</value></Data>');
  expect((await readKmlText(xml)).groups.herpTracker.finds).toHaveLength(1);
});

test('maps values that have an exact counterpart, without notes', async () => {
  const record = {
    stage: 'tadpoles',
    sex: 'female',
    count: 3,
    method: 'handCapture',
    habitat: 'pond',
  };
  expect(await readFind(record)).toMatchObject({
    speciesId: 'bufo-bufo',
    observedAt: '2026-04-18T09:12:31.120+02:00',
    stage: 'larva',
    sex: 'female',
    abundance: 3,
    method: 'hand',
    waterBody: 'pond',
    altitudeM: 412.5,
    accuracyM: 4.8,
    notes: null,
  });
});

test('keeps values without an exact counterpart in the notes', async () => {
  const find = await readFind({
    note: 'Calling',
    sex: 'both',
    habitat: 'reedbed',
    waterBed: 'muddy',
  });
  expect(find).toMatchObject({ sex: 'unknown', habitat: 'wetland' });
  expect(find.notes).toBe('Calling\nsex: both\nhabitat: reedbed\nwaterBed: muddy');
});

test('a range becomes its lower bound and is kept in the notes', async () => {
  expect(await readFind({ abundance: 'r101_250' })).toMatchObject({
    abundance: 101,
    notes: 'abundance: 101–250',
  });
});

test('resolves a synonym', async () => {
  expect((await readFind({ species: 'Ichthyosaura alpestris' })).speciesId).toBe(
    'mesotriton-alpestris',
  );
});

test('keeps the name of a species outside the catalog', async () => {
  expect(await readFind({ species: 'Rana arvalis' })).toMatchObject({
    speciesId: 'unknown',
    notes: 'Rana arvalis',
  });
});

test('skips and names a record that is only potentially present', async () => {
  expect(await readSurvey([{ dataType: 'potentiallyPresent' }])).toMatchObject({
    finds: [],
    problems: [{ kind: 'notObserved', value: 'Bufo bufo' }],
  });
});

test.each([
  [{ count: 0 }, 'abundance'],
  [{ count: 10_000 }, 'abundance'],
  [{ abundance: 'many' }, 'abundance'],
  [{ observedAt: 'today' }, 'observedAt'],
  [{ species: null }, 'data'],
])('names the invalid record %j and keeps its neighbour', async (record, field) => {
  const { finds, problems } = await readSurvey([record, {}]);
  expect(finds).toHaveLength(1);
  expect(problems).toMatchObject([{ kind: 'invalidValue', field }]);
});

test('attaches the photos of a point to its first find, once each', async () => {
  const { finds } = await readSurvey([{ photos: ['a.jpg'] }, {}], { photos: ['a.jpg', 'b.jpg'] });
  expect(finds.map(({ photos }) => photos.map(({ reference }) => reference))).toEqual([
    ['files/a.jpg', 'files/b.jpg'],
    [],
  ]);
});
