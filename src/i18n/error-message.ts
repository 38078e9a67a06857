import type { ParseKeys, TFunction } from 'i18next';

import { toAppError } from '@/domain/app-error';

import type { Formatters } from './formatters';

/** Returns the user's message for `error`. A detail named "…Bytes" is interpolated as a size. */
export function getErrorMessage(error: unknown, t: TFunction, formatters: Formatters): string {
  const { code, details } = toAppError(error);
  const values = Object.entries(details).map(([name, value]) => [
    name,
    typeof value === 'number' && name.endsWith('Bytes') ? formatters.formatBytes(value) : value,
  ]);
  const key = code.replace('.', '.errors.') as ParseKeys;
  return t(key, { replace: Object.fromEntries(values), count: details.count as number });
}
