import { z } from 'zod';

import { CONDITION_ENUMS, TRANSECT_SOURCES, TRANSECT_STATUSES } from './enums';
import { timestampSchema, toEpochMs } from './timestamp';

export const MAX_TRANSECT_NAME_LENGTH = 80;
export const MAX_OBSERVER_COUNT = 99;
export const MIN_TEMPERATURE_C = -30;
export const MAX_TEMPERATURE_C = 60;

const temperatureSchema = z.number().min(MIN_TEMPERATURE_C).max(MAX_TEMPERATURE_C).nullable();

/** Effort and conditions. Null means "not recorded". */
export const conditionsSchema = z.object({
  protocol: z.enum(CONDITION_ENUMS.protocol).nullable(),
  observerCount: z.int().min(1).max(MAX_OBSERVER_COUNT).nullable(),
  airTemperatureC: temperatureSchema,
  waterTemperatureC: temperatureSchema,
  cloud: z.enum(CONDITION_ENUMS.cloud).nullable(),
  wind: z.enum(CONDITION_ENUMS.wind).nullable(),
  rain: z.enum(CONDITION_ENUMS.rain).nullable(),
  /** The observer recorded every species that they detected. */
  isCompleteList: z.boolean(),
});

/** The one declaration of a transect's fields. */
export const transectSchema = z.object({
  id: z.guid(),
  name: z.string().min(1).max(MAX_TRANSECT_NAME_LENGTH),
  observer: z.string().nullable(),
  notes: z.string().nullable(),
  status: z.enum(TRANSECT_STATUSES),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  distanceM: z.number().min(0),
  /** Recording time before `resumedAt`, pauses excluded. Null for an imported line without times. */
  activeDurationMs: z.int().min(0).nullable(),
  /** Time of the last start or resume. Null unless `status` is active. */
  resumedAt: timestampSchema.nullable(),
  /** Shared by all visits of one route. It equals the id of the first visit, which may be deleted. */
  routeId: z.guid(),
  ...conditionsSchema.shape,
  source: z.enum(TRANSECT_SOURCES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type Transect = z.infer<typeof transectSchema>;

export const TRANSECT_FIELD_NAMES = transectSchema.keyof().options;

export const EMPTY_CONDITIONS: Conditions = {
  protocol: null,
  observerCount: null,
  airTemperatureC: null,
  waterTemperatureC: null,
  cloud: null,
  wind: null,
  rain: null,
  isCompleteList: false,
};

/** Returns the recording time up to `nowMs`, pauses excluded, or null if it is unknown. */
export function getActiveDurationMs(
  { activeDurationMs, resumedAt }: Pick<Transect, 'activeDurationMs' | 'resumedAt'>,
  nowMs: number,
): number | null {
  if (activeDurationMs === null || resumedAt === null) return activeDurationMs;
  return activeDurationMs + Math.max(0, nowMs - toEpochMs(resumedAt));
}

/** Returns the time between start and end that was not recorded, or null if either is unknown. */
export function getPausedDurationMs({
  startedAt,
  endedAt,
  activeDurationMs,
}: Transect): number | null {
  if (endedAt === null || activeDurationMs === null) return null;
  return Math.max(0, toEpochMs(endedAt) - toEpochMs(startedAt) - activeDurationMs);
}
