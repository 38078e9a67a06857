import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/domain/task-monitor';

import { useAction, type Action } from './use-action';
import { useRuntime } from './use-runtime';

export interface TaskProgress {
  isPending: boolean;
  fraction: number;
  cancel: () => void;
}

export interface Task<Arguments extends unknown[]> extends Action<Arguments>, TaskProgress {
  /** The last run was cancelled before it finished. */
  wasCancelled: boolean;
}

/** Like `useAction` with inline errors, for a long operation. Unmounting cancels it. */
export function useTask<Arguments extends unknown[]>(
  task: (options: TaskOptions, ...taskArguments: Arguments) => Promise<unknown>,
): Task<Arguments> {
  const { system } = useRuntime().services;
  const controllerRef = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);
  const [wasCancelled, setWasCancelled] = useState(false);

  const action = useAction(
    async (...taskArguments: Arguments) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setFraction(0);
      setWasCancelled(false);
      // Whole percents, so that a task renders at most 100 times.
      const onProgress = (value: number): void => setFraction(Math.floor(value * 100) / 100);
      await task({ signal: controller.signal, onProgress }, ...taskArguments).catch(
        (error: unknown) => {
          setWasCancelled(controller.signal.aborted);
          throw error;
        },
      );
    },
    { errorDisplay: 'inline' },
  );

  // A locked screen would suspend the task: iOS stops the app, and Android stops its timers.
  useEffect(
    () => (action.isPending ? system.keepScreenOn() : undefined),
    [action.isPending, system],
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...action, fraction, wasCancelled, cancel: () => controllerRef.current?.abort() };
}
