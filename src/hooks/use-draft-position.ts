import { useValue } from '@legendapp/state/react';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FindDraft } from '@/domain/find-draft';
import type { LocationProblem } from '@/domain/location-access';
import { locateDraft, type LocateOutcome } from '@/operations/finds/locate-draft';
import { requestLocationAccess } from '@/operations/recording/location-access';
import { watchPosition } from '@/operations/recording/position';

import { useAction } from './use-action';
import { useConfirm } from './use-confirm';
import { useRuntime } from './use-runtime';

export interface PositionSearch {
  status: 'searching' | LocateOutcome;
  /** Why the running search can get no fix. */
  accessProblem: LocationProblem | null;
  refresh: () => void;
  cancelRefresh: () => void;
}

/** Searches for a position while the draft has none, and again on `refresh`. */
export function useDraftPosition({ findId, isNew, position }: FindDraft): PositionSearch {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const access = useValue(runtime.stores.recording.locationAccess$);
  const [status, setStatus] = useState<PositionSearch['status']>(
    position ? 'located' : 'searching',
  );
  const isSearching = status === 'searching' || status === 'noFix';
  const isAccessGranted = access === 'granted';

  // The receiver stays on for a new find, so that a refresh takes a newer fix at once.
  useEffect(() => (isNew ? watchPosition(runtime) : undefined), [runtime, isNew]);

  const accessRequest = useAction(() => requestLocationAccess(runtime));
  const requestAccess = useEffectEvent(accessRequest.run);
  useEffect(() => {
    if (isSearching) requestAccess();
  }, [isSearching]);

  // The timeout starts with the access, so that time spent on the permission prompt is not counted.
  useEffect(() => {
    if (isSearching && isAccessGranted) return locateDraft(runtime, findId, setStatus);
  }, [runtime, findId, isSearching, isAccessGranted]);

  const refresh = useAction(async () => {
    const isConfirmed =
      isNew ||
      (await requestConfirmation({
        title: t('find.position.moveTitle'),
        message: t('find.position.moveMessage'),
        confirmLabel: t('find.position.moveConfirm'),
      }));
    if (isConfirmed) setStatus('searching');
  });

  return {
    status,
    accessProblem: isSearching && !accessRequest.isPending && access !== 'granted' ? access : null,
    refresh: refresh.run,
    cancelRefresh: () => setStatus('located'),
  };
}
