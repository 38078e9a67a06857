import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/operations/settings';

import { useAction, type Action } from './use-action';
import { useRuntime } from './use-runtime';

/** Returns the action that stores changed settings and then calls `onSaved`. */
export function useSaveSettings(onSaved?: () => void): Action<[changes: Partial<Settings>]> {
  const runtime = useRuntime();
  return useAction(async (changes: Partial<Settings>) => {
    await updateSettings(runtime, changes);
    runtime.services.haptics.play('selection');
    onSaved?.();
  });
}
