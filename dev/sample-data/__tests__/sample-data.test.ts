import { countRecords } from '@/database/backup-queries';
import { findSchema } from '@/domain/find';
import { trackPointSchema } from '@/domain/track-point';
import { transectSchema } from '@/domain/transect';

import { createTestRuntime } from '../../../test/support/runtime';
import { generateSurveys, loadDataset } from '../datasets';
import { SAMPLE_INCIDENTAL_FINDS, SAMPLE_SURVEYS } from '../sample-records';

test.each(Object.entries(SAMPLE_SURVEYS))('the sample survey %s is valid', (_name, survey) => {
  expect({
    transect: transectSchema.parse(survey.transect),
    points: trackPointSchema.array().parse(survey.points),
    finds: findSchema.array().parse(survey.finds),
  }).toEqual(survey);
});

test('the incidental sample finds are valid', () => {
  expect(findSchema.array().parse(SAMPLE_INCIDENTAL_FINDS)).toEqual(SAMPLE_INCIDENTAL_FINDS);
});

test('a dataset is the same on every run', () => {
  expect([...generateSurveys('small')]).toEqual([...generateSurveys('small')]);
});

test('loading a dataset twice adds it once', async () => {
  const runtime = await createTestRuntime();
  await loadDataset(runtime, 'small');
  await loadDataset(runtime, 'small');
  expect(await runtime.database.read(countRecords)).toMatchObject({ transects: 1, finds: 40 });
});
