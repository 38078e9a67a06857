import { useTranslation } from 'react-i18next';

import { getLocalName } from '@/domain/taxon';

import { useLocale } from './use-settings';

/** Returns a function that gives a species' local name, or "Unknown species". */
export function useLocalName(): (speciesId: string) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return (speciesId) => getLocalName(speciesId, locale) ?? t('fields.unknownSpecies');
}
