import type { Find } from '@/domain/find';
import type { Timestamp } from '@/domain/timestamp';
import type { Transect } from '@/domain/transect';

import type { ExportSource } from './export-source';
import { isContentId } from './kml-import/content-id';

function omitImportTime(time: Timestamp, { id, createdAt }: Find | Transect): string {
  return isContentId(id) && time === createdAt ? '' : time;
}

/**
 * A foreign record without a time got the time of its import, and only its notes say so. This
 * empties those times, for an export that is read without its notes.
 */
export function omitImportTimes(source: ExportSource): ExportSource {
  return {
    ...source,
    transects: source.transects.map((transect) => ({
      ...transect,
      startedAt: omitImportTime(transect.startedAt, transect),
    })),
    async *readFindPages(transect) {
      for await (const page of source.readFindPages(transect)) {
        const finds = page.finds.map((find) => ({
          ...find,
          observedAt: omitImportTime(find.observedAt, find),
        }));
        yield { ...page, finds };
      }
    },
  };
}
