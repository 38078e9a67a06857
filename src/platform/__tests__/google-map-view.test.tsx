import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { PixelRatio, Platform } from 'react-native';

import { getMetresPerDp } from '@/domain/map-camera';

import { GoogleMapView } from '../google-map-view';

const mockMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createMock = (testID) =>
    function MockOverlay(props) {
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MockMapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return createElement('View', { ...props, testID: 'map' });
    },
    Marker: createMock('marker'),
    Polyline: createMock('polyline'),
    Circle: createMock('circle'),
  };
});

const isIos = Platform.OS === 'ios';
const CAMERA = { lat: 43.874, lon: 19.411, zoom: 17 };
const PADDING = { top: 150, right: 0, bottom: 200, left: 0 };
const SEGMENT = [CAMERA, { lat: 43.875, lon: 19.412 }];
const MARKER = { ...CAMERA, id: 'a', speciesId: 'bufo-bufo', findCount: 1, label: 'Common toad' };

function renderMap(overrides = {}) {
  const props = {
    viewport: { width: 390, height: 844, padding: PADDING, camera: CAMERA },
    route: [],
    guideRoute: [],
    markers: [],
    position: null,
    isInteractive: true,
    layer: 'terrain',
    colorScheme: 'light',
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onTilesLoad: jest.fn(),
    ...overrides,
  };
  render(<GoogleMapView {...props} />);
  return {
    ...props,
    setZoom: (zoom) =>
      screen.rerender(
        <GoogleMapView {...props} viewport={{ ...props.viewport, camera: { ...CAMERA, zoom } }} />,
      ),
  };
}

function emitMapEvent(name: string, ...parameters: unknown[]) {
  return act(async () => screen.getByTestId('map').props[name](...parameters));
}

beforeEach(() => jest.clearAllMocks());

test('the map is Google’s, with its logo inside the padding', () => {
  renderMap();
  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    mapType: 'terrain',
    mapPadding: PADDING,
  });
});

test('a static map has no gestures', () => {
  renderMap({ isInteractive: false });
  expect(screen.getByTestId('map').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

test.each([
  ['onMapReady', 0],
  ['onMapLoaded', 1],
])('%s reports loaded tiles %i times', async (eventName, expectedCallCount) => {
  const { onTilesLoad } = renderMap();
  await emitMapEvent(eventName);
  expect(onTilesLoad).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  [true, false],
  [false, isIos],
])('with isConnected %s, a load reports mayBeBlank %s', async (isConnected, mayBeBlank) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected });
  const { onTilesLoad } = renderMap();
  await emitMapEvent('onMapLoaded');
  expect(onTilesLoad).toHaveBeenCalledWith({ mayBeBlank });
});

describe('the camera', () => {
  test('gets a change that preceded the ready event', async () => {
    renderMap().setZoom(12);
    await emitMapEvent('onMapReady');
    expect(mockMap.animateCamera.mock.calls.map(([{ zoom }]) => zoom)).toEqual([12]);
  });

  test('is not moved during a gesture', async () => {
    const { setZoom } = renderMap();
    await emitMapEvent('onMapReady');
    await emitMapEvent('onRegionChangeStart', {}, { isGesture: true });
    setZoom(12);
    expect(mockMap.animateCamera.mock.lastCall[0].zoom).toBe(17);
  });

  test('is reported after a gesture', async () => {
    mockMap.getCamera.mockResolvedValue({ center: { latitude: 44, longitude: 20 }, zoom: 15 });
    const { onCameraChange } = renderMap();
    await emitMapEvent('onRegionChangeStart', {}, { isGesture: true });
    await emitMapEvent('onRegionChangeComplete');
    expect(onCameraChange).toHaveBeenCalledWith({ lat: 44, lon: 20, zoom: 15 });
  });

  test('is not reported after its own animation', async () => {
    const { onCameraChange } = renderMap();
    await emitMapEvent('onRegionChangeStart', {}, { isGesture: false });
    await emitMapEvent('onRegionChangeComplete');
    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('of a static map is restored after a marker press', async () => {
    renderMap({ isInteractive: false, markers: [MARKER] });
    await emitMapEvent('onMapReady');
    mockMap.setCamera.mockClear();
    fireEvent.press(screen.getByTestId('marker'));
    expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
  });
});

describe('overlays', () => {
  test('give each segment its own cased line', () => {
    renderMap({ route: [SEGMENT, SEGMENT] });
    const lines = screen.getAllByTestId('polyline');
    expect(lines.map(({ props }) => props.coordinates.length)).toEqual([2, 2, 2, 2]);
  });

  test('dash the guide in the unit of the platform', () => {
    renderMap({ guideRoute: [SEGMENT] });
    const expectedLength = 8 * (isIos ? getMetresPerDp(CAMERA) : PixelRatio.get());
    expect(screen.getByTestId('polyline').props.lineDashPattern[0]).toBe(expectedLength);
  });

  test.each([
    [1, 'frog.png'],
    [9, 'cluster-9.png'],
    [19, 'cluster-10.png'],
    [2000, 'cluster-100.png'],
  ])('draw %i finds with the static image %s', (findCount, fileName) => {
    renderMap({ markers: [{ ...MARKER, findCount }] });
    expect(screen.getByTestId('marker').props).toMatchObject({
      [isIos ? 'icon' : 'image']: { testUri: expect.stringContaining(fileName) },
      tracksViewChanges: false,
    });
  });

  test('report a pressed marker', () => {
    const { onMarkerPress } = renderMap({ markers: [MARKER] });
    fireEvent.press(screen.getByTestId('marker'));
    expect(onMarkerPress).toHaveBeenCalledWith(MARKER);
  });

  test('draw the accuracy as a radius in metres', () => {
    renderMap({ position: { ...CAMERA, accuracyM: 80 } });
    expect(screen.getByTestId('circle').props.radius).toBe(80);
  });
});
