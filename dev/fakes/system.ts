import type { Haptics, KeyValueStore, SystemService } from '@/services/system';

import { version } from '../../package.json';

export interface FakeHaptics extends Haptics {
  readonly playedFeedback: Parameters<Haptics['play']>[0][];
}

export interface FakeSystemService extends SystemService {
  languageTags: string[];
  readonly openedSettings: ('app' | 'location')[];
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: FakeHaptics['playedFeedback'] = [];
  return { playedFeedback, play: (feedback) => void playedFeedback.push(feedback) };
}

export function createFakeSystemService(): FakeSystemService {
  const system: FakeSystemService = {
    appVersion: version,
    languageTags: ['en-GB'],
    openedSettings: [],
    getLanguageTags: () => system.languageTags,
    openAppSettings: async () => void system.openedSettings.push('app'),
    openLocationSettings: async () => void system.openedSettings.push('location'),
    applyAppearance() {},
    hideSplashScreen() {},
    keepScreenOn: () => () => {},
    setScreenReaderFocus() {},
  };
  return system;
}
