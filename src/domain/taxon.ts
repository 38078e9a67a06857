import type { Identification } from './enums';
import { transliterateToLatin } from './serbian-script';
import type { Locale } from './settings';
import { createGenusEntry, getSpecies, type Species } from './species';

/** Reserved for imported finds whose species is not in the catalog. */
export const UNKNOWN_SPECIES_ID = 'unknown';

/**
 * What a find was identified as. With identification `genus`, `speciesId` is a genus entry's id
 * ("pelophylax-sp"), so that no record names a species that the observer did not identify.
 */
export interface Taxon {
  speciesId: string;
  identification: Identification;
}

export function isGenusId(speciesId: string): boolean {
  return speciesId.endsWith('-sp');
}

export function isValidTaxon({ speciesId, identification }: Taxon): boolean {
  if (speciesId === UNKNOWN_SPECIES_ID) return identification === 'certain';
  if (!getSpecies(speciesId)) return false;
  return isGenusId(speciesId) === (identification === 'genus');
}

/** Returns the taxon that `entry`, a species or a genus, stands for at `identification`. */
export function createTaxon(entry: Species, identification: Identification): Taxon {
  if (identification !== 'genus' && !isGenusId(entry.id)) {
    return { speciesId: entry.id, identification };
  }
  return { speciesId: createGenusEntry(entry).id, identification: 'genus' };
}

/** Returns "Rana dalmatina", "Rana cf. dalmatina" or "Rana sp."; null for an unknown species. */
export function getScientificName({ speciesId, identification }: Taxon): string | null {
  const scientificName = getSpecies(speciesId)?.scientificName;
  if (scientificName === undefined) return null;
  if (identification !== 'probable') return scientificName;
  // The qualifier replaces the klepton mark: "Pelophylax cf. esculentus".
  return scientificName.replace(/ (kl\. )?/, ' cf. ');
}

/** Returns the local name in `locale`, or null for an unknown species. */
export function getLocalName(speciesId: string, locale: Locale): string | null {
  const species = getSpecies(speciesId);
  if (!species) return null;
  if (locale === 'en') return species.nameEn;
  return locale === 'sr-Latn' ? transliterateToLatin(species.nameSr) : species.nameSr;
}
