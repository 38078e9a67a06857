export type TransferErrorCode =
  | 'archiveTooLarge'
  | 'damagedArchive'
  | 'encryptedArchive'
  | 'entryTooLarge'
  | 'fileTooLarge'
  | 'saveFailed'
  | 'unreadableFile';
