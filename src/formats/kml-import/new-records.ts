/** Builds the records of files that have none of the app's keys. */
import { FIND_DEFAULTS, type Find } from '@/domain/find';
import { measureRouteLengthM } from '@/domain/route';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import { sanitizeText } from '@/domain/text';
import type { Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import { EMPTY_CONDITIONS, MAX_TRANSECT_NAME_LENGTH, type Transect } from '@/domain/transect';

import { hashToUuid, type CreateContentId } from './content-id';
import { parseKmlTime } from './kml-time';
import {
  readText,
  type ImportedPhoto,
  type ImportedTransect,
  type ImportEnvironment,
} from './records';

/** What the readers of foreign placemarks share within one file. */
export interface ForeignContext extends ImportEnvironment {
  createId: CreateContentId;
}

export interface ResolvedTime {
  timestamp: Timestamp;
  /** Lines for the notes that say how `timestamp` differs from the file's text. */
  notes: string[];
  isUnreadable: boolean;
}

/** A missing or unreadable time becomes the import time. */
export function resolveTime(text: string, environment: ImportEnvironment): ResolvedTime {
  const { importedAt, labels } = environment;
  const time = parseKmlTime(text, environment);
  const isUnreadable = !time && text !== '';
  const notes = isUnreadable || time?.isPartial ? [`${labels.fileTime}: ${text}`] : [];
  if (!time) notes.push(labels.missingTime);
  return { timestamp: time?.timestamp ?? importedAt, notes, isUnreadable };
}

export function joinNotes(lines: readonly string[]): string | null {
  return readText('notes', lines.filter(Boolean).join('\n'));
}

type FindFields = Pick<Find, 'id' | 'observedAt' | 'lat' | 'lon' | 'altitudeM' | 'notes'>;

export function createFind(fields: FindFields & Partial<Find>, importedAt: Timestamp): Find {
  return {
    transectId: null,
    speciesId: UNKNOWN_SPECIES_ID,
    ...FIND_DEFAULTS,
    accuracyM: null,
    createdAt: importedAt,
    updatedAt: importedAt,
    ...fields,
  };
}

export function createPhotos(find: Find, references: readonly string[]): ImportedPhoto[] {
  return [...new Set(references)].map((reference) => ({
    id: hashToUuid(`${find.id}\n${reference}`),
    takenAt: find.observedAt,
    reference,
    size: null,
  }));
}

type TransectFields = Pick<
  Transect,
  'id' | 'name' | 'notes' | 'startedAt' | 'endedAt' | 'activeDurationMs'
>;

export function createTransect(
  fields: TransectFields,
  segments: TrackPoint[][],
  { importedAt, labels }: ImportEnvironment,
): ImportedTransect {
  const name = sanitizeText(fields.name.replace(/\s+/g, ' ').slice(0, MAX_TRANSECT_NAME_LENGTH));
  const transect: Transect = {
    ...fields,
    ...EMPTY_CONDITIONS,
    name: name || labels.unnamedTransect,
    observer: null,
    status: 'finished',
    distanceM: measureRouteLengthM(segments),
    resumedAt: null,
    routeId: fields.id,
    source: 'imported',
    createdAt: importedAt,
    updatedAt: importedAt,
  };
  return { transect, points: segments.flat() };
}
