import { exportContent, MARKUP_TEXT, parseXml } from '../../../../test/support/exports';
import { buildFind, buildTrackPoint, buildTransect } from '../../../../test/support/records';

async function exportGpx(records) {
  return parseXml(await exportContent(records, { format: 'gpx' }), [
    'wpt',
    'trk',
    'trkseg',
    'trkpt',
  ]).gpx;
}

test('writes a find as a waypoint with a UTC time', async () => {
  const find = buildFind({ speciesId: 'rana-dalmatina', identification: 'probable', abundance: 2 });
  expect((await exportGpx({ finds: [find] })).wpt).toMatchObject([
    {
      lat: '43.8740000',
      lon: '19.4110000',
      ele: '800.00',
      time: '2026-05-09T06:10:00.000Z',
      name: 'Rana cf. dalmatina ×2',
      desc: expect.stringMatching(/^Agile frog\nStage: unknown\n/),
      type: 'amphibian',
    },
  ]);
});

test('puts every waypoint before the first track', async () => {
  const content = await exportContent(
    { transects: [buildTransect()], finds: [buildFind()] },
    { format: 'gpx' },
  );
  expect(content.toString().match(/<(metadata|wpt|trk)\b/g)).toEqual(['<metadata', '<wpt', '<trk']);
});

test('writes one trkseg per segment, across page boundaries', async () => {
  const points = Array.from({ length: 2501 }, (_, index) =>
    buildTrackPoint({ segment: index < 2500 ? 0 : 1 }),
  );
  const { trk } = await exportGpx({ transects: [buildTransect()], points });
  expect(trk[0].trkseg.map(({ trkpt }) => trkpt.length)).toEqual([2500, 1]);
});

test('omits the elevation and time that a point lacks', async () => {
  const points = [buildTrackPoint({ altitudeM: null, recordedAt: null })];
  const { trk } = await exportGpx({ transects: [buildTransect()], points });
  expect(trk[0].trkseg[0].trkpt).toEqual([{ lat: '43.8740000', lon: '19.4110000' }]);
});

test('keeps a transect without points', async () => {
  expect((await exportGpx({ transects: [buildTransect()] })).trk).toEqual([
    { name: 'Đetinja gorge' },
  ]);
});

test('keeps coordinates within the schema: no exponent, and no +180°', async () => {
  const { wpt } = await exportGpx({ finds: [buildFind({ lat: 1e-7, lon: 180 })] });
  expect(wpt[0]).toMatchObject({ lat: '0.0000001', lon: '-180.0000000' });
});

test('keeps markup in every text field as text', async () => {
  const transects = [buildTransect({ name: MARKUP_TEXT, notes: MARKUP_TEXT })];
  expect(await exportGpx({ transects, finds: [buildFind({ notes: MARKUP_TEXT })] })).toMatchObject({
    wpt: [{ cmt: MARKUP_TEXT }],
    trk: [{ name: MARKUP_TEXT, desc: MARKUP_TEXT }],
  });
});
