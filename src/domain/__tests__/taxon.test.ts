import { IDENTIFICATIONS } from '../enums';
import { GENUS_ENTRIES, getSpecies, SPECIES_CATALOG } from '../species';
import { createTaxon, getLocalName, getScientificName, isValidTaxon } from '../taxon';

describe('getScientificName', () => {
  it.each([
    ['rana-dalmatina', 'certain', 'Rana dalmatina'],
    ['rana-dalmatina', 'probable', 'Rana cf. dalmatina'],
    ['pelophylax-esculentus', 'probable', 'Pelophylax cf. esculentus'],
    ['pelophylax-sp', 'genus', 'Pelophylax sp.'],
    ['unknown', 'certain', null],
  ])('writes %s, %s as %s', (speciesId, identification, expected) => {
    expect(getScientificName({ speciesId, identification })).toBe(expected);
  });
});

describe('getLocalName', () => {
  it.each([
    ['en', 'Agile frog'],
    ['sr-Cyrl', 'Шумска жаба'],
    ['sr-Latn', 'Šumska žaba'],
  ])('follows locale %s', (locale, expected) => {
    expect(getLocalName('rana-dalmatina', locale)).toBe(expected);
  });
});

describe('isValidTaxon', () => {
  it.each([
    ['rana-dalmatina', 'genus'],
    ['rana-sp', 'certain'],
    ['rana-sp', 'probable'],
    ['unknown', 'probable'],
    ['draco-volans', 'certain'],
    ['draco-sp', 'genus'],
  ])('rejects %s with identification %s', (speciesId, identification) => {
    expect(isValidTaxon({ speciesId, identification })).toBe(false);
  });
});

describe('createTaxon', () => {
  it('names no species for a genus-only identification', () => {
    expect(createTaxon(getSpecies('pelophylax-lessonae'), 'genus')).toEqual({
      speciesId: 'pelophylax-sp',
      identification: 'genus',
    });
  });

  it('is valid for every entry and identification', () => {
    const taxa = [...SPECIES_CATALOG, ...GENUS_ENTRIES].flatMap((entry) =>
      IDENTIFICATIONS.map((identification) => createTaxon(entry, identification)),
    );
    expect(taxa.filter((taxon) => !isValidTaxon(taxon))).toEqual([]);
  });
});
