import { clear, delMany, entries, setMany } from 'idb-keyval';
import type { Database, SqlJsStatic } from 'sql.js';

import type { FileEntries } from '../fakes/memory-files';
import { createBlob, readBlob } from './browser-files';

const DATABASE_KEY = 'database';
const MIN_SAVE_INTERVAL_MS = 250;
/** A large database is saved less often, so that exporting it blocks a tenth of the time at most. */
const INTERVAL_PER_SAVE_DURATION = 10;

/** The fake phone's database and files, mirrored to IndexedDB so that they survive a reload. */
export interface BrowserStorage {
  sqlite: Database;
  fileEntries: FileEntries;
  /** Stores what changed since the last call. It also runs on a timer. */
  save(): Promise<void>;
}

function getValue(sqlite: Database, sql: string): unknown {
  return sqlite.exec(sql)[0]?.values[0]?.[0];
}

/**
 * Returns the database file, or null during a transaction. `sqlite.export()` would reopen the
 * app's connection and lose its pragmas and temporary tables, so a copy is exported.
 */
function exportDatabase(sqlJs: SqlJsStatic, sqlite: Database): Uint8Array | null {
  const copy = new sqlJs.Database();
  try {
    sqlite.run(`VACUUM INTO '${getValue(copy, 'SELECT file FROM pragma_database_list')}'`);
    return copy.export();
  } catch (error) {
    if (String(error).includes('within a transaction')) return null;
    throw error;
  } finally {
    copy.close();
  }
}

/** Contents are stored as Blobs, to which IndexedDB's size limit for one value does not apply. */
function storeEntries(changedEntries: [string, Uint8Array[]][]): Promise<void> {
  return setMany(changedEntries.map(([key, chunks]) => [key, createBlob(chunks)]));
}

async function readStoredEntries(): Promise<FileEntries> {
  const storedEntries: FileEntries = new Map();
  for (const [key, blob] of await entries<string, Blob>())
    storedEntries.set(key, [await readBlob(blob)]);
  return storedEntries;
}

export async function openBrowserStorage(sqlJs: SqlJsStatic): Promise<BrowserStorage> {
  const fileEntries: FileEntries = await readStoredEntries();
  const sqlite = new sqlJs.Database(fileEntries.get(DATABASE_KEY)?.[0]);
  fileEntries.delete(DATABASE_KEY);
  const getRevision = (): unknown =>
    getValue(sqlite, "SELECT total_changes() || '.' || user_version FROM pragma_user_version");
  const listLastChunks = (): Map<string, Uint8Array | undefined> =>
    new Map([...fileEntries].map(([uri, chunks]) => [uri, chunks.at(-1)]));
  let savedRevision = getRevision();
  let savedLastChunks = listLastChunks();

  async function save(): Promise<void> {
    const changedEntries = [...fileEntries].filter(
      ([uri, chunks]) => !savedLastChunks.has(uri) || savedLastChunks.get(uri) !== chunks.at(-1),
    );
    const deletedUris = [...savedLastChunks.keys()].filter((uri) => !fileEntries.has(uri));
    if (getRevision() !== savedRevision) {
      const databaseFile = exportDatabase(sqlJs, sqlite);
      if (!databaseFile) return;
      changedEntries.push([DATABASE_KEY, [databaseFile]]);
    }
    savedRevision = getRevision();
    savedLastChunks = listLastChunks();
    await Promise.all([storeEntries(changedEntries), delMany(deletedUris)]);
  }

  async function saveRepeatedly(): Promise<void> {
    const startMs = performance.now();
    const pendingSave = save();
    const intervalMs = (performance.now() - startMs) * INTERVAL_PER_SAVE_DURATION;
    await pendingSave;
    setTimeout(saveRepeatedly, Math.max(MIN_SAVE_INTERVAL_MS, intervalMs));
  }

  void saveRepeatedly();
  return { sqlite, fileEntries, save };
}

/** Erases the fake phone. The app must not be running, or it would store its state again. */
export async function clearBrowserStorage(): Promise<void> {
  await clear();
  localStorage.clear();
}
