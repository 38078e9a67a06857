import { createGenusEntry, getSpecies } from './species';
import {
  calculateRatePerKm,
  calculateRatePerPersonHour,
  getTaxonKey,
  type CountCategory,
  type SurveyResults,
} from './statistics';
import { UNKNOWN_SPECIES_ID, type Taxon } from './taxon';
import type { Transect } from './transect';

/** One survey of a route. */
export interface Visit {
  transect: Transect;
  results: SurveyResults;
}

/** Returns the taxa that have individuals of `category` on any of `visits`, most numerous first. */
export function listComparedTaxa(visits: readonly Visit[], category: CountCategory): Taxon[] {
  const totalsByKey = new Map<string, { taxon: Taxon; total: number }>();
  for (const { counts, ...taxon } of visits.flatMap((visit) => visit.results.taxa)) {
    const total = (totalsByKey.get(getTaxonKey(taxon))?.total ?? 0) + counts[category];
    if (total > 0) totalsByKey.set(getTaxonKey(taxon), { taxon, total });
  }
  return [...totalsByKey.values()].sort((a, b) => b.total - a.total).map(({ taxon }) => taxon);
}

/** Returns whether a find of `other` might be the species of `taxon`. */
function isPossibleMatch(taxon: Taxon, other: Taxon): boolean {
  if (other.speciesId === UNKNOWN_SPECIES_ID || other.speciesId === taxon.speciesId) return true;
  const species = getSpecies(taxon.speciesId);
  return species !== undefined && createGenusEntry(species).id === other.speciesId;
}

/**
 * Returns the number of individuals of `taxon` and `category` on `visit`. Without such a find, it
 * returns 0 only if the visit shows that none was detected, and null otherwise.
 */
export function getVisitCount(
  { transect, results }: Visit,
  taxon: Taxon,
  category: CountCategory,
): number | null {
  const taxa = results.taxa.filter(({ counts }) => counts[category] > 0);
  const match = taxa.find((other) => getTaxonKey(other) === getTaxonKey(taxon));
  if (match) return match.counts[category];
  const isNonDetection =
    transect.isCompleteList && !taxa.some((other) => isPossibleMatch(taxon, other));
  return isNonDetection ? 0 : null;
}

/** Returns each visit's rate per km, or per person-hour if no visit is long enough for one. */
export function listVisitRates(
  visits: readonly Visit[],
  category: CountCategory,
): { unit: 'perKm' | 'perPersonHour'; rates: (number | null)[] } {
  const listRates = (calculateRate: typeof calculateRatePerKm): (number | null)[] =>
    visits.map(({ transect, results }) => calculateRate(results.counts[category], transect).value);
  const ratesPerKm = listRates(calculateRatePerKm);
  return ratesPerKm.some((rate) => rate !== null)
    ? { unit: 'perKm', rates: ratesPerKm }
    : { unit: 'perPersonHour', rates: listRates(calculateRatePerPersonHour) };
}
