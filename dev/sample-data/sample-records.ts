import type { Find } from '@/domain/find';
import type { Transect } from '@/domain/transect';

import { DELIBLATO, DJETINJA, KOPAONIK, OBEDSKA_BARA, ZASAVICA } from './localities';
import { createRandom } from './random';
import { createFind, createSurvey } from './survey';

const random = createRandom(2026);

const WALK_CONDITIONS: Partial<Transect> = {
  protocol: 'walk',
  observerCount: 2,
  cloud: 'partlyCloudy',
  wind: 'light',
  rain: 'none',
  isCompleteList: true,
};

const firstVisit = createSurvey(random, {
  locality: DJETINJA,
  startedAt: '2025-05-17T08:40:00.000+02:00',
  pointCount: 1050,
  findCount: 9,
  details: { ...WALK_CONDITIONS, airTemperatureC: 16, cloud: 'overcast' },
});
const { routeId } = firstVisit.transect;

/** Newest first. */
export const SAMPLE_SURVEYS = {
  /** The third visit of a route, with a pause, notes and photos. */
  latestVisit: createSurvey(random, {
    locality: DJETINJA,
    startedAt: '2026-05-09T08:10:00.000+02:00',
    pointCount: 1060,
    findCount: 14,
    hasPause: true,
    details: {
      ...WALK_CONDITIONS,
      routeId,
      airTemperatureC: 17.5,
      waterTemperatureC: 11,
      notes: 'Rain overnight. The wheel ruts on the old railway bed hold water again.',
    },
  }),
  pond: createSurvey(random, {
    locality: ZASAVICA,
    startedAt: '2026-04-26T10:30:00.000+02:00',
    pointCount: 420,
    findCount: 8,
    details: { ...WALK_CONDITIONS, protocol: 'pond', airTemperatureC: 21, waterTemperatureC: 16.5 },
  }),
  withoutFinds: createSurvey(random, {
    locality: KOPAONIK,
    startedAt: '2026-04-19T11:05:00.000+02:00',
    pointCount: 560,
    findCount: 0,
    details: {
      ...WALK_CONDITIONS,
      airTemperatureC: 4,
      wind: 'strong',
      notes: 'The pools are still under ice.',
    },
  }),
  imported: createSurvey(random, {
    locality: DELIBLATO,
    startedAt: '2026-04-12T09:45:00.000+02:00',
    pointCount: 640,
    findCount: 5,
    details: { source: 'imported', observer: 'Student field course' },
  }),
  secondVisit: createSurvey(random, {
    locality: DJETINJA,
    startedAt: '2026-04-05T09:20:00.000+02:00',
    pointCount: 1040,
    findCount: 6,
    details: { ...WALK_CONDITIONS, routeId, airTemperatureC: 12, observerCount: 1 },
  }),
  /** A toad migration night, with live and road-killed animals. */
  road: createSurvey(random, {
    locality: OBEDSKA_BARA,
    startedAt: '2026-03-30T20:15:00.000+02:00',
    pointCount: 1580,
    findCount: 62,
    details: {
      ...WALK_CONDITIONS,
      protocol: 'road',
      observerCount: 3,
      airTemperatureC: 9,
      cloud: 'overcast',
      rain: 'drizzle',
    },
  }),
  firstVisit,
};

export const SAMPLE_INCIDENTAL_FINDS: Find[] = [
  createFind(
    random.generateId(),
    {
      lat: 43.33871,
      lon: 22.08412,
      altitudeM: 348,
      accuracyM: 5,
      recordedAt: '2026-05-02T16:42:00.000+02:00',
    },
    {
      speciesId: 'testudo-hermanni',
      sex: 'female',
      habitat: 'rocky',
      notes: 'Sićevo, by the road.',
    },
  ),
  createFind(
    random.generateId(),
    {
      lat: 44.82317,
      lon: 20.45039,
      altitudeM: 112,
      accuracyM: 9,
      recordedAt: '2026-04-22T21:18:00.000+02:00',
    },
    { speciesId: 'bufotes-viridis', habitat: 'urban', abundance: 2 },
  ),
];
