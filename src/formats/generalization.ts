/** "Hide exact locations". Writers receive only what this module lets through. */
import { v5 as deriveUuid, NIL as NIL_UUID } from 'uuid';

import type { Find } from '@/domain/find';
import { measureDistanceM, type Coordinate } from '@/domain/geodesy';
import { getMgrsSquare, getMgrsSquareCentre } from '@/domain/mgrs';
import { getDatePart } from '@/domain/timestamp';
import type { TrackPoint } from '@/domain/track-point';
import type { Transect } from '@/domain/transect';

import { getFirstVisits, type ExportSource, type GridReference } from './export-source';
import { isContentId } from './kml-import/content-id';

/** Half the diagonal of a 10 km square is 7,071 m in the grid, and slightly more on the ground. */
const SQUARE_RADIUS_M = 7075;
/** The distance from a pole to 80°, beyond which there are no squares. */
const POLAR_RADIUS_M = 1_120_000;
const UNCERTAINTY_STEP_M = 100;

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
 * A content id is a hash of a position or a name, which a search would invert. It is hashed again
 * with `createdAt`, which no generalized export holds.
 */
function getPublicId(id: string, { createdAt }: Find | Transect): string {
  return isContentId(id) ? deriveUuid(id + createdAt, NIL_UUID) : id;
}

function generalizeFind(find: Find, transectId: string | null): Find & GridReference {
  return {
    ...find,
    ...generalizePosition(find),
    id: getPublicId(find.id, find),
    transectId,
    // Finds made minutes apart in neighbouring squares would lie on the border between them.
    observedAt: getDatePart(find.observedAt),
    notes: null,
  };
}

/**
 * Replaces a track by the centres of squares whose uncertainty circles cover all of its points. Each
 * circle is widened by the length, since a second centre would place a short track at a corner.
 */
async function* generalizeTrackPages(
  pages: AsyncIterable<readonly TrackPoint[]>,
  distanceM: number,
): AsyncIterable<(TrackPoint & GridReference)[]> {
  const centres: GeneralizedPosition[] = [];
  for await (const points of pages) {
    for (const point of points) {
      const isCovered = centres.some(
        (centre) => measureDistanceM(centre, point) <= centre.accuracyM,
      );
      if (!isCovered) centres.push(generalizePosition({ ...point, accuracyM: distanceM }));
    }
  }
  yield centres.map((centre) => ({ ...centre, recordedAt: null, segment: 0 }));
}

export function generalizeSource(source: ExportSource): ExportSource {
  const firstVisits = getFirstVisits(source.transects);
  const originals = new Map<Transect, Transect>();
  for (const transect of source.transects) {
    const id = getPublicId(transect.id, transect);
    const routeId = getPublicId(transect.routeId, firstVisits.get(transect.routeId) ?? transect);
    originals.set({ ...transect, id, routeId, name: '', notes: null }, transect);
  }
  const getOriginal = (transect: Transect): Transect => originals.get(transect) ?? transect;

  return {
    transects: [...originals.keys()],
    hasIncidentalFinds: source.hasIncidentalFinds,
    isGeneralized: true,
    readTrackPages: (transect) =>
      generalizeTrackPages(source.readTrackPages(getOriginal(transect)), transect.distanceM),
    async *readFindPages(transect) {
      for await (const { finds } of source.readFindPages(transect && getOriginal(transect))) {
        const generalizedFinds = finds.map((find) => generalizeFind(find, transect?.id ?? null));
        yield { finds: generalizedFinds, photosByFindId: new Map() };
      }
    },
  };
}
