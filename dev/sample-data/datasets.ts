import { getTransect } from '@/database/transects';
import { createTaskMonitor } from '@/domain/task-monitor';
import { createTimestamp, MS_PER_HOUR } from '@/domain/timestamp';
import { writeRecords, type AppContext } from '@/operations/context';

import { LOCALITIES } from './localities';
import { createRandom } from './random';
import { createSurvey, insertSurvey, type Survey } from './survey';

/** `medium` is one season and `large` is ten. Point and find counts are per transect. */
const DATASETS = {
  small: { seed: 101, transectCount: 1, pointCount: 3000, findCount: 40 },
  medium: { seed: 102, transectCount: 100, pointCount: 2000, findCount: 50 },
  large: { seed: 103, transectCount: 1000, pointCount: 2000, findCount: 50 },
};

export type DatasetName = keyof typeof DATASETS;

const LAST_SEASON_YEAR = 2025;
const SURVEYS_PER_SEASON = 100;
const SURVEY_INTERVAL_MS = 48 * MS_PER_HOUR;
/** Every tenth survey of a season walks the same route. */
const ROUTES_PER_SEASON = 10;

function getStartMs(surveyIndex: number): number {
  const year = LAST_SEASON_YEAR - Math.floor(surveyIndex / SURVEYS_PER_SEASON);
  return Date.UTC(year, 3, 1, 6) + (surveyIndex % SURVEYS_PER_SEASON) * SURVEY_INTERVAL_MS;
}

/** Yields the same surveys on every run. */
export function* generateSurveys(name: DatasetName): Generator<Survey> {
  const { seed, transectCount, pointCount, findCount } = DATASETS[name];
  const random = createRandom(seed);
  const routeLinks = new Map<number, { routeId: string }>();
  for (let index = 0; index < transectCount; index += 1) {
    const season = Math.floor(index / SURVEYS_PER_SEASON);
    const routeNumber = season * ROUTES_PER_SEASON + (index % ROUTES_PER_SEASON) + 1;
    const locality = createRandom(routeNumber).pickItem(LOCALITIES);
    const survey = createSurvey(random, {
      locality: { ...locality, name: `${locality.name} ${routeNumber}`, routeSeed: routeNumber },
      startedAt: createTimestamp(getStartMs(index), 120),
      pointCount,
      findCount,
      hasPause: index % 3 === 0,
      details: { protocol: 'walk', observerCount: 2, ...routeLinks.get(routeNumber) },
    });
    routeLinks.set(routeNumber, { routeId: survey.transect.routeId });
    yield survey;
  }
}

/** Adds those of the dataset's surveys that the database does not have. */
export async function loadDataset(context: AppContext, name: DatasetName): Promise<void> {
  const monitor = createTaskMonitor();
  await writeRecords(context, async (connection) => {
    for (const survey of generateSurveys(name)) {
      const storedTransect = await getTransect(connection, survey.transect.id);
      if (!storedTransect) await insertSurvey(connection, survey);
      await monitor.reachCheckpoint();
    }
  });
}
