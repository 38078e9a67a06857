import type { TFunction } from 'i18next';

import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import type { Locale } from '@/domain/settings';
import type { Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';
import type { FileWriter } from '@/services/files';

/** Set on a generalized position, since a square's centre can lie outside the square's zone. */
export interface GridReference {
  mgrsSquare?: string | null;
}

interface FindPage {
  finds: readonly (Find & GridReference)[];
  /** Empty in an export that has neither photos nor their names. */
  photosByFindId: ReadonlyMap<string, readonly Photo[]>;
}

/** The records of one export, read page by page so that memory use does not grow with them. */
export interface ExportSource {
  /** Oldest first. */
  transects: readonly Transect[];
  hasIncidentalFinds: boolean;
  /** True if exact locations are hidden. See `generalizeSource`. */
  isGeneralized: boolean;
  readTrackPages(transect: Transect): AsyncIterable<readonly (TrackPoint & GridReference)[]>;
  /** A null `transect` reads the incidental finds. */
  readFindPages(transect: Transect | null): AsyncIterable<FindPage>;
}

/** What a writer needs besides the records. */
export interface DocumentInfo {
  title: string;
  createdAt: Timestamp;
  locale: Locale;
  t: TFunction;
}

/** Returns each argument of `readFindPages` that can have finds. */
export function listFindGroups(source: ExportSource): readonly (Transect | null)[] {
  return source.hasIncidentalFinds ? [...source.transects, null] : source.transects;
}

/** Returns the oldest of `transects` on each route, by route id. */
export function getFirstVisits(transects: readonly Transect[]): Map<string, Transect> {
  return new Map([...transects].reverse().map((transect) => [transect.routeId, transect]));
}

const textEncoder = new TextEncoder();

export function encodeText(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function writeText(writer: FileWriter, text: string): void {
  writer.write(encodeText(text));
}
