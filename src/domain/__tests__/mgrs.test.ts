import fc from 'fast-check';

import { coordinateSchema, measureDistanceM } from '../geodesy';
import { getMgrsSquare, getMgrsSquareCentre } from '../mgrs';

describe('getMgrsSquare', () => {
  it.each([
    ['Belgrade', 44.8176, 20.4569, '34TDQ56'],
    ['the west side of a zone border', 45, 17.9999, '33TYK38'],
    ['the east side of a zone border', 45, 18, '34TBQ68'],
    ['the widened zone of southern Norway', 60.39, 5.32, '32VKN90'],
    ['the southern hemisphere', -33.8568, 151.2153, '56HLH35'],
  ])('names the square of %s', (_location, lat, lon, expected) => {
    expect(getMgrsSquare({ lat, lon })).toBe(expected);
  });

  it.each([90, 84.001, -80.001, -90])('has no square at latitude %d', (lat) => {
    expect(getMgrsSquare({ lat, lon: 20 })).toBeNull();
  });
});

describe('getMgrsSquareCentre', () => {
  const latitude = fc.oneof(
    fc.integer({ min: -80e5, max: 84e5 }).map((value) => value / 1e5),
    fc
      .tuple(fc.integer({ min: -9, max: 10 }), fc.constantFrom(-1e-5, 0))
      .map(([band, offset]) => band * 8 + offset),
    fc.constantFrom(-80, 84),
  );
  const longitude = fc.oneof(
    fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
    fc.integer({ min: -30, max: 30 }).map((zone) => zone * 6),
  );

  it('is a valid coordinate within half a diagonal, at zone and band borders too', () => {
    fc.assert(
      fc.property(fc.record({ lat: latitude, lon: longitude }), (position) => {
        const centre = coordinateSchema.parse(getMgrsSquareCentre(getMgrsSquare(position)));
        // Half the diagonal is 7,071 m. The spherical distance differs by up to 0.6%.
        expect(measureDistanceM(position, centre)).toBeLessThan(7115);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  it('lies in its own square', () => {
    expect(getMgrsSquare(getMgrsSquareCentre('34TDQ56'))).toBe('34TDQ56');
  });
});
