import type { Coordinate } from '@/domain/geodesy';
import type { LocationPermission } from '@/services/location';

import { DEFAULT_POSITION } from '../fakes/location';

/** The name of the window that runs the app. Any other window shows the frame and the panel. */
export const PHONE_WINDOW_NAME = 'phone';
export const DEVICE_SETTINGS_KEY = 'preview.device';

/** The state of the fake phone that the control panel sets and that survives a reload. */
export interface DeviceSettings {
  movement: 'walk' | 'drive' | 'still';
  /** Simulated seconds per real second while the app receives fixes. */
  timeScale: number;
  signal: 'strong' | 'weak' | 'poor' | 'none';
  locationPermission: LocationPermission;
  isLocationEnabled: boolean;
  isCameraAllowed: boolean;
  isGalleryAllowed: boolean;
  isStorageFull: boolean;
  position: Coordinate;
  /** The fake clock's lead over the browser's clock. */
  clockOffsetMs: number;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  movement: 'walk',
  timeScale: 5,
  signal: 'strong',
  locationPermission: 'undetermined',
  isLocationEnabled: true,
  isCameraAllowed: true,
  isGalleryAllowed: true,
  isStorageFull: false,
  position: DEFAULT_POSITION,
  clockOffsetMs: 0,
};

/** Those of a phone with a camera cutout and a home indicator, in dp. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
