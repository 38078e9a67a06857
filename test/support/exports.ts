import { XMLParser, XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';
import Papa from 'papaparse';

import { insertFinds } from '@/database/finds';
import { insertPhotos } from '@/database/photos';
import { insertTrackPoints } from '@/database/track-points';
import { insertTransects } from '@/database/transects';
import type { ExportRequest } from '@/domain/export-options';
import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import { exportRecords } from '@/operations/export/export-records';
import { getPhotoUri } from '@/operations/storage';

import { createFile } from '../../dev/fakes/files';
import { createTestRuntime, type TestRuntime } from './runtime';

/** Everything that could break a CSV, XML or HTML document, or become a formula in one. */
export const MARKUP_TEXT = '=SUM(1) "a", b; <b>&amp;</b> ]]> $[id] 🐸\nЖаба';

export interface Records {
  transects?: Transect[];
  /** The track of the first transect. */
  points?: TrackPoint[];
  finds?: Find[];
  photos?: Photo[];
  photoBytes?: number;
}

type PartialRequest = Omit<ExportRequest, 'scope'> & Partial<ExportRequest>;

export async function storeRecords(runtime: TestRuntime, records: Records) {
  const { transects = [], points = [], finds = [], photos = [], photoBytes = 100 } = records;
  for (const { id } of photos) {
    await createFile(
      runtime.services.files,
      getPhotoUri(runtime, id),
      Buffer.alloc(photoBytes, id),
    );
  }
  await runtime.database.write(async (connection) => {
    await insertTransects(connection, transects);
    await insertTrackPoints(connection, transects[0]?.id, points);
    await insertFinds(connection, finds);
    await insertPhotos(connection, photos);
  });
}

export async function createRuntimeWithRecords(records: Records) {
  const runtime = await createTestRuntime();
  await storeRecords(runtime, records);
  return runtime;
}

/** Exports, by default all records, and returns each file with its content. */
export async function exportFiles(runtime: TestRuntime, request: PartialRequest, options = {}) {
  const { files } = await exportRecords(runtime, { scope: { kind: 'all' }, ...request }, options);
  return Promise.all(
    files.map(async (file) => ({
      ...file,
      content: Buffer.from(await runtime.services.files.readFile(file.uri)),
    })),
  );
}

export async function exportContent(records: Records, request: PartialRequest) {
  const [file] = await exportFiles(await createRuntimeWithRecords(records), request);
  return file.content;
}

/** Returns the text of each entry by its path, in archive order. */
export async function readZipTexts(content: Uint8Array): Promise<Record<string, string>> {
  const zip = await JSZip.loadAsync(content, { checkCRC32: true });
  const entries = Object.values(zip.files).map(async (file) => [
    file.name,
    await file.async('string'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Parses with a library that shares no code with the writer. */
export function parseCsv(content: Buffer | string, delimiter = ',') {
  const { data, errors } = Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    delimiter,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

/** Attributes become plain properties, and the elements in `arrayTagNames` are always arrays. */
export function parseXml(content: Buffer | string, arrayTagNames: string[] = []) {
  expect(XMLValidator.validate(content.toString())).toBe(true);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (tagName) => arrayTagNames.includes(tagName),
  }).parse(content.toString());
}
