import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/error-message';

import { useFormatters } from './use-formatters';

/** Returns a function that gives the user's message for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (error) => getErrorMessage(error, t, formatters);
}
