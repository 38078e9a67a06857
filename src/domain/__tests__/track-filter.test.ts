import fc from 'fast-check';

import { offsetCoordinate } from '../../../dev/fakes/movement';
import type { Fix } from '../fix';
import { measureRouteLengthM, splitIntoSegments } from '../route';
import { filterFixes, type TrackState } from '../track-filter';

const ORIGIN = { lat: 43.874, lon: 19.411 };
const EMPTY_TRACK: TrackState = { lastPoint: null, outliers: [] };
const RULES = { resumedAtMs: 0, intervalMs: 5000 };

function buildFix(elapsedS: number, northM: number, overrides: Partial<Fix> = {}): Fix {
  return {
    ...offsetCoordinate(ORIGIN, northM, 0),
    altitudeM: 800,
    accuracyM: 5,
    speedMps: 1.2,
    epochMs: elapsedS * 1000,
    ...overrides,
  };
}

const filterTrack = (...fixes: Fix[]) => filterFixes(EMPTY_TRACK, fixes, RULES);
const listSegments = (...fixes: Fix[]) => filterTrack(...fixes).points.map((p) => p.segment);

describe('accuracy, step and interval', () => {
  it.each([
    [50, 1],
    [50.1, 0],
  ])('stores a fix of accuracy %d m %d times', (accuracyM, pointCount) => {
    expect(filterTrack(buildFix(1, 0, { accuracyM })).points).toHaveLength(pointCount);
  });

  it('stores a step of 3 m before the interval elapses', () => {
    expect(filterTrack(buildFix(1, 0), buildFix(2, 3.01)).distanceM).toBeCloseTo(3.01);
  });

  it('drops a step under 3 m before the interval elapses', () => {
    expect(filterTrack(buildFix(1, 0), buildFix(5, 2.9)).points).toHaveLength(1);
  });

  it('stores a step under 3 m once the interval has elapsed', () => {
    expect(filterTrack(buildFix(1, 0), buildFix(6, 1)).distanceM).toBeCloseTo(1);
  });
});

describe('stationary filter', () => {
  it('gives a slow fix nearby the previous coordinates', () => {
    const { points } = filterTrack(buildFix(1, 0), buildFix(6, 14, { speedMps: 0.69 }));
    expect(points[1]).toMatchObject({ ...ORIGIN, epochMs: 6000 });
  });

  it.each([
    ['beyond three times its accuracy', 16, { speedMps: 0.1 }],
    ['beyond 20 m', 21, { speedMps: 0.1, accuracyM: 30 }],
    ['at 0.7 m/s', 10, { speedMps: 0.7 }],
    ['without a speed', 10, { speedMps: null }],
  ])('leaves a fix %s unchanged', (_, northM, overrides) => {
    const { distanceM } = filterTrack(buildFix(1, 0), buildFix(6, northM, overrides));
    expect(distanceM).toBeCloseTo(northM);
  });
});

describe('order', () => {
  it('sorts a batch by time', () => {
    const { distanceM } = filterTrack(buildFix(11, 20), buildFix(1, 0), buildFix(6, 10));
    expect(distanceM).toBeCloseTo(20);
  });

  it('drops a fix that is not newer than the last point', () => {
    expect(filterTrack(buildFix(1, 0), buildFix(1, 10)).points).toHaveLength(1);
  });

  it('drops a fix that is not newer than the resume', () => {
    const track = filterFixes(EMPTY_TRACK, [buildFix(10, 0)], { ...RULES, resumedAtMs: 10_000 });
    expect(track.points).toEqual([]);
  });
});

describe('segments', () => {
  it('starts a segment after a resume, without the gap', () => {
    const beforePause = filterTrack(buildFix(1, 0));
    const track = filterFixes(beforePause, [buildFix(61, 100)], { ...RULES, resumedAtMs: 60_000 });
    expect(track).toMatchObject({ distanceM: 0, points: [{ segment: 1 }] });
  });

  it('starts a segment only after more than 5 minutes without a point', () => {
    expect(listSegments(buildFix(1, 0), buildFix(301, 50), buildFix(602, 100))).toEqual([0, 0, 1]);
  });
});

describe('speed limit', () => {
  it('accepts a car at 130 km/h', () => {
    expect(filterTrack(buildFix(1, 0), buildFix(6, 180)).distanceM).toBeCloseTo(180);
  });

  it('drops one wild fix within a walk', () => {
    const { distanceM } = filterTrack(buildFix(1, 0), buildFix(6, 5000), buildFix(11, 10));
    expect(distanceM).toBeCloseTo(10);
  });

  it('records the whole walk after a wild first fix, without the jump', () => {
    const walkFixes = Array.from({ length: 41 }, (_, index) => buildFix(6 + index * 5, index * 5));
    const track = filterTrack(buildFix(1, 5000), ...walkFixes);
    expect(track.distanceM).toBeCloseTo(200);
    expect(track.contradictedSegments).toEqual([0]);
  });

  it('does not relocate to wild fixes that disagree with each other', () => {
    const wildFixes = [buildFix(2, 5000), buildFix(3, -5000), buildFix(4, 9000)];
    expect(listSegments(buildFix(1, 0), ...wildFixes, buildFix(6, 5))).toEqual([0, 0]);
  });
});

describe('any fix sequence', () => {
  const fixSequence = fc
    .array(
      fc.record({
        stepS: fc.oneof(fc.integer({ min: 1, max: 9 }), fc.constant(400)),
        northM: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 5000, max: 5040 })),
        accuracyM: fc.integer({ min: 1, max: 60 }),
        speedMps: fc.constantFrom(null, 0, 1.2),
      }),
      { maxLength: 60, size: 'max' },
    )
    .map((steps) => {
      let elapsedS = 0;
      return steps.map(({ stepS, northM, ...rest }) => buildFix((elapsedS += stepS), northM, rest));
    });

  it('has the haversine length of its points', () => {
    fc.assert(
      fc.property(fixSequence, (fixes) => {
        const { points, distanceM } = filterTrack(...fixes);
        expect(distanceM).toBeCloseTo(measureRouteLengthM(splitIntoSegments(points)));
      }),
      { seed: 1 },
    );
  });

  it('gives the same points in one batch as one by one', () => {
    fc.assert(
      fc.property(fixSequence, (fixes) => {
        let state = EMPTY_TRACK;
        const points = fixes.flatMap((fix) => (state = filterFixes(state, [fix], RULES)).points);
        expect(points).toEqual(filterTrack(...fixes).points);
      }),
      { seed: 1 },
    );
  });
});
