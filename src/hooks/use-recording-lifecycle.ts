import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { enterBackground, enterForeground } from '@/operations/recording/sync-recording';

import { useRuntime } from './use-runtime';

/** Reopens the open transect at launch, and tells the recorder when the app is in the foreground. */
export function useRecordingLifecycle(): void {
  const runtime = useRuntime();
  const [launchPathname] = useState(usePathname());

  useEffect(() => {
    // Any other path comes from a file or a link, which the user asked to see.
    if (launchPathname === '/' && runtime.stores.recording.openTransect$.peek()) {
      router.push('/map');
    }
  }, [runtime, launchPathname]);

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
