import type { Find } from './find';
import { UNKNOWN_SPECIES_ID } from './taxon';

/** The finds of a transect that share species, identification, stage and data type. */
export interface Tally {
  key: string;
  individualCount: number;
  /** The template for the next find of this combination. */
  lastFind: Find;
}

/** Groups `finds`, given oldest first. A new combination goes last, so no other changes its index. */
export function listTallies(finds: readonly Find[]): Tally[] {
  const talliesByKey = new Map<string, Tally>();
  for (const find of finds) {
    if (find.speciesId === UNKNOWN_SPECIES_ID) continue;
    const key = `${find.speciesId} ${find.identification} ${find.stage} ${find.dataType}`;
    const individualCount = (talliesByKey.get(key)?.individualCount ?? 0) + find.abundance;
    talliesByKey.set(key, { key, individualCount, lastFind: find });
  }
  return [...talliesByKey.values()];
}
