import { insertFinds } from '@/database/finds';
import { insertTrackPoints } from '@/database/track-points';
import { createRoutePreview, insertTransects, updateRoutePreview } from '@/database/transects';
import { FIND_DEFAULTS, type Find } from '@/domain/find';
import { measureRouteLengthM, splitIntoSegments } from '@/domain/route';
import { createTimestamp, MS_PER_MINUTE, toEpochMs, type Timestamp } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import { EMPTY_CONDITIONS, type Transect } from '@/domain/transect';
import type { SqlConnection } from '@/services/database';

import { offsetCoordinate } from '../fakes/movement';
import type { FindTemplate, Locality } from './localities';
import { createRandom, type Random } from './random';

const POINT_INTERVAL_MS = 5000;
const POINT_SPACING_M = 3.2;
const PAUSE_MS = 16 * MS_PER_MINUTE;
const UTC_OFFSET_MINUTES = 120;

type RecordedPoint = TrackPoint & { recordedAt: Timestamp };

export interface SurveyPlan {
  locality: Locality;
  startedAt: Timestamp;
  /** At least 1. */
  pointCount: number;
  findCount: number;
  /** Adds a pause, and so a second segment, halfway. */
  hasPause?: boolean;
  details?: Partial<Transect>;
}

export interface Survey {
  transect: Transect;
  points: TrackPoint[];
  finds: Find[];
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Returns the route's bearing as a function of the point index: bends of three sizes. */
function createBearingFunction(routeSeed: number): (index: number) => number {
  const random = createRandom(routeSeed);
  const phase = random.getNumber(0, 2 * Math.PI);
  const longBend = random.getNumber(110, 190);
  const shortBend = random.getNumber(24, 42);
  return (index) =>
    85 +
    58 * Math.sin(index / longBend + phase) +
    42 * Math.sin(index / shortBend + 2 * phase) +
    16 * Math.sin(index / 7);
}

function createPoints(random: Random, plan: SurveyPlan): RecordedPoint[] {
  const { locality, pointCount, hasPause } = plan;
  const getBearingDeg = createBearingFunction(locality.routeSeed);
  const startMs = toEpochMs(plan.startedAt);
  let position = locality.start;
  return Array.from({ length: pointCount }, (_, index) => {
    const segment = hasPause && index >= pointCount / 2 ? 1 : 0;
    const epochMs = startMs + index * POINT_INTERVAL_MS + segment * PAUSE_MS;
    position = offsetCoordinate(position, POINT_SPACING_M, getBearingDeg(index));
    const fix = offsetCoordinate(position, random.getNumber(0, 0.7), random.getNumber(0, 360));
    return {
      lat: roundTo(fix.lat, 7),
      lon: roundTo(fix.lon, 7),
      altitudeM: roundTo(locality.altitudeM * (1 + 0.03 * Math.sin(index / 150)), 1),
      accuracyM: roundTo(random.getNumber(3, 8), 1),
      recordedAt: createTimestamp(epochMs, UTC_OFFSET_MINUTES),
      segment,
    };
  });
}

export function createFind(
  id: string,
  { lat, lon, altitudeM, accuracyM, recordedAt }: Omit<RecordedPoint, 'segment'>,
  template: FindTemplate,
): Find {
  const times = { observedAt: recordedAt, createdAt: recordedAt, updatedAt: recordedAt };
  const position = { lat, lon, altitudeM, accuracyM };
  const defaults = { ...FIND_DEFAULTS, stage: 'adult', transectId: null, notes: null } as const;
  return { id, ...defaults, ...times, ...position, ...template };
}

/** Spreads the finds along `points`. Each template occurs once, with its notes, before any repeats. */
function createFinds(
  random: Random,
  { locality, findCount }: SurveyPlan,
  transectId: string,
  points: readonly RecordedPoint[],
): Find[] {
  const stretchLength = points.length / findCount;
  return Array.from({ length: findCount }, (_, index) => {
    const stretch = points.slice(index * stretchLength, (index + 1) * stretchLength);
    const template = locality.findTemplates[index] ?? {
      ...random.pickItem(locality.findTemplates),
      notes: null,
    };
    const abundance = random.getInteger(1, template.abundance ?? 1);
    const fields = { ...locality.setting, ...template, abundance, transectId };
    return createFind(random.generateId(), random.pickItem(stretch), fields);
  });
}

export function createSurvey(random: Random, plan: SurveyPlan): Survey {
  const { startedAt } = plan;
  const id = random.generateId();
  const points = createPoints(random, plan);
  const endedAt = points.at(-1)?.recordedAt ?? startedAt;
  const transect: Transect = {
    id,
    name: plan.locality.name,
    observer: 'Herpetology team',
    notes: null,
    status: 'finished',
    startedAt,
    endedAt,
    distanceM: measureRouteLengthM(splitIntoSegments(points)),
    activeDurationMs: (points.length - 1) * POINT_INTERVAL_MS,
    resumedAt: null,
    routeId: id,
    ...EMPTY_CONDITIONS,
    source: 'local',
    createdAt: startedAt,
    updatedAt: endedAt,
    ...plan.details,
  };
  return { transect, points, finds: createFinds(random, plan, id, points) };
}

export async function insertSurvey(
  connection: SqlConnection,
  { transect, points, finds }: Survey,
): Promise<void> {
  await insertTransects(connection, [transect]);
  await updateRoutePreview(connection, transect.id, createRoutePreview(splitIntoSegments(points)));
  await insertTrackPoints(connection, transect.id, points);
  await insertFinds(connection, finds);
}
