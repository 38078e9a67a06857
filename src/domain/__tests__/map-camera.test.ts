import fc from 'fast-check';

import { measureDistanceM } from '../geodesy';
import {
  fitCamera,
  getScreenDistance,
  getScreenOffset,
  MAX_ZOOM,
  panCamera,
  projectToScreen,
  projectToWorld,
  SURVEY_ZOOM,
  zoomCamera,
} from '../map-camera';
import { getMapScale } from '../map-scale';

const CAMERA = { lat: 43.874, lon: 19.411, zoom: 17 };
const FRAME = { width: 390, height: 844, padding: { top: 150, right: 0, bottom: 200, left: 0 } };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: 42, max: 46, noNaN: true }),
  lon: fc.double({ min: 19, max: 23, noNaN: true }),
});

test('the projection matches the Web Mercator world coordinates of Chicago', () => {
  const { x, y } = projectToWorld({ lat: 41.85, lon: -87.65 }, 0);
  expect(x).toBeCloseTo(65.6711, 3);
  expect(y).toBeCloseTo(95.1749, 3);
});

test('a pole projects to a finite point', () => {
  expect(projectToWorld({ lat: 90, lon: 0 }, 0).y).toBeGreaterThanOrEqual(0);
});

test('equal distances north and east have equal lengths on the screen', () => {
  const north = { lat: CAMERA.lat + 0.001, lon: CAMERA.lon };
  const east = { lat: CAMERA.lat, lon: CAMERA.lon + 0.001 };
  const [northScale, eastScale] = [north, east].map(
    (coordinate) => getScreenDistance(CAMERA, coordinate) / measureDistanceM(CAMERA, coordinate),
  );
  expect(northScale / eastScale).toBeCloseTo(1, 4);
});

test('a pan moves the content by the dragged offset', () => {
  const { x, y } = getScreenOffset(panCamera(CAMERA, { x: 30, y: -70 }), CAMERA);
  expect([x, y]).toEqual([expect.closeTo(30), expect.closeTo(-70)]);
});

test('a zoom keeps the coordinate under the pivot in position', () => {
  const coordinate = { lat: 43.875, lon: 19.412 };
  const pivot = getScreenOffset(CAMERA, coordinate);
  const { x, y } = getScreenOffset(zoomCamera(CAMERA, 1.5, pivot), coordinate);
  expect([x, y]).toEqual([expect.closeTo(pivot.x), expect.closeTo(pivot.y)]);
});

test('a zoom stops at the maximum', () => {
  expect(zoomCamera(CAMERA, 10).zoom).toBe(MAX_ZOOM);
});

test('a fitted camera shows every coordinate inside the padding', () => {
  fc.assert(
    fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (coordinates) => {
      const viewport = { ...FRAME, camera: fitCamera(coordinates, FRAME, 1) };
      return coordinates
        .map((coordinate) => projectToScreen(viewport, coordinate))
        .every(({ x, y }) => x >= 0 && x <= 390 && y >= 150 && y <= 644);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a single coordinate is fitted at the survey zoom', () => {
  expect(fitCamera([CAMERA], FRAME).zoom).toBe(SURVEY_ZOOM);
});

test('the scale bar spans the distance that it names', () => {
  const zoomArbitrary = fc.double({ min: 8, max: MAX_ZOOM, noNaN: true });
  fc.assert(
    fc.property(coordinateArbitrary, zoomArbitrary, (coordinate, zoom) => {
      const camera = { ...coordinate, zoom };
      const { distanceM, length } = getMapScale(camera);
      const spannedDistanceM = measureDistanceM(camera, panCamera(camera, { x: length, y: 0 }));
      expect(spannedDistanceM / distanceM).toBeCloseTo(1, 3);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [17, 100],
  [18, 50],
  [19, 20],
  [13, 1000],
])('the scale bar at zoom %i names %i m', (zoom, expectedDistanceM) => {
  expect(getMapScale({ ...CAMERA, zoom }).distanceM).toBe(expectedDistanceM);
});
