import type { DeviceFix, Fix } from '@/domain/fix';

import type { AppContext } from '../context';
import { convertDeviceFixes, createClockCalibrator } from './device-fixes';

/**
 * Keeps `liveFix$` current until the returned function is called. All callers share one
 * subscription, which runs only in the foreground and with location access.
 */
export function watchPosition(context: AppContext): () => void {
  const { receiver } = context.stores.recording;
  receiver.watcherCount += 1;
  void updatePositionWatch(context);
  return () => {
    receiver.watcherCount -= 1;
    void updatePositionWatch(context);
  };
}

/** Starts or stops the shared subscription to match the store. */
export function updatePositionWatch(context: AppContext): Promise<void> {
  const { receiver, isForeground$, locationAccess$ } = context.stores.recording;
  return receiver.enqueueTask(async () => {
    if (receiver.watcherCount > 0 && isForeground$.peek() && locationAccess$.peek() === 'granted') {
      // A refused subscription shows as "Searching", and the next access check tries again.
      receiver.stopWatching ??= await subscribeToFixes(context).catch(() => null);
    } else {
      receiver.stopWatching?.();
      receiver.stopWatching = null;
    }
  });
}

function subscribeToFixes(context: AppContext): Promise<() => void> {
  const calibrateClock = createClockCalibrator(context);
  return context.services.location.watchFixes((deviceFix: DeviceFix) => {
    calibrateClock(deviceFix);
    void convertDeviceFixes(context, [deviceFix]).then((fixes) => updateLiveFix(context, fixes));
  });
}

/** Sets `liveFix$` to the newest of `fixes`, unless it already holds a newer one. */
export function updateLiveFix(context: AppContext, fixes: readonly Fix[]): void {
  context.stores.recording.liveFix$.set(selectNewestFix(context, fixes));
}

/** Returns the newer of the live fix and the system's cached fix, whatever its age. */
export async function getLastKnownFix(context: AppContext): Promise<Fix | null> {
  // The system rejects this call without permission, and the live fix is then all that is known.
  const cachedFix = await context.services.location.getLastKnownFix().catch(() => null);
  return selectNewestFix(context, await convertDeviceFixes(context, cachedFix ? [cachedFix] : []));
}

/** Returns the newest of the live fix and `fixes`, none of which it dates later than now. */
function selectNewestFix({ services, stores }: AppContext, fixes: readonly Fix[]): Fix | null {
  const nowMs = services.clock.getEpochMs();
  let newestFix = stores.recording.liveFix$.peek();
  for (const fix of fixes) {
    const epochMs = Math.min(fix.epochMs, nowMs);
    // A live fix is in the future only after the clock was set back, so any later arrival is newer.
    if (!newestFix || newestFix.epochMs > nowMs || epochMs >= newestFix.epochMs) {
      newestFix = { ...fix, epochMs };
    }
  }
  return newestFix;
}
