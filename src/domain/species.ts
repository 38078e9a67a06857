import type { SpeciesGroup, SpeciesSubgroup } from './enums';
import catalogRows from './species-catalog.json';

export interface Species {
  id: string;
  scientificName: string;
  synonyms: string[];
  /** In Cyrillic. */
  nameSr: string;
  nameEn: string;
  group: SpeciesGroup;
  subgroup: SpeciesSubgroup;
  order: string;
  family: string;
  isVenomous: boolean;
  taxonSerial: number | null;
}

/** The 50 amphibians and reptiles recorded in Serbia, in taxonomic order. */
export const SPECIES_CATALOG = catalogRows as readonly Species[];

/** Local names of the genera that have several species in the catalog. */
const LOCAL_NAMES_BY_GENUS: Record<string, Pick<Species, 'nameSr' | 'nameEn'>> = {
  Salamandra: { nameSr: 'Даждевњаци', nameEn: 'Salamanders' },
  Triturus: { nameSr: 'Велики мрмољци', nameEn: 'Crested newts' },
  Bombina: { nameSr: 'Мукачи', nameEn: 'Fire-bellied toads' },
  Pelobates: { nameSr: 'Чешњарке', nameEn: 'Spadefoot toads' },
  Hyla: { nameSr: 'Гаталинке', nameEn: 'Tree frogs' },
  Pelophylax: { nameSr: 'Зелене жабе', nameEn: 'Water frogs' },
  Rana: { nameSr: 'Мрке жабе', nameEn: 'Brown frogs' },
  Testudo: { nameSr: 'Копнене корњаче', nameEn: 'Tortoises' },
  Lacerta: { nameSr: 'Зелени гуштери', nameEn: 'Green lizards' },
  Podarcis: { nameSr: 'Зидни гуштери', nameEn: 'Wall lizards' },
  Anguis: { nameSr: 'Слепићи', nameEn: 'Slow worms' },
  Natrix: { nameSr: 'Водене змије', nameEn: 'Water snakes' },
  Vipera: { nameSr: 'Отровнице', nameEn: 'Vipers' },
};

export function getGenusName({ scientificName }: Species): string {
  return scientificName.slice(0, scientificName.indexOf(' '));
}

/** Returns the entry that stands for the genus of `species`, such as "Pelophylax sp.". */
export function createGenusEntry(species: Species): Species {
  const genusName = getGenusName(species);
  return {
    ...species,
    id: `${genusName.toLowerCase()}-sp`,
    scientificName: `${genusName} sp.`,
    synonyms: [],
    taxonSerial: null,
    nameSr: `Род ${genusName}`,
    nameEn: `Genus ${genusName}`,
    ...LOCAL_NAMES_BY_GENUS[genusName],
  };
}

/** One entry per genus of the catalog, for finds identified to genus only. */
export const GENUS_ENTRIES: readonly Species[] = [
  ...new Map(SPECIES_CATALOG.map(createGenusEntry).map((entry) => [entry.id, entry])).values(),
];

const ENTRIES_BY_ID = new Map(
  [...SPECIES_CATALOG, ...GENUS_ENTRIES].map((entry) => [entry.id, entry]),
);

/** Returns the species or genus entry for `speciesId`, or undefined for an unknown species. */
export function getSpecies(speciesId: string): Species | undefined {
  return ENTRIES_BY_ID.get(speciesId);
}
