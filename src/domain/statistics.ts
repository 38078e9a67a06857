/** The figures of a survey. docs/statistics.md explains each rule. */
import type { Find } from './find';
import { METRES_PER_KILOMETRE } from './geodesy';
import { getGenusName, getSpecies } from './species';
import type { Taxon } from './taxon';
import { MS_PER_HOUR, MS_PER_MINUTE } from './timestamp';

export const MIN_RATE_DISTANCE_M = 100;
export const MIN_RATE_DURATION_MS = 5 * MS_PER_MINUTE;

/** Every individual falls in exactly one category. */
const COUNT_CATEGORIES = ['live', 'dead', 'eggOrLarva', 'exuvia'] as const;

export type CountCategory = (typeof COUNT_CATEGORIES)[number];

/** Numbers of individuals. */
export type Counts = Record<CountCategory | 'total', number>;

/** One find, or the sum of finds that agree in the other fields. */
export type CountedFind = Taxon & Pick<Find, 'stage' | 'dataType' | 'abundance'>;

export interface TaxonCounts extends Taxon {
  counts: Counts;
}

export interface SurveyResults {
  speciesCount: number;
  counts: Counts;
  /** Most individuals first. "Rana cf. dalmatina" is listed apart from "Rana dalmatina". */
  taxa: TaxonCounts[];
}

export interface Effort {
  distanceM: number;
  activeDurationMs: number | null;
  observerCount: number | null;
}

type RateUnavailableReason =
  'distanceTooShort' | 'durationUnknown' | 'durationTooShort' | 'observerCountUnknown';

export type Rate = { value: number } | { value: null; reason: RateUnavailableReason };

export function getCountCategory({
  stage,
  dataType,
}: Pick<Find, 'stage' | 'dataType'>): CountCategory {
  if (dataType === 'exuvia') return 'exuvia';
  if (dataType === 'roadkill' || dataType === 'remains') return 'dead';
  return stage === 'egg' || stage === 'larva' ? 'eggOrLarva' : 'live';
}

/** Returns the categories that have at least one individual in any of `countsList`. */
export function listPresentCategories(...countsList: Counts[]): CountCategory[] {
  return COUNT_CATEGORIES.filter((category) => countsList.some((counts) => counts[category] > 0));
}

export function getTaxonKey({ speciesId, identification }: Taxon): string {
  return `${speciesId}/${identification}`;
}

function createEmptyCounts(): Counts {
  return { live: 0, dead: 0, eggOrLarva: 0, exuvia: 0, total: 0 };
}

function addFind(counts: Counts, find: CountedFind): void {
  counts[getCountCategory(find)] += find.abundance;
  counts.total += find.abundance;
}

/** Returns the smallest number of species that explains `taxa`. Unknown species are not counted. */
function countSpecies(taxa: readonly Taxon[]): number {
  const speciesIdsByGenus = new Map<string, Set<string>>();
  for (const { speciesId, identification } of taxa) {
    const species = getSpecies(speciesId);
    if (!species) continue;
    const speciesIds = speciesIdsByGenus.get(getGenusName(species)) ?? new Set();
    if (identification !== 'genus') speciesIds.add(speciesId);
    speciesIdsByGenus.set(getGenusName(species), speciesIds);
  }
  // An empty set is a genus with genus-only finds alone, which prove one species.
  return [...speciesIdsByGenus.values()].reduce((sum, ids) => sum + Math.max(1, ids.size), 0);
}

export function summarizeFinds(finds: readonly CountedFind[]): SurveyResults {
  const counts = createEmptyCounts();
  const taxaByKey = new Map<string, TaxonCounts>();
  for (const find of finds) {
    const { speciesId, identification } = find;
    const key = getTaxonKey(find);
    const taxon = taxaByKey.get(key) ?? { speciesId, identification, counts: createEmptyCounts() };
    taxaByKey.set(key, taxon);
    addFind(taxon.counts, find);
    addFind(counts, find);
  }
  const taxa = [...taxaByKey.values()].sort(
    (a, b) => b.counts.total - a.counts.total || (getTaxonKey(a) < getTaxonKey(b) ? -1 : 1),
  );
  return { speciesCount: countSpecies(taxa), counts, taxa };
}

export function calculateRatePerKm(individualCount: number, { distanceM }: Effort): Rate {
  if (distanceM < MIN_RATE_DISTANCE_M) return { value: null, reason: 'distanceTooShort' };
  return { value: individualCount / (distanceM / METRES_PER_KILOMETRE) };
}

export function calculateRatePerPersonHour(
  individualCount: number,
  { activeDurationMs, observerCount }: Effort,
): Rate {
  if (activeDurationMs === null) return { value: null, reason: 'durationUnknown' };
  if (activeDurationMs < MIN_RATE_DURATION_MS) return { value: null, reason: 'durationTooShort' };
  if (observerCount === null) return { value: null, reason: 'observerCountUnknown' };
  return { value: individualCount / ((activeDurationMs / MS_PER_HOUR) * observerCount) };
}
