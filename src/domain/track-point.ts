import { z } from 'zod';

import { coordinateSchema } from './geodesy';
import { timestampSchema } from './timestamp';

/** The one declaration of a track point's fields. Only imported points lack accuracy or time. */
export const trackPointSchema = z.object({
  ...coordinateSchema.shape,
  altitudeM: z.number().nullable(),
  accuracyM: z.number().min(0).nullable(),
  recordedAt: timestampSchema.nullable(),
  /** Starts at 0 and increments after each pause or interruption. */
  segment: z.int().min(0),
});

export type TrackPoint = z.infer<typeof trackPointSchema>;

export const TRACK_POINT_FIELD_NAMES = trackPointSchema.keyof().options;
