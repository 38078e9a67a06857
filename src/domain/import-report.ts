import type { Find } from './find';
import type { Transect } from './transect';

/** Records that another app wrote. Each group is imported only after the user confirms it. */
export const FOREIGN_GROUPS = ['herpTracker', 'points', 'lines'] as const;

export type ForeignGroup = (typeof FOREIGN_GROUPS)[number];
export type RecordGroup = 'own' | ForeignGroup;

/** What an import adds, and what it leaves out without an error. */
export interface ImportCounts {
  transectCount: number;
  findCount: number;
  photoCount: number;
  /** New finds whose species is not in the catalog. */
  unknownSpeciesCount: number;
  /** Transects, finds and photos that are already stored. */
  duplicateCount: number;
  /** Photos that a placemark refers to and the file does not contain. */
  absentPhotoCount: number;
}

/** Identifies a placemark to the user. */
export interface PlacemarkLabel {
  /** Empty if the placemark has no name. */
  name: string;
  /** Its position in the file, from 1. */
  ordinal: number;
}

export type ImportField = keyof Find | keyof Transect | 'photos' | 'coordinates' | 'track' | 'data';

/** A record or photo that is left out, or that is imported with a change. */
export type ImportProblem = { placemark: PlacemarkLabel } & (
  | { kind: 'invalidValue'; field: ImportField; value: string }
  | { kind: 'notObserved' | 'unknownSpecies' | 'unreadablePhoto' | 'unreadableTime'; value: string }
  | { kind: 'missingTransect' | 'movedPoint' | 'tooManyPhotos' }
);

export interface ImportReport extends ImportCounts {
  newTransects: Transect[];
  problems: ImportProblem[];
}

export function createEmptyReport(): ImportReport {
  return {
    transectCount: 0,
    findCount: 0,
    photoCount: 0,
    unknownSpeciesCount: 0,
    duplicateCount: 0,
    absentPhotoCount: 0,
    newTransects: [],
    problems: [],
  };
}

export function mergeReports(reports: readonly ImportReport[]): ImportReport {
  const sumCounts = (key: keyof ImportCounts): number =>
    reports.reduce((sum, report) => sum + report[key], 0);
  return {
    transectCount: sumCounts('transectCount'),
    findCount: sumCounts('findCount'),
    photoCount: sumCounts('photoCount'),
    unknownSpeciesCount: sumCounts('unknownSpeciesCount'),
    duplicateCount: sumCounts('duplicateCount'),
    absentPhotoCount: sumCounts('absentPhotoCount'),
    newTransects: reports.flatMap((report) => report.newTransects),
    problems: reports.flatMap((report) => report.problems),
  };
}

export function hasNewRecords({ transectCount, findCount, photoCount }: ImportCounts): boolean {
  return transectCount + findCount + photoCount > 0;
}
