/** Reads Herp Tracker's files: one transect, with a JSON list of records in each Point placemark. */
import { z } from 'zod';

import { toEpochMs } from '@/domain/timestamp';

import { hashToUuid } from './content-id';
import { readPoint } from './coordinates';
import { readForeignSegments } from './foreign-track';
import { herpRecordSchema, mapHerpRecord } from './herp-tracker-fields';
import { parseKmlTime } from './kml-time';
import {
  createFind,
  createPhotos,
  createTransect,
  joinNotes,
  resolveTime,
  type ForeignContext,
} from './new-records';
import type { Container, Placemark } from './placemark';
import {
  abbreviateText,
  collectRecord,
  InvalidValueError,
  parseJson,
  type ImportedFind,
  type RecordSet,
} from './records';

export const HERP_RECORDS_KEY = 'records';

const PATH_PLACEMARK_NAME = 'Path';
const PHOTO_DIRECTORY_PATH = 'files/';

const herpPointSchema = z.object({
  altitude: z.number().nullish(),
  accuracy: z.number().min(0).nullish(),
  photos: z.array(z.string()).nullish(),
  species: z.array(z.unknown()),
});

type HerpPoint = z.infer<typeof herpPointSchema>;

/** Other producers may also have a field called "records". */
export function isHerpRecords(text: string | undefined): text is string {
  return text !== undefined && text.startsWith('{') && text.includes('"species"');
}

export function isHerpPath({ label, lines }: Placemark): boolean {
  return label.name === PATH_PLACEMARK_NAME && lines.length > 0;
}

export function addHerpFinds(
  records: RecordSet,
  placemark: Placemark,
  json: string,
  context: ForeignContext,
): void {
  collectRecord(records, placemark.label, () => {
    const point = herpPointSchema.safeParse(parseJson(json)).data;
    if (!point) throw new InvalidValueError('data', json);
    const firstFindIndex = records.finds.length;
    for (const record of point.species) {
      collectRecord(records, placemark.label, () =>
        addHerpFind(records, placemark, point, record, context),
      );
    }
    attachPointPhotos(records.finds.slice(firstFindIndex), point);
  });
}

/** A photo of the point that none of its records lists goes with the first find. */
function attachPointPhotos(finds: readonly ImportedFind[], point: HerpPoint): void {
  const attachedPaths = finds.flatMap(({ photos }) => photos.map(({ reference }) => reference));
  const paths = listPhotoPaths(point.photos).filter((path) => !attachedPaths.includes(path));
  finds[0]?.photos.push(...createPhotos(finds[0].find, paths));
}

function addHerpFind(
  records: RecordSet,
  { label, points, container }: Placemark,
  point: HerpPoint,
  value: unknown,
  context: ForeignContext,
): void {
  const record = herpRecordSchema.safeParse(value).data;
  if (!record) throw new InvalidValueError('data', JSON.stringify(value));
  if (record.dataType === 'potentiallyPresent') {
    const species = abbreviateText(record.species);
    records.problems.push({ kind: 'notObserved', placemark: label, value: species });
    return;
  }
  if (!points[0]) throw new InvalidValueError('coordinates', '');
  const { lat, lon } = readPoint(points[0]);
  const observedAt = parseKmlTime(record.observedAt, context)?.timestamp;
  if (!observedAt) throw new InvalidValueError('observedAt', record.observedAt);

  const mapped = mapHerpRecord(record);
  const fields = {
    ...mapped.fields,
    id: context.createId('herp-tracker', lon, lat, record.observedAt, record.species),
    transectId: getTransectId(container),
    observedAt,
    lat,
    lon,
    altitudeM: point.altitude ?? null,
    accuracyM: point.accuracy ?? null,
    notes: joinNotes(mapped.notes),
  };
  const find = createFind(fields, context.importedAt);
  const photos = createPhotos(find, listPhotoPaths(record.photos));
  records.finds.push({ find, photos, placemark: label });
}

/** `path` is the placemark of the route, which a file may lack. */
export function addHerpTransect(
  records: RecordSet,
  document: Container,
  path: Placemark | undefined,
  context: ForeignContext,
): void {
  collectRecord(records, path?.label ?? { name: document.name, ordinal: 1 }, () => {
    const start = resolveTime(document.time.begin, context);
    const endedAt = parseKmlTime(document.time.end, context)?.timestamp ?? null;
    const durationMs = endedAt === null ? 0 : toEpochMs(endedAt) - toEpochMs(start.timestamp);
    const fields = {
      id: getTransectId(document),
      name: document.name,
      notes: joinNotes(start.notes),
      startedAt: start.timestamp,
      endedAt,
      activeDurationMs: durationMs > 0 ? durationMs : null,
    };
    const segments = readForeignSegments(path?.lines ?? [], context);
    records.transects.push(createTransect(fields, segments, context));
  });
}

/** Independent of the route and the end, so that a later file of the same survey joins it. */
function getTransectId({ name, time }: Container): string {
  return hashToUuid(`herp-tracker\n${name}\n${time.begin}`);
}

function listPhotoPaths(fileNames: readonly string[] | null | undefined): string[] {
  return (fileNames ?? []).map((fileName) => PHOTO_DIRECTORY_PATH + fileName);
}
