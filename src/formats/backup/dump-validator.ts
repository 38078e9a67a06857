import { AppError } from '@/domain/app-error';

import type { DumpPage } from './dump';
import type { DumpCounts } from './manifest';

export interface DumpValidator {
  /** Takes the pages in entry order. */
  addPage(page: DumpPage): void;
  /** Checks the totals against `expectedCounts` and returns the ids of the dump's photos. */
  finish(expectedCounts: DumpCounts): ReadonlySet<string>;
}

function requireRule(isSatisfied: boolean, rule: string): void {
  if (!isSatisfied) throw new AppError('backup.damagedRecords', { rule });
}

function addUniqueId(ids: Set<string>, id: string): void {
  requireRule(!ids.has(id), 'id is unique');
  ids.add(id);
}

/** Checks the rules that span rows: unique ids, references, one open transect and counts. */
export function createDumpValidator(): DumpValidator {
  const transectIds = new Set<string>();
  const findIds = new Set<string>();
  const photoIds = new Set<string>();
  let settingsCount = 0;
  let openTransectCount = 0;
  let trackPointCount = 0;

  function addPage(page: DumpPage): void {
    switch (page.table) {
      case 'settings':
        settingsCount += page.rows.length;
        break;
      case 'transects':
        for (const { id, status } of page.rows) {
          addUniqueId(transectIds, id);
          if (status !== 'finished') openTransectCount += 1;
        }
        break;
      case 'trackPoints':
        requireRule(transectIds.has(page.transectId), 'trackPoints.transectId exists');
        trackPointCount += page.rows.length;
        break;
      case 'finds':
        for (const { id, transectId } of page.rows) {
          addUniqueId(findIds, id);
          requireRule(
            transectId === null || transectIds.has(transectId),
            'finds.transectId exists',
          );
        }
        break;
      case 'photos':
        for (const { id, findId } of page.rows) {
          addUniqueId(photoIds, id);
          requireRule(findIds.has(findId), 'photos.findId exists');
        }
    }
  }

  function finish(expectedCounts: DumpCounts): ReadonlySet<string> {
    requireRule(settingsCount === 1, 'settings has one row');
    requireRule(openTransectCount <= 1, 'at most one transect is open');
    requireRule(transectIds.size === expectedCounts.transects, 'counts.transects matches');
    requireRule(trackPointCount === expectedCounts.trackPoints, 'counts.trackPoints matches');
    requireRule(findIds.size === expectedCounts.finds, 'counts.finds matches');
    requireRule(photoIds.size === expectedCounts.photos, 'counts.photos matches');
    return photoIds;
  }

  return { addPage, finish };
}
