/** Every enum of the data model. The schema, forms, validation and file formats derive from these. */

export const TRANSECT_STATUSES = ['active', 'paused', 'finished'] as const;
export const TRANSECT_SOURCES = ['local', 'imported'] as const;

export const CONDITION_ENUMS = {
  protocol: ['walk', 'road', 'pond'],
  cloud: ['clear', 'partlyCloudy', 'overcast'],
  wind: ['calm', 'light', 'moderate', 'strong'],
  rain: ['none', 'drizzle', 'rain', 'heavy'],
} as const;

export const IDENTIFICATIONS = ['certain', 'probable', 'genus'] as const;

export const FIND_ENUMS = {
  stage: ['egg', 'larva', 'juvenile', 'subadult', 'adult', 'unknown'],
  sex: ['male', 'female', 'unknown'],
  dataType: ['observation', 'roadkill', 'exuvia', 'call', 'remains'],
  method: ['visual', 'hand', 'net', 'trap', 'acoustic'],
  habitat: ['forest', 'meadow', 'wetland', 'rocky', 'urban', 'agricultural', 'other'],
  waterBody: ['none', 'pond', 'lake', 'stream', 'river', 'puddle', 'ditch'],
} as const;

export const SPECIES_GROUPS = ['amphibian', 'reptile'] as const;
export const SPECIES_SUBGROUPS = ['salamander', 'frog', 'turtle', 'lizard', 'snake'] as const;

export const LANGUAGES = ['sr', 'en'] as const;
export const SERBIAN_SCRIPTS = ['cyrillic', 'latin'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Identification = (typeof IDENTIFICATIONS)[number];
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];
export type SpeciesSubgroup = (typeof SPECIES_SUBGROUPS)[number];
