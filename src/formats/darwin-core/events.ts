import type { Find } from '@/domain/find';
import { MS_PER_HOUR, MS_PER_MINUTE, toEpochMs } from '@/domain/timestamp';
import { conditionsSchema, getActiveDurationMs, type Transect } from '@/domain/transect';

import { getFirstVisits, type GridReference } from '../export-source';
import type { DarwinCoreRow, DarwinCoreTable } from './darwin-core-table';
import { LOCATION_TERMS, toLocationRow, WGS84_CODE } from './location-terms';
import type { TrackFootprint } from './track-footprint';

const EVENT_TERMS = [
  'eventID',
  'parentEventID',
  'eventType',
  'eventDate',
  'samplingProtocol',
  'sampleSizeValue',
  'sampleSizeUnit',
  'samplingEffort',
  'dynamicProperties',
  'eventRemarks',
  'locality',
  ...LOCATION_TERMS,
  'footprintWKT',
  'footprintSRS',
] as const;

type EventTerm = (typeof EVENT_TERMS)[number];
export type EventRow = DarwinCoreRow<EventTerm>;

export const EVENT_TABLE: DarwinCoreTable<EventTerm> = {
  fileName: 'event.csv',
  className: 'Event',
  terms: EVENT_TERMS,
};

const UNSPECIFIED_PROTOCOL = 'transect survey';
const SAMPLING_PROTOCOLS: Record<NonNullable<Transect['protocol']>, string> = {
  walk: 'walked transect',
  road: 'road transect',
  pond: 'pond survey',
};
const CONDITION_NAMES = conditionsSchema.keyof().options;

/** The prefixes are needed because a route has the id of its first visit. */
export function getEventId(find: Find): string {
  return find.transectId ?? `incidental:${find.id}`;
}

function getRouteEventId(routeId: string): string {
  return `route:${routeId}`;
}

/** Returns the interval from the start of `first` to the end of `last`, as far as it is known. */
function formatEventDate(first: Transect, last: Transect): string {
  const end = last.endedAt ?? last.startedAt;
  return toEpochMs(end) > toEpochMs(first.startedAt)
    ? `${first.startedAt}/${end}`
    : first.startedAt;
}

function formatEffort(transect: Transect, nowMs: number): string | null {
  const durationMs = getActiveDurationMs(transect, nowMs);
  if (durationMs === null) return null;
  if (transect.observerCount === null) return `${Math.round(durationMs / MS_PER_MINUTE)} minutes`;
  return `${((durationMs / MS_PER_HOUR) * transect.observerCount).toFixed(2)} observer-hours`;
}

function formatConditions(transect: Transect): string {
  const recordedNames = CONDITION_NAMES.filter((name) => transect[name] !== null);
  return JSON.stringify(transect, recordedNames);
}

/** Returns the parent event of each route that has been repeated, by route id. */
export function createRouteEvents(transects: readonly Transect[]): Map<string, EventRow> {
  const firstVisits = getFirstVisits(transects);
  const routeEvents = new Map<string, EventRow>();
  for (const transect of transects) {
    const firstVisit = firstVisits.get(transect.routeId) ?? transect;
    if (transect === firstVisit && transect.id === transect.routeId) continue;
    routeEvents.set(transect.routeId, {
      eventID: getRouteEventId(transect.routeId),
      eventType: 'route',
      eventDate: formatEventDate(firstVisit, transect),
      samplingProtocol: 'repeated transect surveys',
      locality: firstVisit.name,
    });
  }
  return routeEvents;
}

export function toSurveyEvent(transect: Transect, nowMs: number): EventRow {
  const lengthM = Math.round(transect.distanceM);
  return {
    eventID: transect.id,
    eventType: 'survey',
    eventDate: formatEventDate(transect, transect),
    samplingProtocol: transect.protocol
      ? SAMPLING_PROTOCOLS[transect.protocol]
      : UNSPECIFIED_PROTOCOL,
    ...(lengthM > 0 && { sampleSizeValue: lengthM, sampleSizeUnit: 'metre' }),
    samplingEffort: formatEffort(transect, nowMs),
    dynamicProperties: formatConditions(transect),
    eventRemarks: transect.notes,
    locality: transect.name,
  };
}

export function toFootprintRow(
  { location, wkt }: TrackFootprint,
  isGeneralized: boolean,
): EventRow {
  const locationRow = toLocationRow(location);
  return isGeneralized
    ? locationRow
    : { ...locationRow, footprintWKT: wkt, footprintSRS: WGS84_CODE };
}

export function toIncidentalEvent(find: Find & GridReference): EventRow {
  return {
    eventID: getEventId(find),
    eventType: 'incidental observation',
    eventDate: find.observedAt,
    samplingProtocol: 'ad hoc observation',
    ...toLocationRow(find),
  };
}
