import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/services/system';

/**
 * A JSON value under one key of the key-value store. None of them is a record, so no method throws:
 * a failed write must not fail the operation around it.
 */
export interface StoredValue<Value> {
  /** Returns null if the key is absent or its value does not match the schema. */
  read(store: KeyValueStore): Value | null;
  /** Returns whether the value was written. */
  write(store: KeyValueStore, value: Value): boolean;
  remove(store: KeyValueStore): void;
}

export function defineStoredValue<Value>(key: string, schema: ZodType<Value>): StoredValue<Value> {
  return {
    read(store) {
      try {
        return schema.safeParse(JSON.parse(store.getString(key) ?? 'null')).data ?? null;
      } catch {
        return null;
      }
    },
    write: (store, value) => tryChange(() => store.setString(key, JSON.stringify(value))),
    remove: (store) => void tryChange(() => store.remove(key)),
  };
}

/** Returns whether `change` succeeded. */
function tryChange(change: () => void): boolean {
  try {
    change();
    return true;
  } catch {
    return false;
  }
}
