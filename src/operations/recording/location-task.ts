import type { AppContext } from '../context';

/** The track filter applies longer intervals, so that a moving surveyor's turns are not cut. */
const MAX_REQUEST_INTERVAL_S = 5;

/**
 * Starts, reconfigures or stops the location task to match the store and the settings. It never
 * rejects: the status change is already saved, so a failure is shown on the map instead.
 */
export function updateLocationTask(context: AppContext): Promise<void> {
  const { receiver, openTransect$, hasLocationTaskFailed$ } = context.stores.recording;
  return receiver.enqueueTask(async () => {
    try {
      await applyLocationTask(context);
      hasLocationTaskFailed$.set(false);
    } catch {
      // A task that failed to stop is stopped again by its next fix.
      hasLocationTaskFailed$.set(openTransect$.peek()?.status === 'active');
    }
  });
}

async function applyLocationTask({ services, stores, i18n }: AppContext): Promise<void> {
  const transect = stores.recording.openTransect$.peek();
  if (transect?.status !== 'active') return services.location.stopBackgroundUpdates();
  if (stores.recording.locationAccess$.peek() !== 'granted') return;
  await services.location.startBackgroundUpdates({
    intervalS: Math.min(stores.settings$.gpsIntervalS.peek(), MAX_REQUEST_INTERVAL_S),
    notification: { title: i18n.t('recording.notificationTitle'), body: transect.name },
  });
}
