import type { Find } from '@/domain/find';
import type { ImportField, ImportProblem, PlacemarkLabel } from '@/domain/import-report';
import { sanitizeOptionalText, sanitizeText } from '@/domain/text';
import type { Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import type { ImageSize } from '@/services/photos';

const MAX_QUOTED_LENGTH = 60;
/** Keeps any record within one entry of a backup and one volume of an export. */
const MAX_TEXT_LENGTH = 1_000_000;

export interface ImportedTransect {
  transect: Transect;
  points: TrackPoint[];
}

export interface ImportedPhoto {
  id: string;
  takenAt: Timestamp;
  /** Selects an entry of the KMZ. It is never used as a storage path. */
  reference: string;
  /** Null for a foreign image, which has to be resized and encoded. */
  size: ImageSize | null;
}

export interface ImportedFind {
  find: Find;
  photos: ImportedPhoto[];
  placemark: PlacemarkLabel;
  /** How `find` differs from the file's values. Reported only if the find is new. */
  changes?: ImportProblem[];
}

/** The valid records of one group. */
export interface RecordSet {
  transects: ImportedTransect[];
  finds: ImportedFind[];
  problems: ImportProblem[];
}

export function mergeRecordSets(recordSets: readonly RecordSet[]): RecordSet {
  return {
    transects: recordSets.flatMap(({ transects }) => transects),
    finds: recordSets.flatMap(({ finds }) => finds),
    problems: recordSets.flatMap(({ problems }) => problems),
  };
}

/** What the records of a foreign file need from the device. */
export interface ImportEnvironment {
  importedAt: Timestamp;
  getUtcOffsetMinutes(epochMs: number): number;
  /** Sentences that go into records, in the user's language. */
  labels: {
    missingTime: string;
    unnamedTransect: string;
    fileTime: string;
  };
}

/** Rejects one record. The rest of the file is still read. */
export class InvalidValueError extends Error {
  constructor(
    readonly field: ImportField,
    readonly value: string,
  ) {
    super(`Invalid value of ${field}`);
  }
}

/** Returns the text to store in `field`, or null if it is empty. */
export function readText(field: ImportField, text: string): string | null {
  if (text.length > MAX_TEXT_LENGTH) throw new InvalidValueError(field, text);
  return sanitizeOptionalText(text);
}

/** Shortens text from a file for display in a problem. */
export function abbreviateText(text: string): string {
  const excerpt = sanitizeText(text.slice(0, MAX_QUOTED_LENGTH)).replace(/\s+/g, ' ');
  return text.length > MAX_QUOTED_LENGTH ? `${excerpt}…` : excerpt;
}

/** Runs `addRecord`, and lists the placemark as a problem if it throws an `InvalidValueError`. */
export function collectRecord(
  records: RecordSet,
  placemark: PlacemarkLabel,
  addRecord: () => void,
): void {
  try {
    addRecord();
  } catch (error) {
    if (!(error instanceof InvalidValueError)) throw error;
    const value = abbreviateText(error.value);
    records.problems.push({ kind: 'invalidValue', placemark, field: error.field, value });
  }
}

/** Returns undefined for invalid JSON, which every schema rejects. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
