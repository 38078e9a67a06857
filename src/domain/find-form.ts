import { z } from 'zod';

import { FIND_DEFAULTS, findSchema, type Find } from './find';
import { getSpecies } from './species';
import { isValidTaxon } from './taxon';
import { sanitizeOptionalText } from './text';

const { shape } = findSchema;

/** The form's fields as the user left them, valid or not. */
export const findFormValuesSchema = z.object({
  /** Empty until a species is chosen. */
  speciesId: shape.speciesId,
  identification: shape.identification,
  stage: shape.stage,
  sex: shape.sex,
  dataType: shape.dataType,
  method: shape.method,
  habitat: shape.habitat,
  waterBody: shape.waterBody,
  abundance: z.number().nullable(),
  notes: z.string(),
});

/** Validates the form's values and converts them to the fields of a find. */
export const findFormSchema = findFormValuesSchema.extend({
  speciesId: shape.speciesId.min(1),
  abundance: z.number().nullable().pipe(shape.abundance),
  notes: z.string().transform(sanitizeOptionalText),
});

export type FindFormValues = z.infer<typeof findFormValuesSchema>;

export const FORM_FIELD_NAMES = findFormValuesSchema.keyof().options;

export function toFindFormValues(find: Pick<Find, keyof FindFormValues>): FindFormValues {
  return findFormValuesSchema.parse({ ...find, notes: find.notes ?? '' });
}

const prefillSchema = z
  .object({
    speciesId: shape.speciesId.refine((speciesId) => getSpecies(speciesId) !== undefined),
    identification: shape.identification.default(FIND_DEFAULTS.identification),
    stage: shape.stage.default(FIND_DEFAULTS.stage),
    dataType: shape.dataType.default(FIND_DEFAULTS.dataType),
  })
  .refine(isValidTaxon);

/**
 * Returns the values of a new find. Method, habitat and water body carry over from `previousFind`.
 * `prefill` holds route parameters, and is ignored as a whole if one of them is invalid.
 */
export function createFindFormValues(previousFind: Find | null, prefill: unknown): FindFormValues {
  const { method, habitat, waterBody } = previousFind ?? FIND_DEFAULTS;
  return toFindFormValues({
    ...FIND_DEFAULTS,
    speciesId: '',
    notes: null,
    method,
    habitat,
    waterBody,
    ...prefillSchema.safeParse(prefill).data,
  });
}
