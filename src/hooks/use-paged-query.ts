import { useState } from 'react';

import type { PageCursor } from '@/database/paging';
import {
  createPageLoader,
  type LoadedRows,
  type PageOperation,
} from '@/operations/review/page-loader';

import { useRecordQuery, type RecordQuery } from './use-record-query';

export interface PagedQuery<Input, Row> extends RecordQuery<LoadedRows<Input, Row>> {
  loadNextPage: () => void;
}

/**
 * A list that grows by `pageSize` rows. A change of the records reloads as many rows as were loaded,
 * so the scroll position holds. A change of `input` (compared by identity) returns to one page.
 */
export function usePagedQuery<Input, Row extends PageCursor>(
  loadPage: PageOperation<Input, Row>,
  pageSize: number,
  input: Input,
): PagedQuery<Input, Row> {
  const [loadRows] = useState(() => createPageLoader(loadPage));
  const [request, setRequest] = useState({ input, rowCount: pageSize });
  const rowCount = request.input === input ? request.rowCount : pageSize;
  const query = useRecordQuery(loadRows, input, rowCount);

  function loadNextPage(): void {
    if (query.data?.hasMore && !query.isLoading) {
      setRequest({ input, rowCount: query.data.rows.length + pageSize });
    }
  }

  return { ...query, loadNextPage };
}
