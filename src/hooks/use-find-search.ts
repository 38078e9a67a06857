import { useState } from 'react';

import type { FindSearchResult } from '@/database/find-summaries';
import {
  FIND_PAGE_SIZE,
  searchFinds,
  type FindFilter,
  type FindSearch,
} from '@/operations/review/search-finds';

import { usePagedQuery, type PagedQuery } from './use-paged-query';

const MAX_QUERY_LENGTH = 100;
const EMPTY_SEARCH: FindSearch = { query: '', filter: 'all' };

export interface FindSearchState {
  search: FindSearch;
  results: PagedQuery<FindSearch, FindSearchResult>;
  /** True if there are no finds at all, as opposed to none that match. */
  hasNoFinds: boolean;
  setQuery: (query: string) => void;
  setFilter: (filter: FindFilter) => void;
  clearSearch: () => void;
}

export function useFindSearch(): FindSearchState {
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const results = usePagedQuery(searchFinds, FIND_PAGE_SIZE, search);
  const { data } = results;
  return {
    search,
    results,
    hasNoFinds: data?.rows.length === 0 && data.input.query === '' && data.input.filter === 'all',
    setQuery: (query) => setSearch({ ...search, query: query.slice(0, MAX_QUERY_LENGTH) }),
    setFilter: (filter) => setSearch({ ...search, filter }),
    clearSearch: () => setSearch(EMPTY_SEARCH),
  };
}
