import { EXPORT_FORMATS } from '@/domain/export-options';

import { loadDataset } from '../../../../dev/sample-data/datasets';
import { createRuntimeWithRecords, exportFiles, parseCsv } from '../../../../test/support/exports';
import {
  buildFind,
  buildPhoto,
  buildTrackPoint,
  buildTransect,
} from '../../../../test/support/records';
import { createTestRuntime } from '../../../../test/support/runtime';
import { estimateExportBytes, summarizeScope } from '../export-estimate';
import { createFileBaseName } from '../export-file-name';

const ALL = { kind: 'all' } as const;
const transects = ['A', 'B', 'C'].map((name, index) =>
  buildTransect({ name, startedAt: `2026-05-0${index + 1}T08:00:00.000+02:00` }),
);
const finds = [...transects.map(({ id }) => buildFind({ transectId: id })), buildFind()];
const photos = finds.map((find) => buildPhoto({ findId: find.id }));

function listTemporaryDirectories({ services: { files } }) {
  return files.listDirectory(`${files.cacheDirectoryUri}transfers/`);
}

describe('scope', () => {
  test.each([
    [ALL, ['A', 'B', 'C', '']],
    [{ kind: 'transects', transectIds: [transects[2].id, transects[0].id] }, ['A', 'C']],
  ] as const)('%j exports its own finds, oldest transect first', async (scope, expectedNames) => {
    const runtime = await createRuntimeWithRecords({ transects, finds });
    const [file] = await exportFiles(runtime, { scope, format: 'csv' });
    expect(parseCsv(file.content).map((row) => row.Transect)).toEqual(expectedNames);
  });

  test('is summarized with its counts and the size of its photos', async () => {
    const runtime = await createRuntimeWithRecords({
      transects,
      points: [buildTrackPoint(), buildTrackPoint(), buildTrackPoint()],
      finds,
      photos,
      photoBytes: 500,
    });
    const scope = { kind: 'transects', transectIds: [transects[0].id, transects[1].id] } as const;
    expect(await summarizeScope(runtime, scope)).toEqual({
      transectCount: 2,
      trackPointCount: 3,
      findCount: 2,
      incidentalFindCount: 0,
      photoCount: 2,
      photoBytes: 1000,
    });
  });

  test('without finds is refused as CSV', async () => {
    const runtime = await createRuntimeWithRecords({ transects });
    await expect(exportFiles(runtime, { format: 'csv' })).rejects.toMatchObject({
      code: 'export.nothingToExport',
    });
  });
});

describe('file name', () => {
  test.each([
    ['Клисура Ђетиње', 'klisura-djetinje'],
    ['Obedska bara, noćni put', 'obedska-bara-nocni-put'],
    ['../..\\a:b*?"<>|%#\n', 'a-b'],
    ['🐸', 'bombina'],
    ['x'.repeat(80), 'x'.repeat(60)],
  ])('of %j is %s and the date', (title, expectedSlug) => {
    expect(createFileBaseName(title, '2026-05-09T23:30:00.000-05:00')).toBe(
      `${expectedSlug}-2026-05-09`,
    );
  });

  test.each([
    ['csv', 'a-2026-05-01.csv', 'text/csv'],
    ['kml', 'a-2026-05-01.kml', 'application/vnd.google-earth.kml+xml'],
    ['kmz', 'a-2026-05-01.kmz', 'application/vnd.google-earth.kmz'],
    ['gpx', 'a-2026-05-01.gpx', 'application/gpx+xml'],
    ['dwca', 'bombina-2026-05-10-dwca.zip', 'application/zip'],
  ] as const)('of one transect as %s is %s', async (format, name, mimeType) => {
    const runtime = await createRuntimeWithRecords({ transects, finds });
    const scope = { kind: 'transects', transectIds: [transects[0].id] } as const;
    expect(await exportFiles(runtime, { scope, format })).toMatchObject([{ name, mimeType }]);
  });
});

describe.each(EXPORT_FORMATS)('an export as %s', (format) => {
  test('is refused when there are no records', async () => {
    await expect(exportFiles(await createTestRuntime(), { format })).rejects.toMatchObject({
      code: 'export.nothingToExport',
    });
  });

  test('leaves only its own file', async () => {
    const runtime = await createRuntimeWithRecords({ transects, finds, photos });
    const [{ uri, name }] = await exportFiles(runtime, { format });
    expect(await runtime.services.files.listDirectory(uri.slice(0, -name.length))).toEqual([name]);
  });

  test('is refused before any write when storage is low', async () => {
    const runtime = await createRuntimeWithRecords({ transects, finds });
    runtime.services.files.availableBytes = 1_000_000;
    const openWriter = jest.spyOn(runtime.services.files, 'openWriter');
    await expect(exportFiles(runtime, { format })).rejects.toMatchObject({
      code: 'common.storageFull',
    });
    expect(openWriter).not.toHaveBeenCalled();
  });

  test('leaves no file when the disk fills up meanwhile', async () => {
    const runtime = await createRuntimeWithRecords({ transects, finds });
    jest.spyOn(runtime.services.files, 'getAvailableBytes').mockResolvedValue(1e9);
    runtime.services.files.availableBytes = 300;
    await expect(exportFiles(runtime, { format })).rejects.toMatchObject({
      code: 'common.storageFull',
    });
    expect(await listTemporaryDirectories(runtime)).toEqual([]);
  });

  test('leaves no file when it is cancelled', async () => {
    const runtime = await createRuntimeWithRecords({ transects, finds });
    await expect(
      exportFiles(runtime, { format }, { signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({
      code: 'common.cancelled',
    });
    expect(await listTemporaryDirectories(runtime)).toEqual([]);
  });

  test('reports a progress that never decreases and stays within 0 and 1', async () => {
    const runtime = await createRuntimeWithRecords({ transects, finds, photos });
    // Every checkpoint then ends a time slice.
    let nowMs = 0;
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
    const fractions: number[] = [];

    await exportFiles(runtime, { format }, { onProgress: (fraction) => fractions.push(fraction) });
    clock.mockRestore();

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions[0]).toBe(0);
    expect(fractions.at(-1)).toBeGreaterThan(0.5);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  test('has a size estimate within a factor of 1.5', async () => {
    const runtime = await createTestRuntime();
    await loadDataset(runtime, 'small');
    const estimatedBytes = estimateExportBytes(await summarizeScope(runtime, ALL), {
      scope: ALL,
      format,
    });
    const [{ sizeBytes }] = await exportFiles(runtime, { format });
    expect(Math.max(estimatedBytes / sizeBytes, sizeBytes / estimatedBytes)).toBeLessThan(1.5);
  });
});
