import type { Formatters } from '@/i18n/formatters';

/** Stands for a figure that is unknown, which is not the same as zero. */
export const NO_VALUE = '–';

/** Keeps about two or three significant digits, so that a low rate does not read as zero. */
export function formatRate(rate: number | null, { formatNumber }: Formatters): string {
  if (rate === null) return NO_VALUE;
  if (rate === 0 || rate >= 100) return formatNumber(rate);
  return formatNumber(rate, rate < 1 ? 2 : 1);
}
