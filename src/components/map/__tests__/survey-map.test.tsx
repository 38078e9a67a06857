import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/shell/app-providers';
import { OverlayHost } from '@/components/ui/overlay';
import { getScreenOffset, panCamera, SURVEY_ZOOM } from '@/domain/map-camera';
import { countVertices } from '@/domain/route';

import { FakeMapView, OfflineMapView } from '../../../../test/support/fake-map-view';
import { buildFind } from '../../../../test/support/records';
import { advanceTime } from '../../../../test/support/render-app';
import { createTestRuntime } from '../../../../test/support/runtime';
import { SurveyMap } from '../survey-map';

const ORIGIN = { lat: 43.874, lon: 19.411, zoom: SURVEY_ZOOM };
const HIDDEN = { includeHiddenElements: true };
const TILE_TIMEOUT_MS = 10_000;

/** Returns the coordinate at a screen offset from the origin, at the survey zoom. */
function getCoordinate(x: number, y = 0) {
  const { lat, lon } = panCamera(ORIGIN, { x: -x, y: -y });
  return { lat, lon };
}

function getPosition(x: number) {
  return { ...getCoordinate(x), accuracyM: 4 };
}

const ROUTE = [[getCoordinate(-100), getCoordinate(0)]];
const FIND = buildFind(getCoordinate(-100));
const DEFAULT_PROPS = {
  route: ROUTE,
  finds: [FIND],
  position: getPosition(0),
  isInteractive: true,
};

async function renderMap(TileMapView, initialProps = {}) {
  jest.useRealTimers();
  const runtime = await createTestRuntime();
  const tileViewSpy = jest.fn((props) => <TileMapView {...props} />);
  runtime.services.TileMapView = TileMapView && tileViewSpy;
  const onFindPress = jest.fn();
  let setProps;

  function MapRoute() {
    const [props, setState] = useState({ ...DEFAULT_PROPS, onFindPress, ...initialProps });
    useEffect(() => void (setProps = setState), []);
    return (
      <OverlayHost>
        <SurveyMap {...props} />
      </OverlayHost>
    );
  }

  async function open() {
    renderRouter(
      { index: MapRoute },
      { wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders> },
    );
    await advanceTime(100);
  }

  await open();
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return {
    onFindPress,
    open,
    update: (changes) => act(() => setProps((props) => ({ ...props, ...changes }))),
    getViewProps: () => tileViewSpy.mock.lastCall[0],
    async press(name, role = 'button') {
      await user.press(await screen.findByRole(role, { name }));
      await advanceTime(500);
    },
  };
}

function BlankMapView(props) {
  return <FakeMapView {...props} mayBeBlank />;
}

async function selectLayer(map, name: string) {
  await map.press(/^Base map/);
  await map.press(name, 'radio');
}

describe('the base map', () => {
  test('is the grid in a build without a map key', async () => {
    await renderMap(null);
    expect(screen.getByTestId('map-trace', HIDDEN).props.d).toMatch(/^M.+L/);
    expect(screen.queryByRole('button', { name: 'Base map' })).toBeNull();
  });

  test('shows the trace on the grid while tiles load', async () => {
    await renderMap(OfflineMapView);
    expect(screen.getByTestId('map-trace', HIDDEN).props.d).toMatch(/^M.+L/);
    expect(screen.getByTestId('fake-map', HIDDEN)).not.toBeVisible();
  });

  test('stays on tiles once they load', async () => {
    await renderMap(FakeMapView);
    await advanceTime(TILE_TIMEOUT_MS);
    expect(screen.getByTestId('fake-map')).toBeVisible();
    expect(screen.queryByTestId('grid-map')).toBeNull();
  });

  test('keeps the trace on the grid when the loaded tiles may be blank', async () => {
    await renderMap(BlankMapView);
    expect(screen.getByTestId('map-trace', HIDDEN).props.d).toMatch(/^M.+L/);
  });

  test('shows tiles that may be blank once the user asks for them', async () => {
    const map = await renderMap(BlankMapView);
    await advanceTime(TILE_TIMEOUT_MS);
    await selectLayer(map, 'Satellite');
    expect(screen.getByTestId('fake-map')).toBeVisible();
  });

  test('falls back to the grid after the timeout, and says so', async () => {
    await renderMap(OfflineMapView);
    await advanceTime(TILE_TIMEOUT_MS);
    expect(screen.queryByTestId('fake-map', HIDDEN)).toBeNull();
    expect(screen.getByRole('button', { name: 'Base map unavailable' })).toBeVisible();
  });

  test('loads again when a layer is chosen after a timeout', async () => {
    const map = await renderMap(OfflineMapView);
    await advanceTime(TILE_TIMEOUT_MS);
    await selectLayer(map, 'Satellite');

    act(() => map.getViewProps().onTilesLoad({ mayBeBlank: false }));
    expect(screen.getByTestId('fake-map')).toBeVisible();
  });

  test('changes from satellite to terrain without a second load event', async () => {
    const map = await renderMap(OfflineMapView);
    act(() => map.getViewProps().onTilesLoad({ mayBeBlank: false }));
    await selectLayer(map, 'Terrain');

    expect(map.getViewProps().layer).toBe('terrain');
    expect(screen.queryByTestId('grid-map')).toBeNull();
  });

  test('remembers the choice of the grid', async () => {
    const map = await renderMap(FakeMapView);
    await selectLayer(map, 'Grid (works offline)');
    screen.unmount();
    await map.open();
    expect(screen.queryByTestId('fake-map', HIDDEN)).toBeNull();
  });
});

