import { useValue } from '@legendapp/state/react';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { FindDraft } from '@/domain/find-draft';
import { discardDraft, getDraft } from '@/operations/finds/draft';

import { goBack } from './navigation';
import { useLeaveGuard } from './use-leave-guard';
import { useRuntime } from './use-runtime';

/**
 * Ties the draft to the screen: leaving discards it, after a question if that loses anything.
 * Returns its current state, or its last one while the screen closes, and the guard's `allowLeave`.
 */
export function useOpenDraft(
  initialDraft: FindDraft,
  isAddingPhotos: boolean,
): { draft: FindDraft; allowLeave: () => void } {
  const { findId } = initialDraft;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const currentDraft = useValue(runtime.stores.find.draft$);
  const [draft, setDraft] = useState(initialDraft);
  const isOpen = currentDraft?.findId === findId;
  if (isOpen && currentDraft !== draft) setDraft(currentDraft);

  const hasChanges = isOpen && (draft.isChanged || isAddingPhotos);
  const allowLeave = useLeaveGuard(hasChanges, () => discardDraft(runtime, findId));

  // Not on unmount: Android unmounts the app behind the camera, and the draft must outlive that.
  useEffect(() => {
    if (hasChanges) return;
    return navigation.addListener('beforeRemove', () => void discardDraft(runtime, findId));
  }, [navigation, runtime, findId, hasChanges]);

  // A second form above this one has saved or replaced the draft, so nothing is left to edit.
  useEffect(() => {
    if (isFocused && !getDraft(runtime, findId)) goBack();
  }, [isFocused, runtime, findId]);

  return { draft, allowLeave };
}
