export type ExportErrorCode = 'nothingToExport';
