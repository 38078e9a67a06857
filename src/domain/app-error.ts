import type { BackupErrorCode } from './error-codes/backup';
import type { ExportErrorCode } from './error-codes/export';
import type { FindErrorCode } from './error-codes/find';
import type { ImportErrorCode } from './error-codes/import';
import type { RecordingErrorCode } from './error-codes/recording';
import type { TransferErrorCode } from './error-codes/transfer';

type CommonErrorCode =
  | 'cancelled'
  | 'databaseTooNew'
  | 'databaseUnavailable'
  | 'recordNotFound'
  | 'storageFull'
  | 'unexpected';

/** The user's message for code "area.name" is the translation "area.errors.name". */
export type ErrorCode =
  | `common.${CommonErrorCode}`
  | `recording.${RecordingErrorCode}`
  | `find.${FindErrorCode}`
  | `transfer.${TransferErrorCode}`
  | `export.${ExportErrorCode}`
  | `import.${ImportErrorCode}`
  | `backup.${BackupErrorCode}`;

/** Values that the translated message interpolates. */
type ErrorDetails = Record<string, string | number>;

/** A failure with a cause that the interface can name. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.name = 'AppError';
  }
}

/** The messages of SQLite, Android and iOS for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/** Classifies `error`. One that has no known cause gets `fallbackCode`. */
export function toAppError(
  error: unknown,
  fallbackCode: ErrorCode = 'common.unexpected',
  details: ErrorDetails = {},
): AppError {
  if (error instanceof AppError) return error;
  const code = STORAGE_FULL_PATTERN.test(String(error)) ? 'common.storageFull' : fallbackCode;
  return new AppError(code, details, { cause: error });
}
