import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { useDraftRequest } from '@/hooks/use-draft-request';
import type { DraftRequest } from '@/operations/finds/draft';

import { DraftConflict } from './draft-conflict';
import { FindForm } from './find-form';
import { FindNotFound } from './find-not-found';

/** The screen of both form routes. */
export function FindFormScreen({ request }: { request: DraftRequest }): ReactNode {
  const { opened, continueDraft, replaceDraft, ...query } = useDraftRequest(request);
  if (query.error?.code === 'common.recordNotFound') return <FindNotFound />;
  if (!opened) {
    return (
      <Screen kind="form">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { draft, origin, records } = opened;
  if (origin !== 'conflict') {
    return <FindForm initialDraft={draft} records={records} isRestored={origin === 'continued'} />;
  }
  return (
    <DraftConflict
      draft={draft}
      onContinue={() => continueDraft(draft.findId)}
      onDiscard={() => replaceDraft(draft.findId)}
    />
  );
}
