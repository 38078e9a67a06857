import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/timestamp';

import { changeDraft, insertFind, readFind } from '../../../../test/support/finds';
import { createTestRuntime } from '../../../../test/support/runtime';
import { requestLocationAccess } from '../../recording/location-access';
import { watchPosition } from '../../recording/position';
import { getDraft, openDraft } from '../draft';
import { locateDraft } from '../locate-draft';
import { saveDraft } from '../save-draft';

let runtime;
let findId;
let outcomes;

beforeEach(async () => {
  runtime = await createTestRuntime();
  findId = (await openDraft(runtime, { transectId: null })).draft.findId;
  outcomes = [];
  watchPosition(runtime);
  await requestLocationAccess(runtime);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const startSearch = () => locateDraft(runtime, findId, (outcome) => outcomes.push(outcome));
const readDraft = () => getDraft(runtime, findId);

async function advanceTime(durationMs) {
  runtime.services.clock.advance(durationMs);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function emitFix(overrides) {
  await runtime.services.location.emitFix(overrides);
  await advanceTime(0);
}

describe('a new find', () => {
  it('takes a fix that is 10 s old at once, with its time', async () => {
    await emitFix({ lat: 44 });
    await advanceTime(10_000);
    startSearch();
    expect(readDraft()).toMatchObject({
      position: { lat: 44, lastKnownAgeMs: null },
      observedAt: '2026-05-10T09:00:00.000+02:00',
    });
  });

  it('waits for the next fix if the latest is older than 10 s', async () => {
    await emitFix({ lat: 44 });
    await advanceTime(10_001);
    startSearch();
    await advanceTime(19_999);
    expect(readDraft().position).toBeNull();
    await emitFix({ lat: 45 });
    expect(readDraft().position.lat).toBe(45);
  });

  it('takes the last known fix after 20 s, with its age and the current time', async () => {
    await emitFix({ lat: 44 });
    await advanceTime(5 * MS_PER_MINUTE);
    startSearch();
    await advanceTime(20_000);
    expect(readDraft()).toMatchObject({
      position: { lat: 44, lastKnownAgeMs: 320_000 },
      observedAt: '2026-05-10T09:05:20.000+02:00',
    });
  });

  it('is saved without an accuracy at the last known fix', async () => {
    await emitFix({ accuracyM: 4 });
    await advanceTime(5 * MS_PER_MINUTE);
    startSearch();
    await advanceTime(20_000);
    changeDraft(runtime, findId, { speciesId: 'bufo-bufo' });
    await saveDraft(runtime, findId);
    expect((await readFind(runtime, findId)).accuracyM).toBeNull();
  });

  it('does not take a cached fix for fresh when the phone is behind the receiver', async () => {
    const { clock, location } = runtime.services;
    await emitFix();
    await advanceTime(5 * MS_PER_MINUTE);
    location.lastKnownFix.epochMs = clock.getEpochMs() + MS_PER_HOUR;
    startSearch();
    await advanceTime(20_000);
    expect(readDraft().position.accuracyM).toBeNull();
  });

  it('goes on searching if no fix is known at all', async () => {
    startSearch();
    await advanceTime(MS_PER_MINUTE);
    await emitFix();
    expect(outcomes).toEqual(['noFix', 'located']);
  });

  it('does not follow later fixes', async () => {
    startSearch();
    await emitFix({ lat: 44 });
    await advanceTime(1000);
    await emitFix({ lat: 45 });
    expect(readDraft().position.lat).toBe(44);
  });

  it('never takes a future time from a receiver that is ahead of the phone', async () => {
    startSearch();
    await emitFix({ epochMs: runtime.services.clock.getEpochMs() + MS_PER_HOUR });
    expect(readDraft().observedAt).toBe('2026-05-10T09:00:00.000+02:00');
  });

  it('takes no fix after the search is cancelled', async () => {
    startSearch()();
    await emitFix();
    await advanceTime(20_000);
    expect(readDraft().position).toBeNull();
  });
});

describe('a refresh', () => {
  beforeEach(async () => {
    await emitFix({ lat: 44 });
    startSearch();
    await advanceTime(MS_PER_MINUTE);
  });

  it('changes the position but not the time', async () => {
    await emitFix({ lat: 45 });
    startSearch();
    expect(readDraft()).toMatchObject({
      position: { lat: 45 },
      observedAt: '2026-05-10T09:00:00.000+02:00',
    });
  });

  it('keeps the position rather than take a stale fix', async () => {
    await emitFix({ lat: 45 });
    await advanceTime(MS_PER_MINUTE);
    startSearch();
    await advanceTime(20_000);
    expect(outcomes.at(-1)).toBe('unchanged');
    expect(readDraft().position.lat).toBe(44);
  });

  it('replaces a time that a clock correction put in the future', async () => {
    runtime.services.clock.advance(-MS_PER_HOUR);
    await emitFix();
    startSearch();
    expect(readDraft().observedAt).toBe('2026-05-10T08:01:00.000+02:00');
  });

  it('moves a saved find and keeps its time', async () => {
    const find = await insertFind(runtime);
    findId = find.id;
    await openDraft(runtime, { findId });
    await emitFix({ lat: 45 });
    startSearch();
    await saveDraft(runtime, findId);
    expect(await readFind(runtime, findId)).toMatchObject({ lat: 45, observedAt: find.observedAt });
  });
});
