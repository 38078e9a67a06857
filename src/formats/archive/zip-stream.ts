import type JSZip from 'jszip';

const RUN_DURATION_MS = 10;

export type ZipStream = JSZip.JSZipStreamHelper<Uint8Array>;

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Runs `stream` to its end in short runs, and awaits `onPause` between them. JSZip schedules with
 * setImmediate, a microtask in React Native, so an unpaused stream blocks touches and fixes.
 */
export async function consumeZipStream(
  stream: ZipStream,
  onChunk: (chunk: Uint8Array, fraction: number) => void,
  onPause: () => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let hasEnded = false;
  const isRunning = (): boolean => !hasEnded && errors.length === 0;

  stream
    .on('data', (chunk, { percent }) => {
      // JSZip does not catch an exception from this listener.
      try {
        if (isRunning()) onChunk(chunk, percent / 100);
      } catch (error) {
        errors.push(error);
      }
    })
    .on('error', (error) => errors.push(error))
    .on('end', () => (hasEnded = true));

  while (isRunning()) {
    stream.resume();
    // resume() takes effect after one immediate.
    await waitForImmediate();
    const pauseAtMs = performance.now() + RUN_DURATION_MS;
    do {
      await waitForImmediate();
    } while (isRunning() && performance.now() < pauseAtMs);
    stream.pause();
    await onPause();
  }
  if (errors.length > 0) throw errors[0];
}
