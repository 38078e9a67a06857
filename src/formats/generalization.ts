/** "Hide exact locations". Writers receive only what this module lets through. */
import { v5 as deriveUuid, NIL as NIL_UUID } from 'uuid';

import type { Find } from '@/domain/find';
import { measureDistanceM, type Coordinate } from '@/domain/geodesy';
import { getMgrsSquare, getMgrsSquareCentre } from '@/domain/mgrs';
import { getDatePart } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';

import type { ExportSource, FindPage, GridReference } from './export-source';

/** Half the diagonal of a 10 km square is 7,071 m in the grid, and slightly more on the ground. */
const SQUARE_RADIUS_M = 7075;
/** The distance from a pole to 80°, beyond which there are no squares. */
const POLAR_RADIUS_M = 1_120_000;
const UNCERTAINTY_STEP_M = 100;
const UUID_VERSION_INDEX = 14;

type Position = Coordinate & Pick<Find, 'altitudeM' | 'accuracyM'>;
type GeneralizedPosition = Position & GridReference & { accuracyM: number };

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function generalizePosition(position: Position): GeneralizedPosition {
  const mgrsSquare = getMgrsSquare(position);
  const centre = mgrsSquare
    ? getMgrsSquareCentre(mgrsSquare)
    : { lat: 90 * Math.sign(position.lat), lon: 0 };
  const radiusM = (mgrsSquare ? SQUARE_RADIUS_M : POLAR_RADIUS_M) + (position.accuracyM ?? 0);
  return {
    lat: roundDegrees(centre.lat),
    lon: roundDegrees(centre.lon),
    altitudeM: null,
    accuracyM: Math.ceil(radiusM / UNCERTAINTY_STEP_M) * UNCERTAINTY_STEP_M,
    mgrsSquare,
  };
}

/**
 * A find from a foreign file has a version 5 id, a hash of its position that a search of the square
 * would invert. It is hashed again with `createdAt`, which no generalized export holds.
 */
function getPublicFindId({ id, createdAt }: Find): string {
  return id[UUID_VERSION_INDEX] === '5' ? deriveUuid(id + createdAt, NIL_UUID) : id;
}

function generalizeFind(find: Find): Find & GridReference {
  return {
    ...find,
    ...generalizePosition(find),
    id: getPublicFindId(find),
    // Finds made minutes apart in neighbouring squares would lie on the border between them.
    observedAt: getDatePart(find.observedAt),
    notes: null,
  };
}

async function* generalizeFindPages(pages: AsyncIterable<FindPage>): AsyncIterable<FindPage> {
  for await (const { finds } of pages) {
    yield { finds: finds.map(generalizeFind), photosByFindId: new Map() };
  }
}

/** Replaces a track by the centres of squares whose uncertainty circles cover all of its points. */
async function* generalizeTrackPages(
  pages: AsyncIterable<readonly TrackPoint[]>,
): AsyncIterable<(TrackPoint & GridReference)[]> {
  const centres: GeneralizedPosition[] = [];
  for await (const points of pages) {
    for (const point of points) {
      const isCovered = centres.some(
        (centre) => measureDistanceM(centre, point) <= centre.accuracyM,
      );
      if (!isCovered) centres.push(generalizePosition({ ...point, accuracyM: null }));
    }
  }
  yield centres.map((centre) => ({ ...centre, recordedAt: null, segment: 0 }));
}

export function generalizeSource(source: ExportSource): ExportSource {
  return {
    transects: source.transects.map((transect) => ({ ...transect, name: '', notes: null })),
    hasIncidentalFinds: source.hasIncidentalFinds,
    isGeneralized: true,
    readTrackPages: (transect) => generalizeTrackPages(source.readTrackPages(transect)),
    readFindPages: (transect) => generalizeFindPages(source.readFindPages(transect)),
  };
}
