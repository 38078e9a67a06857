import type { HostInstance } from 'react-native';

import type { Settings } from '@/domain/settings';

/** Small synchronous storage that belongs to this device and is not backed up. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
}

export interface Clock {
  getEpochMs(): number;
  /** Returns the device's UTC offset at `epochMs`, positive east of Greenwich. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export interface Haptics {
  play(feedback: 'success' | 'warning' | 'selection'): void;
}

export interface SystemService {
  readonly appVersion: string;
  /** Returns the user's BCP 47 language tags in preference order, with their scripts. */
  getLanguageTags(): string[];
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the page that switches location services on, or the nearest that the system allows. */
  openLocationSettings(): Promise<void>;
  /** Applies the appearance to native views: the root background, the keyboard and pickers. */
  applyAppearance(appearance: Settings['appearance'], backgroundColor: string): void;
  hideSplashScreen(): void;
  /** Stops the screen from locking by itself. Returns the function that allows it again. */
  keepScreenOn(): () => void;
  setScreenReaderFocus(view: HostInstance): void;
}
