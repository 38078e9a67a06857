import type { PageCursor, PageRequest } from '@/database/paging';

import type { AppContext } from '../context';

export type PageOperation<Input, Row> = (
  context: AppContext,
  page: PageRequest,
  input: Input,
) => Promise<Row[]>;

export interface LoadedRows<Input, Row> {
  /** The input that `rows` answer. */
  input: Input;
  rows: Row[];
  hasMore: boolean;
}

type LoadRows<Input, Row> = (
  context: AppContext,
  input: Input,
  rowCount: number,
) => Promise<LoadedRows<Input, Row>>;

/**
 * Returns a function that loads the first `rowCount` rows of a list. While the input and the records
 * are unchanged, it reads only the rows after those that it last returned.
 */
export function createPageLoader<Input, Row extends PageCursor>(
  loadPage: PageOperation<Input, Row>,
): LoadRows<Input, Row> {
  let cache: { key: string; rows: Row[] } | undefined;
  return async (context, input, rowCount) => {
    const key = JSON.stringify([context.stores.recordRevision$.peek(), input]);
    const cachedRows = cache?.key === key ? cache.rows.slice(0, rowCount) : [];
    const page = { after: cachedRows.at(-1) ?? null, limit: rowCount - cachedRows.length };
    const rows = [...cachedRows, ...(await loadPage(context, page, input))];
    cache = { key, rows };
    return { input, rows, hasMore: rows.length === rowCount };
  };
}
