import { SPECIES_SUBGROUPS, type SpeciesGroup, type SpeciesSubgroup } from './enums';
import { getGenusName, getSpecies, SPECIES_CATALOG, type Species } from './species';
import { searchSpecies } from './species-search';
import { isGenusId } from './taxon';

const MAX_RECENT_COUNT = 5;
const GENUS_QUERY_PATTERN = /\s(sp|сп)\.?\s*$/i;

export interface SpeciesSection {
  key: 'recent' | 'results' | SpeciesSubgroup;
  data: readonly Species[];
}

export interface SpeciesFilter {
  query: string;
  /** Null for both groups. */
  group: SpeciesGroup | null;
}

/**
 * Returns the picker's sections: the ranked matches of a query, or else the recent entries
 * followed by the catalog. Empty sections are left out.
 */
export function listSpeciesSections(
  { query, group }: SpeciesFilter,
  recentSpeciesIds: readonly string[],
): SpeciesSection[] {
  const isInGroup = (species: Species): boolean => group === null || species.group === group;
  const recentEntries = recentSpeciesIds.flatMap((speciesId) => getSpecies(speciesId) ?? []);
  const sections: SpeciesSection[] = query.trim()
    ? [{ key: 'results', data: listMatches(query).filter(isInGroup) }]
    : [
        { key: 'recent', data: recentEntries.filter(isInGroup).slice(0, MAX_RECENT_COUNT) },
        ...SPECIES_SUBGROUPS.map((key) => ({
          key,
          data: SPECIES_CATALOG.filter(isInGroup).filter(({ subgroup }) => subgroup === key),
        })),
      ];
  return sections.filter(({ data }) => data.length > 0);
}

/**
 * Unless the query asks for a genus, as "Bufo sp" does, genera follow the species, and a genus with
 * one species in the catalog is left out.
 */
function listMatches(query: string): Species[] {
  const matches = searchSpecies(query);
  if (GENUS_QUERY_PATTERN.test(query)) return matches;
  const genera = matches.filter((entry) => isGenusId(entry.id) && countGenusSpecies(entry) > 1);
  return [...matches.filter((entry) => !isGenusId(entry.id)), ...genera];
}

function countGenusSpecies(entry: Species): number {
  return SPECIES_CATALOG.filter((species) => getGenusName(species) === getGenusName(entry)).length;
}
