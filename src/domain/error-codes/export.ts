export type ExportErrorCode = 'nothingToExport' | 'transectTooLarge';
