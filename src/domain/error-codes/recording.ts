import type { LocationProblem } from '../location-access';

export type RecordingErrorCode =
  `location.${LocationProblem}` | 'transectAlreadyOpen' | 'transectFinished';
