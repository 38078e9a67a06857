import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sr } from 'date-fns/locale/sr';
import { srLatn } from 'date-fns/locale/sr-Latn';

import { METRES_PER_KILOMETRE } from '@/domain/geodesy';
import type { Locale } from '@/domain/settings';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type Timestamp,
} from '@/domain/timestamp';

/** Dates and times are those of the timestamp's own UTC offset, wherever the device is now. */
export interface Formatters {
  /** "9 May 2026" */
  formatDate(timestamp: Timestamp): string;
  /** "Saturday, 9 May 2026" */
  formatLongDate(timestamp: Timestamp): string;
  /** "08:10" */
  formatTime(timestamp: Timestamp): string;
  /** "9 May 2026, 08:10" */
  formatDateTime(timestamp: Timestamp): string;
  /** "1,234.5", with exactly `fractionDigits` decimals (default 0). */
  formatNumber(value: number, fractionDigits?: number): string;
  /** "1.28 km", with exactly `fractionDigits` decimals (default 2). */
  formatKilometers(distanceM: number, fractionDigits?: number): string;
  /** "812 m" */
  formatMeters(distanceM: number): string;
  /** "±4 m", rounded up so that a fix never looks better than it is. */
  formatAccuracy(accuracyM: number): string;
  /** "0:42:17" */
  formatElapsedTime(durationMs: number): string;
  /** "1 h 58 min", "2 h", "16 min" or "40 s" */
  formatDuration(durationMs: number): string;
  /** "43.87412° N 19.41087° E", with a decimal point in every locale. */
  formatCoordinates(position: { lat: number; lon: number }): string;
  /** "5.8 MB" */
  formatBytes(byteCount: number): string;
  /** "3 min ago" or "5 days ago" */
  formatAge(ageMs: number): string;
}

/** Stands for a figure that is unknown, which is not the same as zero. */
export const NO_VALUE = '–';

const SERBIAN_PATTERNS = {
  date: 'd. MMM yyyy.',
  longDate: 'EEEE, d. MMMM yyyy.',
  timeSeparator: ' ',
};

// The age texts are our own because date-fns declines Serbian durations wrongly.
const DATE_CONVENTIONS = {
  en: {
    locale: enGB,
    date: 'd MMM yyyy',
    longDate: 'EEEE, d MMMM yyyy',
    timeSeparator: ', ',
    age: '{duration} ago',
    days: 'days',
  },
  'sr-Cyrl': { locale: sr, ...SERBIAN_PATTERNS, age: 'пре {duration}', days: 'дана' },
  'sr-Latn': { locale: srLatn, ...SERBIAN_PATTERNS, age: 'pre {duration}', days: 'dana' },
};

const BYTE_UNITS = [
  { symbol: 'GB', byteCount: 1e9 },
  { symbol: 'MB', byteCount: 1e6 },
  { symbol: 'kB', byteCount: 1e3 },
];

/** Joins with a no-break space, so that a line never ends between a figure and its unit. */
function appendUnit(figure: string | number, unit: string): string {
  return `${figure}\u00a0${unit}`;
}

/** Returns noon of the timestamp's calendar day in the device's zone, which date-fns formats in. */
function getCalendarDay(timestamp: Timestamp): Date {
  return new Date(`${timestamp.slice(0, 10)}T12:00:00`);
}

function formatTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

function splitDuration(durationMs: number): Record<'hours' | 'minutes' | 'seconds', number> {
  const totalMs = Math.max(0, durationMs);
  return {
    hours: Math.floor(totalMs / MS_PER_HOUR),
    minutes: Math.floor((totalMs % MS_PER_HOUR) / MS_PER_MINUTE),
    seconds: Math.floor((totalMs % MS_PER_MINUTE) / MS_PER_SECOND),
  };
}

function formatElapsedTime(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0 && minutes === 0) return appendUnit(hours, 'h');
  if (hours > 0) return `${appendUnit(hours, 'h')} ${appendUnit(minutes, 'min')}`;
  return minutes > 0 ? appendUnit(minutes, 'min') : appendUnit(seconds, 's');
}

function formatCoordinates({ lat, lon }: { lat: number; lon: number }): string {
  const latitude = appendUnit(`${Math.abs(lat).toFixed(5)}°`, lat < 0 ? 'S' : 'N');
  const longitude = appendUnit(`${Math.abs(lon).toFixed(5)}°`, lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}

function createNumberFormatter(locale: Locale): Formatters['formatNumber'] {
  // Constructing a NumberFormat is a slow native call in Hermes.
  const formatsByDigits: Intl.NumberFormat[] = [];
  return (value, fractionDigits = 0) => {
    const numberFormat = (formatsByDigits[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
    const roundsToZero = Number(value.toFixed(fractionDigits)) === 0;
    return numberFormat.format(roundsToZero ? 0 : value);
  };
}

function createFormatters(appLocale: Locale): Formatters {
  const { locale, date, longDate, timeSeparator, age, days } = DATE_CONVENTIONS[appLocale];
  const formatNumber = createNumberFormatter(appLocale);
  const formatDate = (timestamp: Timestamp): string =>
    format(getCalendarDay(timestamp), date, { locale });
  return {
    formatDate,
    formatLongDate: (timestamp) => format(getCalendarDay(timestamp), longDate, { locale }),
    formatTime,
    formatDateTime: (timestamp) => formatDate(timestamp) + timeSeparator + formatTime(timestamp),
    formatNumber,
    formatKilometers: (distanceM, fractionDigits = 2) =>
      appendUnit(formatNumber(distanceM / METRES_PER_KILOMETRE, fractionDigits), 'km'),
    formatMeters: (distanceM) => appendUnit(formatNumber(distanceM), 'm'),
    formatAccuracy: (accuracyM) => appendUnit(`±${formatNumber(Math.ceil(accuracyM))}`, 'm'),
    formatElapsedTime,
    formatDuration,
    formatCoordinates,
    formatBytes(byteCount) {
      const unit = BYTE_UNITS.find((candidate) => byteCount >= candidate.byteCount);
      if (!unit) return appendUnit(formatNumber(byteCount), 'B');
      const size = Math.round((10 * byteCount) / unit.byteCount) / 10;
      const fractionDigits = size >= 100 || Number.isInteger(size) ? 0 : 1;
      return appendUnit(formatNumber(size, fractionDigits), unit.symbol);
    },
    formatAge(ageMs) {
      const dayCount = Math.floor(ageMs / MS_PER_DAY);
      const duration = dayCount >= 2 ? appendUnit(dayCount, days) : formatDuration(ageMs);
      return age.replace('{duration}', duration);
    },
  };
}

export const FORMATTERS: Record<Locale, Formatters> = {
  en: createFormatters('en'),
  'sr-Cyrl': createFormatters('sr-Cyrl'),
  'sr-Latn': createFormatters('sr-Latn'),
};
