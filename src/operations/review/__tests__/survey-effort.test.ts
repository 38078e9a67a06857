import { MS_PER_HOUR } from '@/domain/timestamp';

import { openCompleteDraft } from '../../../../test/support/finds';
import { createRecordingRuntime } from '../../../../test/support/recording';
import { walk } from '../../../../test/support/runtime';
import { saveDraft } from '../../finds/save-draft';
import { endTransect, pauseTransect } from '../../recording/transect-status';
import { loadTransectReview } from '../load-transect-review';

const WALK_DURATION_MS = 80_000;

let runtime;
let transectId;

beforeEach(async () => {
  ({ runtime, transectId } = await createRecordingRuntime());
  await walk(runtime.services, 100);
});

async function readFigures() {
  const { transect, results } = await loadTransectReview(runtime, transectId);
  return { individualCount: results.counts.total, activeDurationMs: transect.activeDurationMs };
}

it('counts a find that was logged during a pause, but not the pause', async () => {
  await pauseTransect(runtime);
  runtime.services.clock.advance(MS_PER_HOUR);
  await saveDraft(runtime, await openCompleteDraft(runtime, transectId));
  await endTransect(runtime);
  expect(await readFigures()).toEqual({ individualCount: 1, activeDurationMs: WALK_DURATION_MS });
});

it('counts a draft that is saved after the end, with no more effort', async () => {
  const findId = await openCompleteDraft(runtime, transectId);
  await endTransect(runtime);
  runtime.services.clock.advance(MS_PER_HOUR);
  await saveDraft(runtime, findId);
  expect(await readFigures()).toEqual({ individualCount: 1, activeDurationMs: WALK_DURATION_MS });
});

it('does not count an incidental find that was logged during the survey', async () => {
  await saveDraft(runtime, await openCompleteDraft(runtime));
  await endTransect(runtime);
  expect(await readFigures()).toEqual({ individualCount: 0, activeDurationMs: WALK_DURATION_MS });
});
