import type { PageRequest } from '@/database/paging';
import { listTransectSummaries, type TransectSummary } from '@/database/transect-summaries';

import type { AppContext } from '../context';

export const TRANSECT_PAGE_SIZE = 20;

/** Returns one page of transects, newest first. */
export function listTransects(
  { database }: AppContext,
  page: PageRequest,
): Promise<TransectSummary[]> {
  return database.read((connection) => listTransectSummaries(connection, page));
}
