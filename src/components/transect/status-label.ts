import type { ParseKeys } from 'i18next';

import type { Transect } from '@/domain/transect';

/** An imported transect is always finished, so its source says more than its status. */
export function getStatusLabelKey({
  status,
  source,
}: Pick<Transect, 'status' | 'source'>): ParseKeys {
  return source === 'imported' ? 'fields.source.imported' : `fields.status.${status}`;
}
