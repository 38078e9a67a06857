import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import type { DeviceFix } from '@/domain/fix';
import { MS_PER_SECOND } from '@/domain/timestamp';
import type { LocationPermission, LocationService } from '@/services/location';

const TASK_NAME = 'transect-recording';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

/** Android's default distance filter for this accuracy is 25 m. */
const RECEIVER_OPTIONS = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

/** Missing values arrive as 0 on Android and as negative numbers on iOS. */
function toDeviceFix(
  { coords, timestamp }: Location.LocationObject,
  altitudeDatum: DeviceFix['altitudeDatum'],
): DeviceFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    altitudeDatum,
    accuracyM: coords.accuracy ?? 0,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    epochMs: Math.round(timestamp),
  };
}

/** Outside the task, iOS reports altitude above mean sea level. */
function toForegroundFix(location: Location.LocationObject): DeviceFix {
  return toDeviceFix(location, Platform.OS === 'ios' ? 'meanSeaLevel' : 'ellipsoid');
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status !== Location.PermissionStatus.GRANTED) return response.status;
  const isPrecise = response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full';
  return isPrecise ? 'precise' : 'approximate';
}

/** A denial only hides the recording notification, so the answer is not used. */
async function requestNotificationPermission(): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION
  ) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Must run while the bundle loads: a headless start mounts no screens, and the system unregisters
 * a task that is not defined. Android keeps the process awake until `handleFixes` settles.
 */
export function defineLocationTask(handleFixes: (fixes: DeviceFix[]) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // An error is a lost signal or revoked access. The recorder shows both from its own checks.
    if (error) return;
    await handleFixes(data.locations.map((location) => toDeviceFix(location, 'ellipsoid')));
  });
}

export const locationService: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  async requestPermission() {
    const permission = toPermission(await Location.requestForegroundPermissionsAsync());
    if (permission === 'precise') await requestNotificationPermission();
    return permission;
  },
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async startBackgroundUpdates({ intervalS, notification }) {
    // Android refuses to start the service from the background, as after a permission dialog.
    await waitUntilForeground();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...RECEIVER_OPTIONS,
      timeInterval: intervalS * MS_PER_SECOND,
      activityType: Location.ActivityType.Fitness,
      // The native default is true, which ends a recording while the surveyor stands still.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
      },
    });
  },
  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  async watchFixes(onFix) {
    const subscription = await Location.watchPositionAsync(
      { ...RECEIVER_OPTIONS, timeInterval: MS_PER_SECOND, mayShowUserSettingsDialog: false },
      (location) => onFix(toForegroundFix(location)),
    );
    return () => subscription.remove();
  },
  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toForegroundFix(location);
  },
};
