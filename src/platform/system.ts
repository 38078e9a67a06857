import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { Clock, Haptics, KeyValueStore, SystemService } from '@/services/system';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV();
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
  };
}

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};

const PLAYERS_BY_FEEDBACK = {
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  selection: () => ExpoHaptics.selectionAsync(),
};

export const haptics: Haptics = {
  play: (feedback) => void PLAYERS_BY_FEEDBACK[feedback](),
};

export const systemService: SystemService = {
  appVersion: nativeApplicationVersion ?? '',
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  applyAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  hideSplashScreen: () => SplashScreen.hide(),
  keepScreenOn() {
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
  setScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
