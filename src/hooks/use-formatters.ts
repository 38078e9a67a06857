import { FORMATTERS, type Formatters } from '@/i18n/formatters';

import { useLocale } from './use-settings';

export function useFormatters(): Formatters {
  return FORMATTERS[useLocale()];
}
