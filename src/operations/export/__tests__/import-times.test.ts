import { exportFiles, parseCsv, readZipTexts } from '../../../../test/support/exports';
import { importContent } from '../../../../test/support/imports';
import { buildKml, buildLine, buildPoint, buildTimeStamp } from '../../../../test/support/kml';
import { createTestRuntime } from '../../../../test/support/runtime';

async function exportImportedPlacemarks(placemarks: string, request) {
  const runtime = await createTestRuntime();
  await importContent(runtime, buildKml(placemarks));
  return (await exportFiles(runtime, request))[0].content;
}

async function exportEventDates(placemarks: string, hideExactLocations: boolean) {
  const entries = await readZipTexts(
    await exportImportedPlacemarks(placemarks, { format: 'dwca', hideExactLocations }),
  );
  const rows = [...parseCsv(entries['event.csv']), ...parseCsv(entries['occurrence.csv'])];
  return rows.map(({ eventDate }) => eventDate);
}

test.each([true, false])(
  'Darwin Core has no date for records whose file had none (locations hidden: %s)',
  async (hideExactLocations) => {
    const placemarks = buildLine('Ridge') + buildPoint('Toad');
    expect(await exportEventDates(placemarks, hideExactLocations)).toEqual(['', '', '']);
  },
);

test('Darwin Core keeps the date that a file gave', async () => {
  const placemark = buildPoint('Toad', buildTimeStamp('2026-04-18T09:00:00+02:00'));
  expect(await exportEventDates(placemark, true)).toEqual(['2026-04-18', '2026-04-18']);
});

test('a CSV without notes has no date for a find whose file had none', async () => {
  const content = await exportImportedPlacemarks(buildPoint('Toad'), {
    format: 'csv',
    hideExactLocations: true,
  });
  expect(parseCsv(content)[0]['Date and time']).toBe('');
});
