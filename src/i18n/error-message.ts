import type { TFunction } from 'i18next';

import { toAppError, type ErrorCode } from '@/domain/app-error';

import type { Formatters } from './formatters';

/** Makes an error code without a translation a type error. */
type MessageKey<Code> = Code extends `${infer Area}.${infer Name}`
  ? `${Area}.errors.${Name}`
  : never;

/** Returns the user's message for `error`. A detail named "…Bytes" is interpolated as a size. */
export function getErrorMessage(error: unknown, t: TFunction, formatters: Formatters): string {
  const { code, details } = toAppError(error);
  const values = Object.entries(details).map(([name, value]) => [
    name,
    typeof value === 'number' && name.endsWith('Bytes') ? formatters.formatBytes(value) : value,
  ]);
  const key = code.replace('.', '.errors.') as MessageKey<ErrorCode>;
  return t(key, { replace: Object.fromEntries(values), count: details.count as number });
}
