export type BackupErrorCode =
  | 'confirmationOutdated'
  | 'damagedRecords'
  | 'kmzPicked'
  | 'missingVolume'
  | 'mixedBackups'
  | 'notBackup'
  | 'recordingInProgress'
  | 'recordsChanged'
  | 'versionTooNew';
