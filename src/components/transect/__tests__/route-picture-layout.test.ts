import { measureDistanceM } from '@/domain/geodesy';
import { projectToScreen } from '@/domain/map-camera';

import { fitPictureViewport, PICTURE_HEIGHT, placeMarkers } from '../route-picture-layout';

const WIDTH = 358;
const CORNER = { lat: 44, lon: 20 };
const NORTH = { lat: 44.01, lon: 20 };
const EAST = { lat: 44, lon: 20.03 };

test('a route keeps its aspect ratio', () => {
  const viewport = fitPictureViewport([NORTH, CORNER, EAST], WIDTH);
  const [north, corner, east] = [NORTH, CORNER, EAST].map((point) =>
    projectToScreen(viewport, point),
  );
  expect((east.x - corner.x) / (corner.y - north.y)).toBeCloseTo(
    measureDistanceM(CORNER, EAST) / measureDistanceM(CORNER, NORTH),
  );
});

test('a route that runs north uses the height between the date and the status', () => {
  const viewport = fitPictureViewport([CORNER, NORTH], WIDTH);
  const routeHeight = projectToScreen(viewport, CORNER).y - projectToScreen(viewport, NORTH).y;
  expect(routeHeight).toBeGreaterThan(0.7 * PICTURE_HEIGHT);
});

test('a marker that would cover an earlier one is left out', () => {
  const markers = placeMarkers(fitPictureViewport([CORNER, EAST], WIDTH), [
    { ...CORNER, speciesId: 'bufo-bufo' },
    { ...CORNER, speciesId: 'rana-dalmatina' },
    { ...EAST, speciesId: 'natrix-natrix' },
  ]);
  expect(markers.map(({ speciesId }) => speciesId)).toEqual(['bufo-bufo', 'natrix-natrix']);
});
