import { updateSettings } from '@/operations/settings';

import {
  createRuntimeWithRecords,
  exportContent,
  exportFiles,
  MARKUP_TEXT,
  parseCsv,
} from '../../../../test/support/exports';
import { buildFind, buildPhoto, buildTransect } from '../../../../test/support/records';

async function exportRow(findOverrides) {
  const [row] = parseCsv(
    await exportContent({ finds: [buildFind(findOverrides)] }, { format: 'csv' }),
  );
  return row;
}

test('writes a byte order mark, the 17 columns and one row per find', async () => {
  const transect = buildTransect({ name: 'T1' });
  const find = buildFind({ transectId: transect.id, stage: 'adult', abundance: 2, notes: 'Киша' });
  const photos = [buildPhoto({ findId: find.id }), buildPhoto({ findId: find.id })];

  const content = await exportContent(
    { transects: [transect], finds: [find], photos },
    { format: 'csv' },
  );

  expect(content.toString()).toBe(
    '\uFEFFTransect,Scientific name,Local name,Stage,Sex,Data type,Method,Habitat,Water body,' +
      'Abundance,Date and time,Latitude,Longitude,Altitude (m),Accuracy (m),Notes,Photos\r\n' +
      'T1,Salamandra salamandra,Fire salamander,adult,unknown,observation,visual,other,none,' +
      `2,2026-05-09T08:10:00.000+02:00,43.874,19.411,800,4,Киша,${photos[0].id}.jpg | ${photos[1].id}.jpg\r\n`,
  );
});

test('keeps quotes, delimiters, line breaks and emoji in one cell', async () => {
  const notes = `Note ${MARKUP_TEXT}`;
  expect((await exportRow({ notes })).Notes).toBe(notes);
});

test.each(['=SUM(1)', '+1', '-1', '@A1', '\tA', '\rA'])(
  'prefixes the text %j with an apostrophe',
  async (notes) => {
    expect((await exportRow({ notes })).Notes).toBe(`'${notes}`);
  },
);

test('prefixes a transect name that is a formula', async () => {
  const transect = buildTransect({ name: '=A1' });
  const records = { transects: [transect], finds: [buildFind({ transectId: transect.id })] };
  expect(parseCsv(await exportContent(records, { format: 'csv' }))[0].Transect).toBe("'=A1");
});

test('does not prefix a negative number', async () => {
  expect(await exportRow({ lon: -3.5, altitudeM: -2 })).toMatchObject({
    Longitude: '-3.5',
    'Altitude (m)': '-2',
  });
});

test('leaves a missing value empty', async () => {
  expect(await exportRow({ altitudeM: null, accuracyM: null })).toMatchObject({
    Transect: '',
    'Altitude (m)': '',
    'Accuracy (m)': '',
    Notes: '',
    Photos: '',
  });
});

test.each([
  ['rana-dalmatina', 'probable', 'Rana cf. dalmatina'],
  ['pelophylax-sp', 'genus', 'Pelophylax sp.'],
  ['unknown', 'certain', 'unknown'],
])('names %s (%s) as %s', async (speciesId, identification, expectedName) => {
  expect((await exportRow({ speciesId, identification }))['Scientific name']).toBe(expectedName);
});

test('writes semicolons and decimal commas on request', async () => {
  const finds = [buildFind({ altitudeM: 812.5, notes: 'a; b, 1.5' })];
  const content = await exportContent({ finds }, { format: 'csv', useSemicolons: true });
  expect(parseCsv(content, ';')[0]).toMatchObject({
    Latitude: '43,874',
    'Altitude (m)': '812,5',
    'Date and time': '2026-05-09T08:10:00.000+02:00',
    Notes: 'a; b, 1.5',
  });
});

test.each([
  ['cyrillic', { 'Народни назив': 'Шарени даждевњак', Пол: 'unknown' }],
  ['latin', { 'Narodni naziv': 'Šareni daždevnjak', Pol: 'unknown' }],
] as const)(
  'translates labels and local names to %s Serbian, but not codes',
  async (serbianScript, expectedCells) => {
    const runtime = await createRuntimeWithRecords({ finds: [buildFind()] });
    await updateSettings(runtime, { language: 'sr', serbianScript });
    const [file] = await exportFiles(runtime, { format: 'csv' });
    expect(parseCsv(file.content)[0]).toMatchObject(expectedCells);
  },
);

test('writes each find once when finds with the same time span several pages', async () => {
  const finds = Array.from({ length: 450 }, (_, index) => buildFind({ abundance: index + 1 }));
  const rows = parseCsv(await exportContent({ finds }, { format: 'csv' }));
  const abundances = rows.map((row) => Number(row.Abundance)).sort((a, b) => a - b);
  expect(abundances).toEqual(finds.map((find) => find.abundance));
});

test('orders finds as instants, whatever their UTC offset', async () => {
  const times = ['2026-05-09T10:00:00.000+03:00', '2026-05-09T09:00:00.000+01:00'];
  const finds = times.map((observedAt) => buildFind({ observedAt })).reverse();
  const rows = parseCsv(await exportContent({ finds }, { format: 'csv' }));
  expect(rows.map((row) => row['Date and time'])).toEqual(times);
});
