import { getFind, listTransectFinds } from '@/database/finds';

import { createRecordingRuntime } from '../../../../test/support/recording';
import { buildFind } from '../../../../test/support/records';
import { standStill } from '../../../../test/support/runtime';
import { addTallyFind } from '../tally';

async function createTally() {
  const recording = await createRecordingRuntime();
  await standStill(recording.services, 1);
  const template = buildFind({
    transectId: recording.transectId,
    dataType: 'roadkill',
    habitat: 'urban',
    sex: 'female',
    abundance: 12,
    notes: 'By the bridge',
    lat: 10,
  });
  return { ...recording, template };
}

it('saves one individual of the same combination at the live fix', async () => {
  const { runtime, template } = await createTally();
  const findId = await addTallyFind(runtime, template);
  expect(await runtime.database.read((connection) => getFind(connection, findId!))).toMatchObject({
    speciesId: template.speciesId,
    dataType: 'roadkill',
    habitat: 'urban',
    sex: 'unknown',
    abundance: 1,
    notes: null,
    lat: 43.874,
    altitudeM: 812,
    observedAt: '2026-05-10T09:00:01.000+02:00',
  });
});

it('saves a find for each of several fast taps', async () => {
  const { runtime, template, transectId } = await createTally();
  await Promise.all([1, 2, 3].map(() => addTallyFind(runtime, template)));
  const finds = await runtime.database.read((c) => listTransectFinds(c, transectId));
  expect(finds).toHaveLength(3);
});

it('plays a haptic', async () => {
  const { runtime, services, template } = await createTally();
  await addTallyFind(runtime, template);
  expect(services.haptics.playedFeedback).toEqual(['success']);
});

it('saves nothing when the fix is older than 10 s', async () => {
  const { runtime, services, template } = await createTally();
  services.clock.advance(10_001);
  expect(await addTallyFind(runtime, template)).toBeNull();
});

it('saves nothing when the fix is worse than 100 m', async () => {
  const { runtime, services, template } = await createTally();
  await services.location.emitFix({ accuracyM: 101 });
  expect(await addTallyFind(runtime, template)).toBeNull();
});
