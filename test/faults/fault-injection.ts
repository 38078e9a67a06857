import {
  createTestRuntime,
  createTestServices,
  relaunchRuntime,
  type TestRuntime,
  type TestServices,
} from '../support/runtime';
import { readStoredData } from '../support/stored-data';

export const FAULT_KINDS = ['diskFull', 'kill'] as const;

type FaultKind = (typeof FAULT_KINDS)[number];
type StoredData = Awaited<ReturnType<typeof readStoredData>>;

interface Fault {
  kind: FaultKind;
  /** Writes that succeed before the fault. Infinity while the scenario is being prepared. */
  remainingWriteCount: number;
  hasOccurred: boolean;
}

/** Returns services in which one write fails. After a kill, no later write has any effect. */
function injectFault(services: TestServices, fault: Fault): TestServices {
  function countWrite() {
    if (fault.hasOccurred && fault.kind === 'kill') throw new Error('process was killed');
    if (fault.remainingWriteCount-- !== 0) return;
    fault.hasOccurred = true;
    throw new Error(
      fault.kind === 'kill' ? 'process was killed' : 'ENOSPC: no space left on device',
    );
  }

  function wrapSyncWrites(target, methodNames: string[]) {
    const methods = methodNames.map((name) => [
      name,
      (...parameters) => {
        countWrite();
        return target[name](...parameters);
      },
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  function wrapAsyncWrites(target, methodNames: string[]) {
    const wrapped = wrapSyncWrites(target, methodNames);
    const methods = methodNames.map((name) => [
      name,
      async (...parameters) => wrapped[name](...parameters),
    ]);
    return { ...target, ...Object.fromEntries(methods) };
  }

  const files = wrapAsyncWrites(services.files, [
    'createDirectory',
    'deleteDirectory',
    'openWriter',
    'moveFile',
    'deleteFile',
  ]);
  return {
    ...services,
    files: {
      ...files,
      openWriter: async (uri) => wrapSyncWrites(await files.openWriter(uri), ['write']),
    },
    database: {
      async openConnection() {
        const connection = await services.database.openConnection();
        const faulty = wrapAsyncWrites(connection, ['execute', 'run']);
        // SQLite rolls back the transaction of a killed process at the next open.
        return {
          ...faulty,
          execute: (sql) => (sql === 'ROLLBACK' ? connection : faulty).execute(sql),
        };
      },
    },
    keyValueStore: wrapSyncWrites(services.keyValueStore, ['setString', 'remove']),
    documents: wrapAsyncWrites(services.documents, ['copyToStorage']),
    photos: wrapAsyncWrites(services.photos, ['encodeJpeg', 'copyToGallery']),
  };
}

interface FaultOutcome {
  before: StoredData;
  /** After the fault and a relaunch. */
  after: StoredData;
  /** The action resolved and its process was still running, so the user saw a success. */
  hasSucceeded: boolean;
  runtime: TestRuntime;
}

/** Stores the initial data and returns the action whose writes will fail. */
type PrepareScenario = (runtime: TestRuntime) => Promise<() => Promise<unknown>>;

/**
 * Runs the scenario once for each of its writes, failing that write, and once without a fault.
 * After each run it relaunches the app and asserts that the storage is consistent.
 */
export async function failEachWrite(kind: FaultKind, prepareScenario: PrepareScenario) {
  const outcomes: FaultOutcome[] = [];
  let fault: Fault;
  do {
    fault = { kind, remainingWriteCount: Infinity, hasOccurred: false };
    const services = await createTestServices();
    const faultyRuntime = await createTestRuntime(injectFault(services, fault));
    const runAction = await prepareScenario(faultyRuntime);
    const before = await readStoredData(faultyRuntime);
    fault.remainingWriteCount = outcomes.length;
    const [{ status }] = await Promise.allSettled([runAction()]);
    fault.remainingWriteCount = Infinity;

    const runtime = await relaunchRuntime({ services });
    const after = await readStoredData(runtime);
    await expectConsistentStorage(runtime, after);
    const wasKilled = kind === 'kill' && fault.hasOccurred;
    outcomes.push({ before, after, hasSucceeded: status === 'fulfilled' && !wasKilled, runtime });
  } while (fault.hasOccurred);
  expect(outcomes.length).toBeGreaterThan(3);
  expect(outcomes.at(-1).hasSucceeded).toBe(true);
  return outcomes;
}

async function expectConsistentStorage(runtime: TestRuntime, { photos, photoFiles }: StoredData) {
  const runPragma = (name) =>
    runtime.database.read((connection) => connection.query(`PRAGMA ${name}`));
  expect(await runPragma('integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await runPragma('foreign_key_check')).toEqual([]);

  const draftPhotos = runtime.stores.find.draft$.peek()?.addedPhotos ?? [];
  const referencedPaths = new Set([...photos, ...draftPhotos].map(({ fileUri }) => fileUri));
  expect(new Set(Object.keys(photoFiles).map((name) => `photos/${name}`))).toEqual(referencedPaths);
  expect(Object.values(photoFiles)).not.toContain('');
}
