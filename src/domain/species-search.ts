import { GENUS_ENTRIES, SPECIES_CATALOG, type Species } from './species';
import { splitSearchTerms } from './text';

interface IndexEntry {
  species: Species;
  /** The words of the scientific name and of each local name. */
  wordsByName: string[][];
  /** Every name and synonym. */
  text: string;
}

/** Qualifiers that belong to a written identification, but to no name. */
const IGNORED_TERM_PATTERN = /^(cf|kl)\.?$/;

function splitWords(text: string): string[] {
  // Keyboards differ in their apostrophe, and users often type none.
  const terms = splitSearchTerms(text.replace(/['’]/g, '').replace(/-/g, ' '));
  return terms.filter((term) => !IGNORED_TERM_PATTERN.test(term));
}

const SEARCH_INDEX = [...SPECIES_CATALOG, ...GENUS_ENTRIES].map((species): IndexEntry => {
  const names = [species.scientificName, species.nameSr, species.nameEn];
  return {
    species,
    wordsByName: names.map(splitWords),
    text: [...names, ...species.synonyms].flatMap(splitWords).join(' '),
  };
});

/** From best to worst: a whole name, a name's abbreviation, starts of words, any other match. */
function getMatchRank({ wordsByName }: IndexEntry, terms: readonly string[]): number {
  if (wordsByName.some((words) => words.join(' ') === terms.join(' '))) return 0;
  const abbreviatesName = wordsByName.some((words) =>
    terms.every((term, index) => words[index]?.startsWith(term)),
  );
  if (abbreviatesName) return 1;
  const words = wordsByName.flat();
  return terms.every((term) => words.some((word) => word.startsWith(term))) ? 2 : 3;
}

/**
 * Returns the species and genus entries whose names or synonyms contain every term of `query`, in
 * any script, best match first. An empty query matches every entry.
 */
export function searchSpecies(query: string): Species[] {
  const terms = splitWords(query);
  return SEARCH_INDEX.filter(({ text }) => terms.every((term) => text.includes(term)))
    .map((entry) => ({ species: entry.species, rank: getMatchRank(entry, terms) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ species }) => species);
}
