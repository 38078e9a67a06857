/** Maps one record of Herp Tracker (github.com/antiv/field_tracker) to a find's fields. */
import { z } from 'zod';

import { MAX_ABUNDANCE, MIN_ABUNDANCE, type Find } from '@/domain/find';
import { SPECIES_CATALOG } from '@/domain/species';

import { InvalidValueError } from './records';

const optionalText = z.string().nullish();

/** Loose, so that a key from a later version reaches the notes. */
export const herpRecordSchema = z.looseObject({
  species: z.string(),
  observedAt: z.string(),
  count: z.number().nullish(),
  abundance: optionalText,
  dataType: optionalText,
  locality: optionalText,
  note: optionalText,
  photos: z.array(z.string()).nullish(),
});

export type HerpRecord = z.infer<typeof herpRecordSchema>;

/** Keyed by "key: value". These have an exact counterpart. */
const EXACT_FIELDS: Record<string, Partial<Find>> = {
  'stage: eggs': { stage: 'egg' },
  'stage: tadpoles': { stage: 'larva' },
  'stage: juvenile': { stage: 'juvenile' },
  'stage: adult': { stage: 'adult' },
  'sex: male': { sex: 'male' },
  'sex: female': { sex: 'female' },
  'dataType: observation': { dataType: 'observation' },
  'dataType: listening': { dataType: 'call', method: 'acoustic' },
  'method: handCapture': { method: 'hand' },
  'method: traps': { method: 'trap' },
  'method: observation': { method: 'visual' },
  'habitat: forest': { habitat: 'forest' },
  'habitat: meadow': { habitat: 'meadow' },
  'habitat: rockyGround': { habitat: 'rocky' },
  'habitat: settlement': { habitat: 'urban' },
  'habitat: other': { habitat: 'other' },
  'habitat: lake': { waterBody: 'lake' },
  'habitat: pond': { waterBody: 'pond' },
  'habitat: puddle': { waterBody: 'puddle' },
  'habitat: river': { waterBody: 'river' },
  'habitat: stream': { waterBody: 'stream' },
};

/** These fall within one of our broader classes, so the notes keep them too. */
const BROADER_FIELDS: Record<string, Partial<Find>> = {
  'method: echolocation': { method: 'acoustic' },
  'habitat: pasture': { habitat: 'meadow' },
  'habitat: scree': { habitat: 'rocky' },
  'habitat: rock': { habitat: 'rocky' },
  'habitat: park': { habitat: 'urban' },
  'habitat: arableLand': { habitat: 'agricultural' },
  'habitat: orchard': { habitat: 'agricultural' },
  'habitat: marsh': { habitat: 'wetland' },
  'habitat: peatBog': { habitat: 'wetland' },
  'habitat: reedbed': { habitat: 'wetland' },
  'habitat: saltMarsh': { habitat: 'wetland' },
  'habitat: reservoir': { waterBody: 'lake' },
  'habitat: fishPond': { waterBody: 'pond' },
  'habitat: settlingPond': { waterBody: 'pond' },
  'habitat: canal': { waterBody: 'ditch' },
};

const SPECIES_IDS_BY_NAME = new Map(
  SPECIES_CATALOG.flatMap(({ id, scientificName, synonyms }) =>
    [scientificName, ...synonyms].map((name) => [name.toLowerCase(), id]),
  ),
);

const ABUNDANCE_RANGE_PATTERN = /^r(\d+)_(\d+)$/;

interface MappedRecord {
  fields: Partial<Find>;
  /** The record's own note, then every value without an exact counterpart. */
  notes: string[];
}

export function mapHerpRecord(record: HerpRecord): MappedRecord {
  const { species, observedAt, count, abundance, note, photos, ...otherValues } = record;
  const fields: Partial<Find> = { abundance: readAbundance(record) };
  const notes = [note ?? ''];

  const speciesId = SPECIES_IDS_BY_NAME.get(species.trim().toLowerCase());
  if (speciesId) fields.speciesId = speciesId;
  else notes.unshift(species);

  if (abundance) notes.push(`abundance: ${abundance.replace(ABUNDANCE_RANGE_PATTERN, '$1–$2')}`);
  for (const [key, value] of Object.entries(otherValues)) {
    if (value === null || value === '') continue;
    const entry = `${key}: ${typeof value === 'string' ? value : JSON.stringify(value)}`;
    Object.assign(fields, EXACT_FIELDS[entry] ?? BROADER_FIELDS[entry]);
    if (!EXACT_FIELDS[entry]) notes.push(entry);
  }
  return { fields, notes };
}

/** A range stands for its lower bound. */
function readAbundance({ count, abundance: range }: HerpRecord): number {
  const abundance = count ?? (range ? Number(ABUNDANCE_RANGE_PATTERN.exec(range)?.[1]) : 1);
  if (Number.isInteger(abundance) && abundance >= MIN_ABUNDANCE && abundance <= MAX_ABUNDANCE) {
    return abundance;
  }
  throw new InvalidValueError('abundance', String(count ?? range));
}
