import { useValue } from '@legendapp/state/react';
import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { endTransect } from '@/operations/recording/transect-status';

import { useAction } from './use-action';
import { useEndConfirmation } from './use-end-confirmation';
import { useRuntime } from './use-runtime';

interface MapScreen {
  /** Undefined while the screen closes. */
  transectId: string | undefined;
  requestEnd: () => void;
}

/** Closes the map when no transect is open: to its detail after End, and to home otherwise. */
export function useMapScreen(): MapScreen {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const transectId = useValue(() => runtime.stores.recording.openTransect$.get()?.id);
  const [exitHref, setExitHref] = useState<Href>('/');
  const confirmEnd = useEndConfirmation('alone');

  const end = useAction(async () => {
    if (!(await confirmEnd())) return;
    setExitHref(`/transect/${transectId}`);
    await endTransect(runtime);
    runtime.services.haptics.play('success');
  });

  useEffect(() => {
    if (transectId === undefined && isFocused) router.dismissTo(exitHref);
  }, [transectId, isFocused, exitHref]);

  return { transectId, requestEnd: end.run };
}
