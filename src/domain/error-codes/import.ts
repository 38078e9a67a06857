export type ImportErrorCode = 'fileTooLarge';
