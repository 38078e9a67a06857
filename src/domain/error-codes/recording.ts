export type RecordingErrorCode = 'transectAlreadyOpen';
