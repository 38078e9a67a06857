import { getSpeciesIconName, SPECIES_ICONS } from '../species-icons';

it.each(Object.entries(SPECIES_ICONS))('has plain path data for %s', (_name, { path }) => {
  expect(path).toMatch(/^M[\d\s.,mlhvcsqtaz-]+$/i);
});

it.each([
  ['salamandra-salamandra', 'salamander'],
  ['pelophylax-sp', 'frog'],
  ['unknown', 'unknown'],
])('draws %s with the %s icon', (speciesId, iconName) => {
  expect(getSpeciesIconName(speciesId)).toBe(iconName);
});
