import { NO_VALUE, type Formatters } from '@/i18n/formatters';

/** A lower rate gets more decimals, so that it never reads as zero. */
export function formatRate(rate: number | null, { formatNumber }: Formatters): string {
  if (rate === null) return NO_VALUE;
  if (rate === 0 || rate >= 100) return formatNumber(rate);
  if (rate >= 1) return formatNumber(rate, 1);
  return formatNumber(rate, Math.max(2, Math.ceil(-Math.log10(rate))));
}
