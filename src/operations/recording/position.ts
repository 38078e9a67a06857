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
export function updateLiveFix({ services, stores }: AppContext, fixes: readonly Fix[]): void {
  const { liveFix$ } = stores.recording;
  const nowMs = services.clock.getEpochMs();
  let newestFix = liveFix$.peek();
  for (const fix of fixes) {
    // A live fix from the future would stay newest and fresh for as long as it is ahead.
    const epochMs = Math.min(fix.epochMs, nowMs);
    if (!newestFix || epochMs >= Math.min(newestFix.epochMs, nowMs))
      newestFix = { ...fix, epochMs };
  }
  liveFix$.set(newestFix);
}

/** Returns the newer of the live fix and the system's cached fix, whatever its age. */
export async function getLastKnownFix(context: AppContext): Promise<Fix | null> {
  // The system rejects this call without permission, and the live fix is then all that is known.
  const cachedFix = await context.services.location.getLastKnownFix().catch(() => null);
  if (cachedFix) updateLiveFix(context, await convertDeviceFixes(context, [cachedFix]));
  return context.stores.recording.liveFix$.peek();
}
