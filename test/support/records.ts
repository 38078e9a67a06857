import { randomUUID } from 'node:crypto';

import { FIND_DEFAULTS, type Find } from '@/domain/find';
import { getPhotoPath, type Photo } from '@/domain/photo';
import type { TrackPoint } from '@/domain/track-point';
import { EMPTY_CONDITIONS, type Transect } from '@/domain/transect';

const START_TIME = '2026-05-09T08:10:00.000+02:00';

export function buildTransect(overrides: Partial<Transect> = {}): Transect {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    name: 'Đetinja gorge',
    observer: null,
    notes: null,
    status: 'finished',
    startedAt: START_TIME,
    endedAt: '2026-05-09T09:10:00.000+02:00',
    distanceM: 1000,
    activeDurationMs: 3_600_000,
    resumedAt: null,
    routeId: id,
    ...EMPTY_CONDITIONS,
    source: 'local',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function buildTrackPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    lat: 43.874,
    lon: 19.411,
    altitudeM: 800,
    accuracyM: 4,
    recordedAt: START_TIME,
    segment: 0,
    ...overrides,
  };
}

export function buildFind(overrides: Partial<Find> = {}): Find {
  return {
    id: randomUUID(),
    transectId: null,
    speciesId: 'salamandra-salamandra',
    ...FIND_DEFAULTS,
    observedAt: START_TIME,
    lat: 43.874,
    lon: 19.411,
    altitudeM: 800,
    accuracyM: 4,
    notes: null,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> & Pick<Photo, 'findId'>): Photo {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    fileUri: getPhotoPath(id),
    galleryAssetId: null,
    width: 64,
    height: 48,
    takenAt: START_TIME,
    ...overrides,
  };
}
