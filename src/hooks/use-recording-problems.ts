import { useValue } from '@legendapp/state/react';

import type { ErrorCode } from '@/domain/app-error';
import type { LocationProblem } from '@/domain/location-access';

import { useRuntime } from './use-runtime';

interface RecordingProblems {
  locationProblem: LocationProblem | null;
  writeErrorCode: ErrorCode | null;
  hasLocationTaskFailed: boolean;
  /** Any of the above. */
  isRecordingBlocked: boolean;
}

export function useRecordingProblems(): RecordingProblems {
  const { recording } = useRuntime().stores;
  const access = useValue(recording.locationAccess$);
  const writeErrorCode = useValue(recording.writeErrorCode$);
  const hasLocationTaskFailed = useValue(recording.hasLocationTaskFailed$);
  const locationProblem = access === 'granted' ? null : access;
  return {
    locationProblem,
    writeErrorCode,
    hasLocationTaskFailed,
    isRecordingBlocked: Boolean(locationProblem ?? writeErrorCode ?? hasLocationTaskFailed),
  };
}
