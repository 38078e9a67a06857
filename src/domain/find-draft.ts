import { z } from 'zod';

import { findSchema } from './find';
import { findFormValuesSchema } from './find-form';
import { getFixPosition } from './find-position';
import { isAccurateForFind, type Fix } from './fix';
import { photoSchema, type Photo } from './photo';

const { shape } = findSchema;

const draftPositionSchema = z.object({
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
  position: draftPositionSchema.nullable(),
  observedAt: shape.observedAt.nullable(),
  /** Their files are already stored. Their rows are written with the find. */
  addedPhotos: z.array(photoSchema),
  removedPhotoIds: z.array(photoSchema.shape.id),
});

export type DraftPosition = z.infer<typeof draftPositionSchema>;
export type FindDraft = z.infer<typeof findDraftSchema>;

/** After a kill between the commit and the closing of the draft, added photos have their rows. */
export function listUnsavedPhotos(draft: FindDraft, savedPhotos: readonly Photo[]): Photo[] {
  return draft.addedPhotos.filter((photo) => !savedPhotos.some(({ id }) => id === photo.id));
}

/** Returns the photos that the find will have once `draft` is saved. */
export function listDraftPhotos(draft: FindDraft, savedPhotos: readonly Photo[]): Photo[] {
  const keptPhotos = savedPhotos.filter(({ id }) => !draft.removedPhotoIds.includes(id));
  return [...keptPhotos, ...listUnsavedPhotos(draft, savedPhotos)];
}

/** The user may have moved any distance since `fix`, so the position's accuracy is unknown. */
export function createLastKnownPosition(fix: Fix, nowMs: number): DraftPosition {
  const lastKnownAgeMs = Math.max(0, nowMs - fix.epochMs);
  return { ...getFixPosition(fix), accuracyM: null, lastKnownAgeMs };
}

export function hasLowAccuracy({ lastKnownAgeMs, accuracyM }: DraftPosition): boolean {
  return lastKnownAgeMs !== null || (accuracyM !== null && !isAccurateForFind(accuracyM));
}
