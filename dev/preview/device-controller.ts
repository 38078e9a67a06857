import { DEFAULT_AVAILABLE_BYTES } from '../fakes/memory-files';
import type { BrowserServices } from './browser-services';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from './device-settings';

const ACCURACY_M_BY_SIGNAL = { strong: 4, weak: 35, poor: 120, none: 120 };

export interface DeviceController {
  getSettings(): DeviceSettings;
  updateSettings(changes: Partial<DeviceSettings>): void;
}

/** Applies the stored settings to the fakes, and stores them again when the page closes. */
export function createDeviceController(services: BrowserServices): DeviceController {
  const { clock, files, location, photos } = services;
  let settings: DeviceSettings = {
    ...DEFAULT_DEVICE_SETTINGS,
    ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
  };

  function applySettings(): void {
    clock.setEpochMs(Date.now() + settings.clockOffsetMs);
    files.availableBytes = settings.isStorageFull ? 0 : DEFAULT_AVAILABLE_BYTES;
    location.permission = settings.locationPermission;
    location.isServiceEnabled = settings.isLocationEnabled;
    location.hasSignal = settings.signal !== 'none';
    location.accuracyM = ACCURACY_M_BY_SIGNAL[settings.signal];
    location.position = settings.position;
    photos.isCameraAllowed = settings.isCameraAllowed;
    photos.isGalleryAllowed = settings.isGalleryAllowed;
  }

  function getSettings(): DeviceSettings {
    return {
      ...settings,
      locationPermission: location.permission,
      position: location.position,
      clockOffsetMs: clock.getEpochMs() - Date.now(),
    };
  }

  applySettings();
  window.addEventListener('pagehide', () =>
    localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(getSettings())),
  );
  return {
    getSettings,
    updateSettings(changes) {
      settings = { ...getSettings(), ...changes };
      applySettings();
      // On a phone, the app returns to the foreground after a change in the system settings.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
