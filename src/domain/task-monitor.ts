import { AppError } from './app-error';

const TIME_SLICE_MS = 30;

/** How the caller of a long operation follows and cancels it. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface TaskMonitor {
  /**
   * Await this between units of work. Once per time slice it reports `fraction` and yields to the
   * event loop, so that touches and fixes are handled. Throws `common.cancelled` after an abort.
   */
  reachCheckpoint(fraction?: number): Promise<void>;
}

export function createTaskMonitor({ signal, onProgress }: TaskOptions = {}): TaskMonitor {
  let sliceStartMs = performance.now();
  return {
    async reachCheckpoint(fraction) {
      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        if (fraction !== undefined) onProgress?.(fraction);
        // React Native's setImmediate is a microtask, so only a timer yields.
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = performance.now();
      }
      if (signal?.aborted) throw new AppError('common.cancelled');
    },
  };
}

/** Returns a monitor for one phase of a task, whose progress spans `startFraction` to `endFraction`. */
export function createPhaseMonitor(
  monitor: TaskMonitor,
  startFraction: number,
  endFraction: number,
): TaskMonitor {
  const span = endFraction - startFraction;
  return {
    reachCheckpoint: (fraction) =>
      monitor.reachCheckpoint(fraction === undefined ? undefined : startFraction + fraction * span),
  };
}
