import { panCamera } from '@/domain/map-camera';

import { getRoutePathData } from '../route-path';

const VIEWPORT = {
  width: 200,
  height: 200,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  camera: { lat: 43.874, lon: 19.411, zoom: 17 },
};

/** Returns a horizontal segment through the given screen x values. */
function buildSegment(...xValues: number[]) {
  return xValues.map((x) => panCamera(VIEWPORT.camera, { x: 100 - x, y: 0 }));
}

test('the gap between two segments is not drawn', () => {
  expect(getRoutePathData(VIEWPORT, [buildSegment(10, 20), buildSegment(50, 60)])).toBe(
    'M10.0 100.0L20.0 100.0M50.0 100.0L60.0 100.0',
  );
});

test('edges outside the viewport are skipped', () => {
  expect(getRoutePathData(VIEWPORT, [buildSegment(10, 500, 900, 600, 20)])).toBe(
    'M10.0 100.0L500.0 100.0M600.0 100.0L20.0 100.0',
  );
});

test('an edge that crosses the viewport is drawn although both ends are outside', () => {
  expect(getRoutePathData(VIEWPORT, [buildSegment(-500, 500)])).toBe('M-500.0 100.0L500.0 100.0');
});
