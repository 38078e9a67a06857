/** Reads the placemarks that this app wrote. `formats/kml/kml-keys.ts` declares their keys. */
import type { z } from 'zod';

import { findSchema, type Find } from '@/domain/find';
import type { ImportField, ImportProblem } from '@/domain/import-report';
import { getPhotoPath } from '@/domain/photo';
import { getSpecies } from '@/domain/species';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import { toEpochMs } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import { getActiveDurationMs, transectSchema, type Transect } from '@/domain/transect';

import {
  FIND_KML_FIELDS,
  kmlPhotoSchema,
  PHOTOS_KML_KEY,
  TRANSECT_KML_FIELDS,
} from '../kml/kml-keys';
import { readPoint } from './coordinates';
import { readFieldValues, type OwnValues } from './own-fields';
import { readOwnTrack } from './own-track';
import type { Placemark } from './placemark';
import {
  abbreviateText,
  InvalidValueError,
  parseJson,
  readText,
  type ImportedPhoto,
  type RecordSet,
} from './records';

/** About 1 cm. GIS tools round coordinates by far less when they save a file. */
const POSITION_TOLERANCE_DEG = 1e-7;

const photoListSchema = kmlPhotoSchema.array();

export function addOwnTransect(records: RecordSet, placemark: Placemark, values: OwnValues): void {
  const fields = readFieldValues(TRANSECT_KML_FIELDS, values);
  // GDAL moves a field called "name" into the placemark's name.
  fields.name ??= placemark.label.name;
  const transect = parseRecord(transectSchema, fields, values);
  const points = readOwnTrack(placemark.lines, values);
  records.transects.push({ transect: finishTransect(transect, points), points });
}

export function addOwnFind(records: RecordSet, placemark: Placemark, values: OwnValues): void {
  const { label, points } = placemark;
  const fields = readFieldValues(FIND_KML_FIELDS, values);
  const speciesName = values.get('speciesid');
  if (!speciesName) throw new InvalidValueError('speciesId', '');
  const speciesId = speciesName.toLowerCase();
  const isListed = speciesId === UNKNOWN_SPECIES_ID || getSpecies(speciesId) !== undefined;
  const unlistedFields = isListed ? null : getUnlistedSpeciesFields(speciesName, fields.notes);

  const find = parseRecord(findSchema, { ...fields, speciesId, ...unlistedFields }, values);
  const photos = readPhotos(values.get(PHOTOS_KML_KEY));
  const { lat, lon } = points[0] ? readPoint(points[0]) : find;
  const isMoved = Math.hypot(lat - find.lat, lon - find.lon) > POSITION_TOLERANCE_DEG;

  const changes: ImportProblem[] = [];
  if (isMoved) changes.push({ kind: 'movedPoint', placemark: label });
  if (!isListed) {
    changes.push({ kind: 'unknownSpecies', placemark: label, value: abbreviateText(speciesName) });
  }
  records.finds.push({
    find: isMoved ? { ...find, lat, lon } : find,
    photos,
    placemark: label,
    changes,
  });
}

/** A species outside the catalog keeps its name in the notes, for later identification. */
function getUnlistedSpeciesFields(speciesName: string, notes: unknown): Partial<Find> {
  return {
    speciesId: UNKNOWN_SPECIES_ID,
    identification: 'certain',
    notes: readText('notes', `${speciesName}\n${notes ?? ''}`),
  };
}

function parseRecord<Output>(
  schema: z.ZodType<Output>,
  fields: Record<string, unknown>,
  values: OwnValues,
): Output {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const field = String(result.error.issues[0]?.path[0]);
  throw new InvalidValueError(field as ImportField, values.get(field.toLowerCase()) ?? '');
}

/** A transect that was exported while open ends at its last known activity. */
function finishTransect(transect: Transect, points: readonly TrackPoint[]): Transect {
  const finished: Transect = {
    ...transect,
    status: 'finished',
    source: 'imported',
    resumedAt: null,
  };
  if (transect.status === 'finished') return finished;
  const lastPointAt = points.at(-1)?.recordedAt ?? transect.startedAt;
  const { resumedAt } = transect;
  const endedAt =
    resumedAt !== null && toEpochMs(resumedAt) > toEpochMs(lastPointAt) ? resumedAt : lastPointAt;
  return {
    ...finished,
    endedAt,
    activeDurationMs: getActiveDurationMs(transect, toEpochMs(endedAt)),
  };
}

function readPhotos(json: string | undefined): ImportedPhoto[] {
  if (!json) return [];
  const result = photoListSchema.safeParse(parseJson(json));
  if (!result.success) throw new InvalidValueError('photos', json);
  return result.data.map((photo) => {
    const id = photo.id.toLowerCase();
    const size = { width: photo.width, height: photo.height };
    return { id, takenAt: photo.takenAt, reference: getPhotoPath(id), size };
  });
}
