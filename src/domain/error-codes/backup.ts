export type BackupErrorCode = 'versionTooNew';
