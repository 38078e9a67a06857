import { transliterateToLatin } from '../serbian-script';
import { GENUS_ENTRIES, SPECIES_CATALOG } from '../species';
import { searchSpecies } from '../species-search';
import { listSpeciesSections } from '../species-sections';

const searchIds = (query) => searchSpecies(query).map(({ id }) => id);

describe('searchSpecies', () => {
  it.each(['zaba', 'ŽABA', 'Жаба'])('finds the same frogs for %s', (query) => {
    expect(searchIds(query)).toEqual([
      'pelophylax-ridibundus',
      'pelophylax-lessonae',
      'pelophylax-esculentus',
      'rana-dalmatina',
      'rana-graeca',
    ]);
  });

  it.each([
    ['sal sal', 'salamandra-salamandra'],
    ['nat tes', 'natrix-tessellata'],
    ['Bufo viridis', 'bufotes-viridis'],
    ['snake dice', 'natrix-tessellata'],
    ['Pelophylax sp', 'pelophylax-sp'],
    ['Pelobates sp.', 'pelobates-sp'],
    ['Rana cf. dalmatina', 'rana-dalmatina'],
    ['hermanns tortoise', 'testudo-hermanni'],
    ['Hermann’s', 'testudo-hermanni'],
    ['yellow bellied', 'bombina-variegata'],
    ['rana', 'rana-dalmatina'],
  ])('ranks first for "%s": %s', (query, expected) => {
    expect(searchIds(query)[0]).toBe(expected);
  });

  it('ranks every entry first for each of its own names', () => {
    for (const { id, scientificName, nameEn, nameSr } of [...SPECIES_CATALOG, ...GENUS_ENTRIES]) {
      for (const name of [scientificName, nameEn, nameSr, transliterateToLatin(nameSr)]) {
        expect([name, searchIds(name)[0]]).toEqual([name, id]);
      }
    }
  });

  it('treats pattern characters as text', () => {
    expect(searchIds('.* (')).toEqual([]);
  });
});

describe('listSpeciesSections', () => {
  const listIds = (filter, recentIds = []) =>
    Object.fromEntries(
      listSpeciesSections({ query: '', group: null, ...filter }, recentIds).map(({ key, data }) => [
        key,
        data.map(({ id }) => id),
      ]),
    );

  it('lists each of the 50 species once', () => {
    expect(Object.values(listIds({})).flat()).toHaveLength(50);
  });

  it('puts recent entries first and leaves out the unknown species', () => {
    const [first] = Object.entries(listIds({}, ['unknown', 'pelophylax-sp', 'bufo-bufo']));
    expect(first).toEqual(['recent', ['pelophylax-sp', 'bufo-bufo']]);
  });

  it('keeps only the sections of the chosen group', () => {
    const keys = Object.keys(listIds({ group: 'reptile' }, ['bufo-bufo']));
    expect(keys).toEqual(['turtle', 'lizard', 'snake']);
  });

  it('offers a genus beside its several species', () => {
    expect(listIds({ query: 'vipera' }).results).toContain('vipera-sp');
  });

  it('lists a genus after its species, though its name matches better', () => {
    const { results } = listIds({ query: 'daždev' });
    expect(results).toEqual(['salamandra-salamandra', 'salamandra-atra', 'salamandra-sp']);
  });

  it('offers a genus with one species only on request', () => {
    expect(listIds({ query: 'emys orb' }).results).toEqual(['emys-orbicularis']);
    expect(listIds({ query: 'coronella' }).results).toEqual(['coronella-austriaca']);
    expect(listIds({ query: 'coronella sp' }).results).toEqual(['coronella-sp']);
  });
});
