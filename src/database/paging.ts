import type { SqlValue } from '@/services/database';

/** The sort key of a row in a list that is ordered newest first. */
export interface PageCursor {
  epochMs: number;
  id: string;
}

export interface PageRequest {
  /** The cursor of the previous page's last row, or null for the first page. */
  after: PageCursor | null;
  limit: number;
}

/** Returns the parameters of the condition `(epochMs, id) < (?, ?)`. */
export function toCursorParameters(after: PageCursor | null): SqlValue[] {
  return after ? [after.epochMs, after.id] : [Number.MAX_SAFE_INTEGER, ''];
}
