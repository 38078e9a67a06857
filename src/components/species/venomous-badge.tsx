import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { getSpecies } from '@/domain/species';

/** Renders nothing for a species that is not venomous. */
export function VenomousBadge({ speciesId }: { speciesId: string }): ReactNode {
  const { t } = useTranslation();
  if (!getSpecies(speciesId)?.isVenomous) return null;
  return <Badge tone="error" icon={TriangleAlert} label={t('find.species.venomous')} />;
}
