import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { defineLocationTask, locationService } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const expoLocation = jest.mocked(Location);
const isAndroid = Platform.OS === 'android';
const UPDATE_OPTIONS = { intervalS: 5, notification: { title: 'Recording', body: 'T1' } };
const PRECISE_RESPONSE = isAndroid
  ? { status: 'granted', android: { accuracy: 'fine' } }
  : { status: 'granted', ios: { accuracy: 'full' } };
const APPROXIMATE_RESPONSE = isAndroid
  ? { status: 'granted', android: { accuracy: 'coarse' } }
  : { status: 'granted', ios: { accuracy: 'reduced' } };

function buildLocation(coords = {}) {
  return {
    timestamp: 1_778_000_000_000.6,
    coords: {
      latitude: 43.874,
      longitude: 19.411,
      altitude: 846,
      altitudeAccuracy: 6,
      accuracy: 4,
      speed: 1.2,
      ...coords,
    },
  };
}

async function runTask(body) {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  await jest.mocked(defineTask).mock.lastCall[1](body);
  return handleFixes;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('permission', () => {
  test.each([
    ['precise', PRECISE_RESPONSE],
    ['approximate', APPROXIMATE_RESPONSE],
    ['denied', { status: 'denied' }],
    ['undetermined', { status: 'undetermined' }],
  ])('is reported as %s', async (expected, response) => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await locationService.getPermission()).toBe(expected);
  });

  test('is granted even if Android 13 denies notifications', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(PRECISE_RESPONSE);

    expect(await locationService.requestPermission()).toBe('precise');
    expect(request.mock.calls).toEqual(
      isAndroid ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
  });
});

describe('background updates', () => {
  test('override the defaults that pause or thin a track', async () => {
    await locationService.startBackgroundUpdates(UPDATE_OPTIONS);

    expect(expoLocation.startLocationUpdatesAsync.mock.lastCall[1]).toEqual({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 5000,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Recording', notificationBody: 'T1' },
    });
  });

  test('start the task that the entry defines', async () => {
    defineLocationTask(jest.fn());
    await locationService.startBackgroundUpdates(UPDATE_OPTIONS);

    const [definedName] = jest.mocked(defineTask).mock.lastCall;
    expect(expoLocation.startLocationUpdatesAsync.mock.lastCall[0]).toBe(definedName);
  });

  test('wait for the foreground before starting', async () => {
    AppState.currentState = 'background';
    const start = locationService.startBackgroundUpdates(UPDATE_OPTIONS);
    await new Promise(setImmediate);
    expect(expoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();

    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
    await start;
    expect(expoLocation.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('are stopped only if registered (%s)', async (isRegistered, expectedCallCount) => {
    expoLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await locationService.stopBackgroundUpdates();
    expect(expoLocation.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('the location task', () => {
  test('delivers fixes with ellipsoidal altitude and whole milliseconds', async () => {
    const handleFixes = await runTask({ data: { locations: [buildLocation()] }, error: null });

    expect(handleFixes).toHaveBeenCalledWith([
      {
        lat: 43.874,
        lon: 19.411,
        altitudeM: 846,
        altitudeDatum: 'ellipsoid',
        accuracyM: 4,
        speedMps: 1.2,
        epochMs: 1_778_000_000_001,
      },
    ]);
  });

  test.each([
    [{ altitudeAccuracy: 0 }, { altitudeM: null }],
    [{ altitudeAccuracy: -1 }, { altitudeM: null }],
    [{ speed: -1 }, { speedMps: null }],
    [{ speed: 0 }, { speedMps: 0 }],
  ])('converts %j to %j', async (coords, expected) => {
    const handleFixes = await runTask({ data: { locations: [buildLocation(coords)] } });
    expect(handleFixes.mock.lastCall[0][0]).toMatchObject(expected);
  });

  test('delivers nothing for an error', async () => {
    const handleFixes = await runTask({ data: null, error: { code: 1, message: 'denied' } });
    expect(handleFixes).not.toHaveBeenCalled();
  });
});

describe('foreground fixes', () => {
  test('name the altitude datum of the platform', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(buildLocation());
    const fix = await locationService.getLastKnownFix();
    expect(fix.altitudeDatum).toBe(isAndroid ? 'ellipsoid' : 'meanSeaLevel');
  });

  test('are watched without a settings dialog or a distance filter', async () => {
    await locationService.watchFixes(jest.fn());
    expect(expoLocation.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      mayShowUserSettingsDialog: false,
      distanceInterval: 0,
    });
  });

  test('stop when the returned function is called', async () => {
    const remove = jest.fn();
    expoLocation.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = await locationService.watchFixes(jest.fn());
    stopWatching();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
