import { z } from 'zod';

import { findSchema } from './find';
import { photoSchema } from './photo';

const { shape } = findSchema;

/** What the user enters, before validation. */
const findFormValuesSchema = z.object({
  /** Empty until a species is chosen. */
  speciesId: shape.speciesId,
  identification: shape.identification,
  stage: shape.stage,
  sex: shape.sex,
  dataType: shape.dataType,
  method: shape.method,
  habitat: shape.habitat,
  waterBody: shape.waterBody,
  abundance: z.string(),
  notes: z.string(),
});

const findPositionSchema = z.object({
  lat: shape.lat,
  lon: shape.lon,
  altitudeM: shape.altitudeM,
  accuracyM: shape.accuracyM,
  /** The age of a last-known fix when the form took it. Null for a fresh fix. */
  lastKnownAgeMs: z.number().nullable(),
});

/** The state of the find form, for a new or a saved find. */
export const findDraftSchema = z.object({
  /** Assigned when the form opens, so that saving twice writes one record. */
  findId: shape.id,
  transectId: shape.transectId,
  isNew: z.boolean(),
  /** Whether discarding the draft would lose something that the user entered. */
  isChanged: z.boolean(),
  values: findFormValuesSchema,
  /** Both are null until the form gets a fix. */
  position: findPositionSchema.nullable(),
  observedAt: shape.observedAt.nullable(),
  /** Their files are already stored. Their rows are written with the find. */
  addedPhotos: z.array(photoSchema),
  removedPhotoIds: z.array(photoSchema.shape.id),
});

export type FindFormValues = z.infer<typeof findFormValuesSchema>;
export type FindPosition = z.infer<typeof findPositionSchema>;
export type FindDraft = z.infer<typeof findDraftSchema>;
