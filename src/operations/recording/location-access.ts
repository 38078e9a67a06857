import { AppError } from '@/domain/app-error';
import type { LocationAccess, LocationProblem } from '@/domain/location-access';
import type { LocationService } from '@/services/location';

import type { AppContext } from '../context';
import { updateLocationTask } from './location-task';
import { updatePositionWatch } from './position';

/** Reads the access without a prompt, and restarts the fixes if it has come back. */
export async function refreshLocationAccess(context: AppContext): Promise<LocationAccess> {
  const { locationAccess$ } = context.stores.recording;
  // If the system does not answer, the map shows a problem until a later check succeeds.
  const access = await getLocationAccess(context.services.location).catch(() => 'denied' as const);
  const previousAccess = locationAccess$.peek();
  locationAccess$.set(access);
  await updatePositionWatch(context);
  if (previousAccess !== null && previousAccess !== access) await updateLocationTask(context);
  return access;
}

/** Shows the system's permission prompt if precise location is not yet allowed. */
export async function requestLocationAccess(context: AppContext): Promise<LocationAccess> {
  const { location } = context.services;
  if ((await location.getPermission()) !== 'precise') await location.requestPermission();
  return refreshLocationAccess(context);
}

/** Like `requestLocationAccess`, but throws unless the access is granted. */
export async function requireLocationAccess(context: AppContext): Promise<void> {
  const access = await requestLocationAccess(context);
  if (access !== 'granted') throw new AppError(`recording.location.${access}`);
}

/** Opens the system page on which the user can fix `problem`. */
export function openLocationSettings(
  { services }: AppContext,
  problem: LocationProblem,
): Promise<void> {
  return problem === 'servicesOff'
    ? services.system.openLocationSettings()
    : services.system.openAppSettings();
}

async function getLocationAccess(location: LocationService): Promise<LocationAccess> {
  // With location services off, iOS reports every app's permission as denied.
  if (!(await location.isEnabled())) return 'servicesOff';
  const permission = await location.getPermission();
  if (permission === 'precise') return 'granted';
  return permission === 'approximate' ? 'approximate' : 'denied';
}
