import { createLastKnownPosition, type DraftPosition } from '@/domain/find-draft';
import { FIX_TIMEOUT_MS, getFixPosition } from '@/domain/find-position';
import { isFreshFix } from '@/domain/fix';
import { isInFuture, toEpochMs } from '@/domain/timestamp';

import { getLocalTimestamp, type AppContext } from '../context';
import { getLastKnownFix, watchPosition } from '../recording/position';
import { getDraft, updateDraft } from './draft';

/**
 * - `located`: the draft has a new position.
 * - `unchanged`: no fresh fix came in time, and the draft keeps the position that it had.
 * - `noFix`: no position is known at all. The search goes on, so `located` can still follow.
 */
export type LocateOutcome = 'located' | 'unchanged' | 'noFix';

/**
 * Positions the draft of `findId` at the first fresh fix. After `FIX_TIMEOUT_MS`, a draft without
 * a position takes the last known fix instead. Returns the function that cancels the search.
 */
export function locateDraft(
  context: AppContext,
  findId: string,
  onOutcome: (outcome: LocateOutcome) => void,
): () => void {
  const { clock } = context.services;
  const { liveFix$ } = context.stores.recording;
  const timer = setTimeout(() => void handleTimeout(), FIX_TIMEOUT_MS);
  const stopWatching = watchPosition(context);
  const stopListening = liveFix$.onChange(takeFreshFix);
  let isSearching = true;

  function stopSearch(): void {
    if (!isSearching) return;
    isSearching = false;
    clearTimeout(timer);
    stopListening();
    stopWatching();
  }

  function takePosition(position: DraftPosition, epochMs: number): void {
    stopSearch();
    setDraftPosition(context, findId, position, epochMs);
    onOutcome('located');
  }

  function takeFreshFix(): void {
    const fix = liveFix$.peek();
    if (!fix || !isFreshFix(fix, clock.getEpochMs())) return;
    takePosition({ ...getFixPosition(fix), lastKnownAgeMs: null }, fix.epochMs);
  }

  async function handleTimeout(): Promise<void> {
    if (getDraft(context, findId)?.position) {
      stopSearch();
      onOutcome('unchanged');
      return;
    }
    const lastKnownFix = await getLastKnownFix(context);
    if (!isSearching) return;
    const nowMs = clock.getEpochMs();
    if (lastKnownFix) takePosition(createLastKnownPosition(lastKnownFix, nowMs), nowMs);
    else onOutcome('noFix');
  }

  takeFreshFix();
  return stopSearch;
}

function setDraftPosition(
  context: AppContext,
  findId: string,
  position: DraftPosition,
  epochMs: number,
): void {
  const nowMs = context.services.clock.getEpochMs();
  updateDraft(context, findId, ({ isNew, observedAt }) => {
    if (!isNew) return { position, isChanged: true };
    // The time freezes with the first fix. A future time cannot be saved, so it is replaced.
    if (observedAt && !isInFuture(toEpochMs(observedAt), nowMs)) return { position };
    return { position, observedAt: getLocalTimestamp(context, epochMs) };
  });
}
