import type { ZodType } from 'zod';

import type { KeyValueStore } from '@/services/system';

/** A JSON value under one key of the key-value store. */
export interface StoredValue<Value> {
  /** Returns null if the key is absent or its value does not match the schema. */
  read(store: KeyValueStore): Value | null;
  write(store: KeyValueStore, value: Value): void;
  remove(store: KeyValueStore): void;
}

export function defineStoredValue<Value>(key: string, schema: ZodType<Value>): StoredValue<Value> {
  return {
    read: (store) => schema.safeParse(JSON.parse(store.getString(key) ?? 'null')).data ?? null,
    write: (store, value) => store.setString(key, JSON.stringify(value)),
    remove: (store) => store.remove(key),
  };
}
