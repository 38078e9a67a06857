import { countVertices, simplifyRoute } from '../route';

const MAX_VERTEX_COUNT = 1500;

function createZigzag(vertexCount: number, lon: number) {
  return Array.from({ length: vertexCount }, (_, index) => ({
    lat: 44 + index * 3e-5,
    lon: lon + Math.sin(index / 20) * 1e-3,
  }));
}

describe('a route of 50,000 vertices', () => {
  const route = [createZigzag(49_997, 19), createZigzag(3, 20)];
  const simplifiedRoute = simplifyRoute(route, MAX_VERTEX_COUNT);

  it('is reduced to the limit', () => {
    expect(countVertices(simplifiedRoute)).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
  });

  it('keeps both ends of each segment', () => {
    const getEnds = (segment) => [segment[0], segment.at(-1)];
    expect(simplifiedRoute.map(getEnds)).toEqual(route.map(getEnds));
  });
});
