import { useEffect } from 'react';
import { AppState } from 'react-native';

import { enterBackground, enterForeground } from '@/operations/recording/sync-recording';

import { useRuntime } from './use-runtime';

/** Tells the recorder when the app is in the foreground. */
export function useRecordingLifecycle(): void {
  const runtime = useRuntime();

  useEffect(() => {
    // iOS can launch the app in the background, with its screens.
    if (AppState.currentState === 'background') void enterBackground(runtime);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void enterForeground(runtime);
      if (state === 'background') void enterBackground(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);
}
