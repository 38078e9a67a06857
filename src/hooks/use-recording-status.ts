import { useValue } from '@legendapp/state/react';

import { getAccuracyLevel, isFreshFix } from '@/domain/fix';
import { getActiveDurationMs } from '@/domain/transect';

import { useNow } from './use-now';
import { useRecordingProblems } from './use-recording-problems';
import { useRuntime } from './use-runtime';

/** Why the open transect gains no points at the moment. */
export type IdleReason = 'paused' | 'blocked' | 'searching' | 'weakSignal';

interface RecordingStatus {
  name: string;
  elapsedMs: number;
  distanceM: number;
  /** Null without a fresh fix. */
  accuracyM: number | null;
  idleReason: IdleReason | null;
}

/** Returns the open transect's live figures, or null if none is open. It ticks every second. */
export function useRecordingStatus(): RecordingStatus | null {
  const { recording } = useRuntime().stores;
  const transect = useValue(recording.openTransect$);
  const fix = useValue(recording.liveFix$);
  const { isRecordingBlocked } = useRecordingProblems();
  const nowMs = useNow();
  if (!transect) return null;

  const accuracyM = fix && isFreshFix(fix, nowMs) ? fix.accuracyM : null;
  return {
    name: transect.name,
    elapsedMs: getActiveDurationMs(transect, nowMs) ?? 0,
    distanceM: transect.distanceM,
    accuracyM,
    idleReason: getIdleReason(transect.status === 'paused', isRecordingBlocked, accuracyM),
  };
}

function getIdleReason(
  isPaused: boolean,
  isBlocked: boolean,
  accuracyM: number | null,
): IdleReason | null {
  if (isPaused) return 'paused';
  if (isBlocked) return 'blocked';
  if (accuracyM === null) return 'searching';
  return getAccuracyLevel(accuracyM) === 'weak' ? 'weakSignal' : null;
}
