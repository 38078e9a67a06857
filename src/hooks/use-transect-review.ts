import { useValue } from '@legendapp/state/react';

import type { Effort } from '@/domain/statistics';
import { MS_PER_SECOND } from '@/domain/timestamp';
import { getActiveDurationMs, type Transect } from '@/domain/transect';
import { loadTransectReview, type TransectReview } from '@/operations/review/load-transect-review';

import { useLiveTransect } from './use-live-transect';
import { useNow } from './use-now';
import { useRecordQuery, type RecordQuery } from './use-record-query';
import { useRuntime } from './use-runtime';

const EFFORT_REFRESH_INTERVAL_MS = 10 * MS_PER_SECOND;

/** The stored review, with the current length and route if the transect is open. */
export function useTransectReview(transectId: string): RecordQuery<TransectReview | null> {
  const query = useRecordQuery(loadTransectReview, transectId);
  const live = useLiveTransect(transectId);
  if (!query.data || !live) return query;
  return { ...query, data: { ...query.data, transect: live.transect, routePreview: live.route } };
}

/** Returns the effort up to now, without an interruption that the user has not yet answered. */
export function useEffort(transect: Transect): Effort {
  const interruptionMs = useValue(useRuntime().stores.recording.interruptionMs$);
  const durationMs = getActiveDurationMs(transect, useNow(EFFORT_REFRESH_INTERVAL_MS));
  const { distanceM, observerCount, status } = transect;
  const excludedMs = status === 'finished' ? 0 : interruptionMs;
  const activeDurationMs = durationMs === null ? null : Math.max(0, durationMs - excludedMs);
  return { distanceM, observerCount, activeDurationMs };
}
