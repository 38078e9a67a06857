import { z } from 'zod';

import { FIND_ENUMS, IDENTIFICATIONS } from './enums';
import { coordinateSchema } from './geodesy';
import { isValidTaxon } from './taxon';
import { timestampSchema } from './timestamp';

export const MIN_ABUNDANCE = 1;
export const MAX_ABUNDANCE = 9999;

/** The one declaration of a find's fields. */
export const findSchema = z
  .object({
    id: z.guid(),
    /** Null for an incidental find. */
    transectId: z.guid().nullable(),
    /** See `Taxon`. */
    speciesId: z.string(),
    identification: z.enum(IDENTIFICATIONS),
    stage: z.enum(FIND_ENUMS.stage),
    sex: z.enum(FIND_ENUMS.sex),
    dataType: z.enum(FIND_ENUMS.dataType),
    method: z.enum(FIND_ENUMS.method),
    habitat: z.enum(FIND_ENUMS.habitat),
    waterBody: z.enum(FIND_ENUMS.waterBody),
    abundance: z.int().min(MIN_ABUNDANCE).max(MAX_ABUNDANCE),
    observedAt: timestampSchema,
    ...coordinateSchema.shape,
    /** Metres above mean sea level. */
    altitudeM: z.number().nullable(),
    accuracyM: z.number().min(0).nullable(),
    notes: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(isValidTaxon, { path: ['speciesId'] });

export type Find = z.infer<typeof findSchema>;

export const FIND_FIELD_NAMES = findSchema.keyof().options;

export type FindEnumName = keyof typeof FIND_ENUMS;

export const FIND_ENUM_NAMES = Object.keys(FIND_ENUMS) as FindEnumName[];

export const FIND_DEFAULTS = {
  identification: 'certain',
  stage: 'unknown',
  sex: 'unknown',
  dataType: 'observation',
  method: 'visual',
  habitat: 'other',
  waterBody: 'none',
  abundance: 1,
} as const satisfies Partial<Find>;
