export type BackupErrorCode =
  | 'damagedRecords'
  | 'kmzPicked'
  | 'missingVolume'
  | 'mixedBackups'
  | 'notBackup'
  | 'recordingInProgress'
  | 'recordsChanged'
  | 'versionTooNew';
