import { useRef, useState } from 'react';

import { toAppError, type AppError } from '@/domain/app-error';

import { useErrorMessage } from './use-error-message';
import { useToast } from './use-toast';

export interface Action<Arguments extends unknown[]> {
  /** Starts the task, unless it is already running. */
  run: (...taskArguments: Arguments) => void;
  isPending: boolean;
  /** The failure of the last run. A cancellation is not a failure. */
  error: AppError | null;
}

interface ActionOptions {
  /** With `inline`, the caller renders `error`, so no toast is shown. */
  errorDisplay?: 'toast' | 'inline';
}

/** Wraps a task that the user starts: a double tap runs it once, and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast' }: ActionOptions = {},
): Action<Arguments> {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // State updates only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  function reportFailure(failure: AppError): void {
    if (failure.code === 'common.cancelled') return;
    setError(failure);
    if (errorDisplay === 'toast') showToast({ message: getErrorMessage(failure), tone: 'error' });
  }

  async function runTask(taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await task(...taskArguments);
    } catch (thrown) {
      reportFailure(toAppError(thrown));
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: (...taskArguments) => void runTask(taskArguments), isPending, error };
}