describe('the camera', () => {
  function getCameraOffsetX(map) {
    return Math.round(getScreenOffset(ORIGIN, map.getViewProps().viewport.camera).x);
  }

  test('follows the position', async () => {
    const map = await renderMap(FakeMapView);
    map.update({ position: getPosition(100) });
    expect(getCameraOffsetX(map)).toBe(100);
  });

  test('cannot be moved before there is anything to show', async () => {
    const map = await renderMap(FakeMapView, { route: [], finds: [], position: null });
    expect(map.getViewProps().isInteractive).toBe(false);
  });

  test('stops following when a gesture starts', async () => {
    const map = await renderMap(FakeMapView);
    act(() => map.getViewProps().onGestureStart());
    map.update({ position: getPosition(100) });
    expect(getCameraOffsetX(map)).toBe(0);
  });

  test('follows again on request', async () => {
    const map = await renderMap(FakeMapView);
    act(() => map.getViewProps().onGestureStart());
    await map.press('Follow my position');
    map.update({ position: getPosition(100) });
    expect(getCameraOffsetX(map)).toBe(100);
  });

  test('keeps following after a zoom button', async () => {
    const map = await renderMap(FakeMapView);
    await map.press('Zoom in');
    map.update({ position: getPosition(100) });
    expect(map.getViewProps().viewport.camera).toEqual({ ...getCoordinate(100), zoom: 18 });
  });

  test('of a static map fits the route and the finds', async () => {
    const finds = [buildFind(getCoordinate(300))];
    const map = await renderMap(FakeMapView, { isInteractive: false, finds });
    expect(getCameraOffsetX(map)).toBe(100);
  });

  test('moves with a pan on the grid', async () => {
    const map = await renderMap(OfflineMapView);
    const events = [0, 0, 60, 60].map((translationX) => ({ translationX, velocityX: 0 }));
    fireGestureHandler(getByGestureTestId('map-pan'), events);
    await advanceTime(500);
    expect(getCameraOffsetX(map)).toBe(-60);
  });

  test('zooms with a pinch on the grid', async () => {
    const map = await renderMap(OfflineMapView);
    fireGestureHandler(
      getByGestureTestId('map-pinch'),
      [1, 1, 2, 2].map((scale) => ({ scale })),
    );
    await advanceTime(500);
    expect(map.getViewProps().viewport.camera.zoom).toBe(SURVEY_ZOOM + 1);
  });
});

describe('markers', () => {
  test('report a pressed find', async () => {
    const map = await renderMap(null);
    await map.press('Fire salamander, ×1');
    expect(map.onFindPress).toHaveBeenCalledWith(FIND.id);
  });

  test('of nearby finds separate when their cluster is pressed', async () => {
    const finds = [buildFind(getCoordinate(0)), buildFind(getCoordinate(15))];
    const map = await renderMap(null, { finds });
    await map.press('2 finds');
    expect(screen.getAllByRole('button', { name: 'Fire salamander, ×1' })).toHaveLength(2);
  });

  test.each([2, 9])('of %i finds at one coordinate open a list', async (findCount) => {
    const toad = buildFind({ speciesId: 'bufo-bufo' });
    const finds = [toad, ...Array.from({ length: findCount - 1 }, () => buildFind())];
    const map = await renderMap(null, { finds });
    await map.press(`${findCount} finds`);
    await map.press(/Common toad/);
    expect(map.onFindPress).toHaveBeenCalledWith(toad.id);
  });

  test('keep their props when a fix extends the route', async () => {
    const map = await renderMap(FakeMapView);
    const { markers, onMarkerPress } = map.getViewProps();
    map.update({ position: getPosition(5), route: [[...ROUTE[0], getCoordinate(5)]] });

    expect(map.getViewProps().markers).toBe(markers);
    expect(map.getViewProps().onMarkerPress).toBe(onMarkerPress);
  });
});

test('a long route and its guide are drawn with at most 2,000 vertices', async () => {
  const route = [Array.from({ length: 3000 }, (_, x) => getCoordinate(x, 50 * Math.sin(x / 200)))];
  const map = await renderMap(FakeMapView, { route, guideRoute: route });
  const viewProps = map.getViewProps();
  expect(countVertices([...viewProps.route, ...viewProps.guideRoute])).toBeLessThanOrEqual(2000);
});
