import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { toAppError, type AppError } from '@/domain/app-error';
import type { AppContext } from '@/operations/context';

import { useRuntime } from './use-runtime';

export interface RecordQuery<Data> {
  /** Undefined until the first answer. During a reload, and after a failed one, the last answer. */
  data: Data | undefined;
  error: AppError | null;
  /** True while `data` does not yet reflect the current input and records. */
  isLoading: boolean;
  reload: () => void;
}

interface Answer<Data> {
  requestKey: string;
  data: Data | undefined;
  error: AppError | null;
}

/**
 * Runs a read operation, and again when `input` (compared as JSON) or the records change. A screen
 * that is not focused postpones the reload until it is.
 */
export function useRecordQuery<Data, Input extends unknown[]>(
  operation: (context: AppContext, ...input: Input) => Promise<Data>,
  ...input: Input
): RecordQuery<Data> {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const revision = useValue(runtime.stores.recordRevision$);
  const [reloadCount, setReloadCount] = useState(0);
  const [answer, setAnswer] = useState<Answer<Data> | null>(null);

  const requestKey = JSON.stringify([revision, reloadCount, input]);
  const isLoading = answer?.requestKey !== requestKey;
  const shouldLoad = isLoading && (isFocused || answer === null);
  const loadData = useEffectEvent(() => operation(runtime, ...input));

  useEffect(() => {
    if (!shouldLoad) return;
    let isStale = false;
    loadData().then(
      (data) => {
        if (!isStale) setAnswer({ requestKey, data, error: null });
      },
      (error: unknown) => {
        if (!isStale)
          setAnswer((last) => ({ requestKey, data: last?.data, error: toAppError(error) }));
      },
    );
    return () => {
      isStale = true;
    };
  }, [shouldLoad, requestKey]);

  return {
    data: answer?.data,
    error: isLoading ? null : (answer?.error ?? null),
    isLoading,
    reload: () => setReloadCount((count) => count + 1),
  };
}
