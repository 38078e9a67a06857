import { useEffect, useEffectEvent, useState } from 'react';

import type { AppError } from '@/domain/app-error';
import {
  discardDraft,
  openDraft,
  type DraftRequest,
  type OpenedDraft,
} from '@/operations/finds/draft';
import { loadFindFormRecords, type FindFormRecords } from '@/operations/finds/find-queries';

import { useAction } from './use-action';
import { useRuntime } from './use-runtime';

interface DraftRequestState {
  /** Null until the draft is open. */
  opened: (OpenedDraft & { records: FindFormRecords }) | null;
  error: AppError | null;
  reload: () => void;
  /** The two ways on when another find's draft is in the way. */
  continueDraft: (findId: string) => void;
  replaceDraft: (findId: string) => void;
}

/** Opens the draft that `request` names, once, when the screen mounts. */
export function useDraftRequest(request: DraftRequest): DraftRequestState {
  const runtime = useRuntime();
  const [opened, setOpened] = useState<DraftRequestState['opened']>(null);

  const open = useAction(
    async (target: DraftRequest, discardedFindId?: string) => {
      if (discardedFindId) await discardDraft(runtime, discardedFindId);
      const { draft, origin } = await openDraft(runtime, target);
      const records = await loadFindFormRecords(runtime, draft.findId, draft.transectId);
      setOpened({ draft, origin, records });
    },
    { errorDisplay: 'inline' },
  );

  const openRequestedDraft = useEffectEvent(() => open.run(request));
  useEffect(() => openRequestedDraft(), []);

  return {
    opened: open.error ? null : opened,
    error: open.error,
    reload: () => open.run(request),
    continueDraft: (findId) => open.run({ findId }),
    replaceDraft: (findId) => open.run(request, findId),
  };
}
