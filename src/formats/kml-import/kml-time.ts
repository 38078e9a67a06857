import {
  createTimestamp,
  isTimestamp,
  MS_PER_MINUTE,
  toEpochMs,
  type Timestamp,
} from '@/domain/timestamp';

import type { ImportEnvironment } from './records';

/** XML Schema's gYear, gYearMonth, date and dateTime. Seconds and the "T" are optional too. */
const TIME_PATTERN =
  /^(\d{4})(?:-(\d\d)(?:-(\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?)?)?)? ?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;

export interface KmlTime {
  timestamp: Timestamp;
  /** The text has no time of day, so `timestamp` is the start of its year, month or day. */
  isPartial: boolean;
}

/**
 * Returns null for text that is not a time. A time in UTC is expressed in the device's offset at
 * that instant, and a time without an offset is read as the device's local time.
 */
export function parseKmlTime(
  text: string,
  { getUtcOffsetMinutes }: Pick<ImportEnvironment, 'getUtcOffsetMinutes'>,
): KmlTime | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month = '01', day = '01', clockTime, seconds = '00', fraction = ''] = match;
  const [utcMark, offsetHours, offsetMinutes = '00'] = match.slice(7);
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const dateTime = `${year}-${month}-${day}T${clockTime ?? '00:00'}:${seconds}.${milliseconds}`;

  let timestamp = `${dateTime}${offsetHours ?? '+00'}:${offsetMinutes}`;
  if (!isTimestamp(timestamp)) return null;
  if (offsetHours === undefined) {
    const utcMs = toEpochMs(timestamp);
    const getOffsetMs = (epochMs: number): number =>
      Math.round(getUtcOffsetMinutes(epochMs)) * MS_PER_MINUTE;
    // The second lookup corrects the first across a change of daylight saving time.
    const epochMs = utcMark ? utcMs : utcMs - getOffsetMs(utcMs - getOffsetMs(utcMs));
    timestamp = createTimestamp(epochMs, getOffsetMs(epochMs) / MS_PER_MINUTE);
    // The conversion can leave the years 0001 to 9998.
    if (!isTimestamp(timestamp)) return null;
  }
  return { timestamp, isPartial: clockTime === undefined };
}
