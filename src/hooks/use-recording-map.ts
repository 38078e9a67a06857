import { useValue } from '@legendapp/state/react';
import { useEffect, useRef, useState } from 'react';

import type { AppError } from '@/domain/app-error';
import type { Find } from '@/domain/find';
import type { Route } from '@/domain/route';
import { MS_PER_SECOND } from '@/domain/timestamp';
import { refreshLocationAccess } from '@/operations/recording/location-access';
import { loadGuideRoute, loadTransectFinds } from '@/operations/recording/map-records';
import { watchPosition } from '@/operations/recording/position';
import { pauseTransect, resumeTransect } from '@/operations/recording/transect-status';

import { useAction } from './use-action';
import { useIsForeground } from './use-is-foreground';
import { useRecordQuery } from './use-record-query';
import { useRuntime } from './use-runtime';

const ACCESS_CHECK_INTERVAL_MS = 5 * MS_PER_SECOND;
const DOUBLE_TAP_INTERVAL_MS = 500;

interface RecordingMap {
  finds: Find[] | undefined;
  findsError: AppError | null;
  guideRoute: Route | undefined;
  isPaused: boolean;
  togglePause: () => void;
}

/** The map's data and actions. None of it changes with a fix or with the clock. */
export function useRecordingMap(transectId: string): RecordingMap {
  const runtime = useRuntime();
  const isPaused = useValue(
    () => runtime.stores.recording.openTransect$.get()?.status === 'paused',
  );
  const findsQuery = useRecordQuery(loadTransectFinds, transectId);
  const guideRoute = useGuideRoute(transectId);
  usePositionWatch();

  const lastToggleMsRef = useRef(0);
  const togglePause = useAction(async () => {
    // Pause and Resume share a button, so the second tap of a double tap would undo the first.
    const nowMs = runtime.services.clock.getEpochMs();
    if (Math.abs(nowMs - lastToggleMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleMsRef.current = nowMs;
    await (isPaused ? resumeTransect(runtime) : pauseTransect(runtime));
    runtime.services.haptics.play('selection');
  });

  return {
    finds: findsQuery.data,
    findsError: findsQuery.error,
    guideRoute,
    isPaused,
    togglePause: togglePause.run,
  };
}

/** Loads once, since `useRecordQuery` would read the earlier visit's points after every find. */
function useGuideRoute(transectId: string): Route | undefined {
  const runtime = useRuntime();
  const [guideRoute, setGuideRoute] = useState<Route>();
  useEffect(() => {
    // A failed read also fails the query for the finds, which reports it.
    loadGuideRoute(runtime, transectId).then(setGuideRoute, () => undefined);
  }, [runtime, transectId]);
  return guideRoute;
}

function usePositionWatch(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  useEffect(() => watchPosition(runtime), [runtime]);

  useEffect(() => {
    if (!isForeground) return;
    // Android's quick settings switch location off without any event reaching the app.
    const timer = setInterval(() => void refreshLocationAccess(runtime), ACCESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, isForeground]);
}
