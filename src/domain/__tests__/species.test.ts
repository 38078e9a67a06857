import { createGenusEntry, GENUS_ENTRIES, getSpecies, SPECIES_CATALOG } from '../species';

describe('the species catalog', () => {
  it('has 22 amphibians and 28 reptiles', () => {
    const countGroup = (group) => SPECIES_CATALOG.filter((row) => row.group === group).length;
    expect([countGroup('amphibian'), countGroup('reptile')]).toEqual([22, 28]);
  });

  it.each(['id', 'scientificName', 'nameSr', 'nameEn'])(
    'repeats no %s, genera included',
    (field) => {
      const values = [...SPECIES_CATALOG, ...GENUS_ENTRIES].map((entry) => entry[field]);
      expect(new Set(values).size).toBe(values.length);
    },
  );

  it('writes every Serbian name in Cyrillic only', () => {
    expect(SPECIES_CATALOG.filter(({ nameSr }) => /[a-z]/i.test(nameSr))).toEqual([]);
  });

  it('marks exactly the three vipers as venomous', () => {
    expect(SPECIES_CATALOG.filter(({ isVenomous }) => isVenomous).map(({ id }) => id)).toEqual([
      'vipera-ammodytes',
      'vipera-berus',
      'vipera-ursinii',
    ]);
  });

  it('has no entry for the reserved id', () => {
    expect(getSpecies('unknown')).toBeUndefined();
  });

  it('has a genus entry for every species', () => {
    for (const species of SPECIES_CATALOG) {
      expect(getSpecies(createGenusEntry(species).id)?.family).toBe(species.family);
    }
  });
});
