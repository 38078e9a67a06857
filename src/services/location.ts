import type { DeviceFix } from '@/domain/fix';

export type LocationPermission = 'precise' | 'approximate' | 'denied' | 'undetermined';

export interface BackgroundUpdateOptions {
  intervalS: number;
  /** Android's foreground service notification. */
  notification: { title: string; body: string };
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns whether location services are switched on for the device. */
  isEnabled(): Promise<boolean>;
  /**
   * Starts or reconfigures the location task, whose fixes go to `AppRuntime.handleFixes` even
   * while the screen is locked.
   */
  startBackgroundUpdates(options: BackgroundUpdateOptions): Promise<void>;
  /** Does nothing if the task is not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Delivers a fix about every second in the foreground. Returns the function that stops it. */
  watchFixes(onFix: (fix: DeviceFix) => void): Promise<() => void>;
  getLastKnownFix(): Promise<DeviceFix | null>;
}
