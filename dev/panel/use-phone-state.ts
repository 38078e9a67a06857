import { useEffect, useState, type RefObject } from 'react';

import type { DeviceSettings } from '../preview/device-settings';
import type { PreviewDriver } from '../preview/driver';

const POLL_INTERVAL_MS = 400;

export interface PhoneState {
  driver: PreviewDriver;
  settings: DeviceSettings;
  epochMs: number;
  isTaskRunning: boolean;
  /** How many times the app has opened the system settings. */
  settingsOpenCount: number;
  galleryUrls: string[];
}

async function readPhoneState(frame: HTMLIFrameElement | null): Promise<PhoneState | null> {
  const driver = frame?.contentWindow?.previewDriver;
  if (!driver) return null;
  const { clock, files, location, photos, system } = driver.services;
  return {
    driver,
    settings: driver.getSettings(),
    epochMs: clock.getEpochMs(),
    isTaskRunning: location.backgroundUpdates !== null,
    settingsOpenCount: system.openedSettings.length,
    galleryUrls: (await photos.listGallery()).map((uri) => files.getImageSource(uri).uri),
  };
}

/** Returns the fake phone's state, null while the app loads, and a function that reads it again. */
export function usePhoneState(
  frameRef: RefObject<HTMLIFrameElement | null>,
): [PhoneState | null, () => void] {
  const [phone, setPhone] = useState<PhoneState | null>(null);
  useEffect(() => {
    const timer = setInterval(
      () => readPhoneState(frameRef.current).then(setPhone),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [frameRef]);
  return [phone, () => void readPhoneState(frameRef.current).then(setPhone)];
}
