import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/domain/app-error';

import { useRuntime } from './use-runtime';

type StartState = { status: 'starting' | 'ready' } | { status: 'failed'; error: AppError };

/** Starts the runtime on mount, and again on `retry`. */
export function useAppStart(): StartState & { retry: () => void } {
  const runtime = useRuntime();
  const [state, setState] = useState<StartState>({ status: 'starting' });

  useEffect(() => {
    if (state.status !== 'starting') return;
    runtime.start().then(
      () => setState({ status: 'ready' }),
      (error: unknown) => setState({ status: 'failed', error: toAppError(error) }),
    );
  }, [runtime, state]);

  return { ...state, retry: () => setState({ status: 'starting' }) };
}
