import { buildFind } from '../../../test/support/records';
import { MAX_ZOOM, MIN_ZOOM, panCamera } from '../map-camera';
import { createFindIndex, getTileRange } from '../map-markers';

const CAMERA = { lat: 43.874, lon: 19.411, zoom: 17 };
const FRAME = { width: 390, height: 844, padding: { top: 0, right: 0, bottom: 0, left: 0 } };

function getRange(zoom = CAMERA.zoom) {
  return getTileRange({ ...FRAME, camera: { ...CAMERA, zoom } });
}

function buildFindAt(x: number, y: number, overrides = {}) {
  const { lat, lon } = panCamera(CAMERA, { x: -x, y: -y });
  return buildFind({ lat, lon, ...overrides });
}

/** A lattice that is just too sparse to cluster at the camera's zoom. */
function buildDenseFinds() {
  return Array.from({ length: 2000 }, (_, index) =>
    buildFindAt(((index % 40) - 20) * 50, (Math.floor(index / 40) - 25) * 50),
  );
}

test('finds that do not overlap keep their own markers', () => {
  const clusters = createFindIndex([buildFindAt(0, 0), buildFindAt(60, 0)]).getClusters(getRange());
  expect(clusters.map(({ findCount }) => findCount)).toEqual([1, 1]);
});

test('a find in the corner of the frame has a marker', () => {
  expect(createFindIndex([buildFindAt(195, 422)]).getClusters(getRange())).toHaveLength(1);
});

test('a find far outside the frame has no marker', () => {
  expect(createFindIndex([buildFindAt(2000, 0)]).getClusters(getRange())).toEqual([]);
});

test('a cluster is identified by its earliest find', () => {
  const earlier = buildFindAt(0, 0, { observedAt: '2026-05-09T09:00:00.000+02:00' });
  const later = buildFindAt(5, 0, { observedAt: '2026-05-09T08:30:00.000+01:00' });
  const [cluster] = createFindIndex([later, earlier]).getClusters(getRange());
  expect(cluster).toMatchObject({ firstFind: earlier, findCount: 2 });
});

test('a cluster lists all of its finds', () => {
  const index = createFindIndex(Array.from({ length: 30 }, () => buildFindAt(0, 0)));
  const [{ clusterId }] = index.getClusters(getRange());
  expect(index.getClusterFinds(clusterId)).toHaveLength(30);
});

test('finds at one coordinate never separate', () => {
  const index = createFindIndex([buildFindAt(0, 0), buildFindAt(0, 0)]);
  const [{ clusterId }] = index.getClusters(getRange());
  expect(index.getExpansionZoom(clusterId)).toBeGreaterThan(MAX_ZOOM);
});

test('2,000 finds give at most 150 markers at every zoom', () => {
  const index = createFindIndex(buildDenseFinds());
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 0.5) {
    expect(index.getClusters(getRange(zoom)).length).toBeLessThanOrEqual(150);
  }
});

test('an overview counts every find once', () => {
  const clusters = createFindIndex(buildDenseFinds()).getClusters(getRange(14));
  expect(clusters.reduce((sum, { findCount }) => sum + findCount, 0)).toBe(2000);
});
