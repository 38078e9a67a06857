import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';

/** A carousel's page indicator. */
export function PhotoCounter({ index, count }: { index: number; count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      isFigure
      label={`${index + 1} / ${count}`}
      aria-label={t('find.photos.position', { number: index + 1, total: count })}
    />
  );
}
