import type { ZodType } from 'zod';

import { AppError } from '@/domain/app-error';

export function encodeJsonEntry(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Throws `backup.damagedRecords` unless `bytes` is JSON that matches `schema`. */
export function decodeJsonEntry<Value>(bytes: Uint8Array, schema: ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new AppError('backup.damagedRecords', {}, { cause });
  }
}
