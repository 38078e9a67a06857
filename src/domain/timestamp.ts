import { z } from 'zod';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** The phone's clock and a fix's clock may disagree by this much. */
const CLOCK_SKEW_TOLERANCE_MS = 2 * MS_PER_MINUTE;

/** ISO 8601 with milliseconds and the UTC offset of the recording: 2026-05-09T08:10:00.000+02:00. */
export type Timestamp = string;

/** An offset can move the years 0000 and 9999 out of the range of SQLite's date functions. */
const TIMESTAMP_PATTERN =
  /^(?!0000|9999)\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}[+-](?:0\d|1[0-4]):[0-5]\d$/;

/** Returns whether `text` has the `Timestamp` form and names a date that exists. */
export function isTimestamp(text: string): boolean {
  if (!TIMESTAMP_PATTERN.test(text)) return false;
  const dayOfMonth = Number(text.slice(8, 10));
  // Every month has 28 days. Date rolls 30 February over to March, which changes the day.
  return dayOfMonth <= 28 || new Date(`${text.slice(0, 10)}T00:00:00Z`).getUTCDate() === dayOfMonth;
}

export const timestampSchema = z.string().refine(isTimestamp);

export function createTimestamp(epochMs: number, utcOffsetMinutes: number): Timestamp {
  const localTime = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, -1);
  const offsetMagnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(offsetMagnitude / 60)).padStart(2, '0');
  const minutes = String(offsetMagnitude % 60).padStart(2, '0');
  return `${localTime}${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function toEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Returns whether `epochMs` is later than `nowMs` by more than two clocks may disagree. */
export function isInFuture(epochMs: number, nowMs: number): boolean {
  return epochMs > nowMs + CLOCK_SKEW_TOLERANCE_MS;
}

/** Returns the local date of `timestamp`, such as "2026-05-09". */
export function getDatePart(timestamp: Timestamp): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}
