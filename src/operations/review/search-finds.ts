import {
  listMatchingFinds,
  type FindCriteria,
  type FindSearchResult,
} from '@/database/find-summaries';
import type { PageRequest } from '@/database/paging';
import type { SpeciesGroup } from '@/domain/enums';
import { GENUS_ENTRIES, SPECIES_CATALOG } from '@/domain/species';
import { searchSpecies } from '@/domain/species-search';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import { splitSearchTerms } from '@/domain/text';

import type { AppContext } from '../context';

export const FIND_PAGE_SIZE = 50;
export const FIND_FILTERS = ['all', 'amphibian', 'reptile', 'incidental', 'unknown'] as const;

export type FindFilter = (typeof FIND_FILTERS)[number];

export interface FindSearch {
  query: string;
  filter: FindFilter;
}

const PROBABLE_QUALIFIER_PATTERN = /^cf\.?$/;

function listGroupSpeciesIds(group: SpeciesGroup): string[] {
  return [...SPECIES_CATALOG, ...GENUS_ENTRIES]
    .filter((species) => species.group === group)
    .map(({ id }) => id);
}

const CRITERIA_BY_FILTER: Record<FindFilter, Partial<FindCriteria>> = {
  all: {},
  amphibian: { speciesIds: listGroupSpeciesIds('amphibian') },
  reptile: { speciesIds: listGroupSpeciesIds('reptile') },
  incidental: { isIncidental: true },
  unknown: { speciesIds: [UNKNOWN_SPECIES_ID] },
};

/**
 * Returns one page of finds, newest first. Each word of `query` must occur in a find's species
 * names, notes or transect name, except "cf.", which selects probable identifications.
 */
export function searchFinds(
  { database }: AppContext,
  page: PageRequest,
  { query, filter }: FindSearch,
): Promise<FindSearchResult[]> {
  const words = splitSearchTerms(query);
  const criteria: FindCriteria = {
    ...CRITERIA_BY_FILTER[filter],
    isProbable: words.some((word) => PROBABLE_QUALIFIER_PATTERN.test(word)),
    terms: words
      .filter((word) => !PROBABLE_QUALIFIER_PATTERN.test(word))
      .map((text) => ({ text, speciesIds: searchSpecies(text).map(({ id }) => id) })),
  };
  return database.read((connection) => listMatchingFinds(connection, criteria, page));
}
