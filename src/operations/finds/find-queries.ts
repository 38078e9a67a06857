import { getFind, listRecentSpeciesIds } from '@/database/finds';
import { listFindPhotos } from '@/database/photos';
import { getTransect } from '@/database/transects';
import type { Find } from '@/domain/find';
import type { Photo } from '@/domain/photo';
import type { Transect } from '@/domain/transect';

import type { AppContext } from '../context';

/** Bounds the cost of the query for recent species. */
const RECENT_FIND_COUNT = 500;

export interface FindDetail {
  find: Find;
  photos: Photo[];
  /** Null for an incidental find. */
  transect: Transect | null;
}

/** Returns null if the find does not exist. */
export function loadFindDetail(
  { database }: AppContext,
  findId: string,
): Promise<FindDetail | null> {
  return database.read(async (connection) => {
    const find = await getFind(connection, findId);
    if (!find) return null;
    return {
      find,
      photos: await listFindPhotos(connection, [findId]),
      transect: find.transectId ? await getTransect(connection, find.transectId) : null,
    };
  });
}

export interface FindFormRecords {
  savedPhotos: Photo[];
  transect: Transect | null;
  recentSpeciesIds: string[];
}

/** Returns the stored records that the form shows beside its draft. */
export function loadFindFormRecords(
  { database }: AppContext,
  findId: string,
  transectId: string | null,
): Promise<FindFormRecords> {
  return database.read(async (connection) => ({
    savedPhotos: await listFindPhotos(connection, [findId]),
    transect: transectId ? await getTransect(connection, transectId) : null,
    recentSpeciesIds: await listRecentSpeciesIds(connection, RECENT_FIND_COUNT),
  }));
}
