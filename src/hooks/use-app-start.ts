import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/domain/app-error';
import { deleteOrphanPhotos } from '@/operations/photos/photo-files';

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

  // The check grows with the number of photos, so the first screen does not wait for it.
  useEffect(() => {
    if (state.status === 'ready') void deleteOrphanPhotos(runtime);
  }, [runtime, state]);

  return { ...state, retry: () => setState({ status: 'starting' }) };
}
