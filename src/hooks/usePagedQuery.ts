import { useMemo, useState } from 'react';
import type { ApiClient } from '../api/client';
import type { Page } from '../api/pages';
import { type QueryOptions, type QueryResult, useQuery } from './useQuery';
import { useStableCallback } from './useStableCallback';
import { useUserStores } from './useStores';

export interface PagedQueryOptions<Item> extends Omit<QueryOptions<unknown>, 'fetch'> {
  fetchPage(api: ApiClient, cursor: string | undefined): Promise<Page<Item>>;
}

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): Promise<void>;
}

/** Like `useQuery`, for a cursor list. A refresh reloads as many pages as the user has opened. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const { api, queries } = useUserStores();
  const keyJson = JSON.stringify(options.key);
  const [pageCounts] = useState(() => new Map<string, number>());
  const [isLoadingMore, setIsLoadingMore] = useState(false);

  async function fetchPages(loadedPages: Page<Item>[]): Promise<Page<Item>[]> {
    const pages = [...loadedPages];
    while (pages.length < (pageCounts.get(keyJson) ?? 1) && pages.at(-1)?.nextCursor !== null) {
      pages.push(await fetchPage(api, pages.at(-1)?.nextCursor ?? undefined));
    }
    return pages;
  }

  const query = useQuery({ ...options, fetch: () => fetchPages([]) });
  const items = useMemo(() => query.data?.flatMap((page) => page.items), [query.data]);

  const loadMore = useStableCallback(async () => {
    const entry = queries.getEntryStore<Page<Item>[]>(options.key).getState();
    const pages = entry.data ?? [];
    if (isLoadingMore || !pages.at(-1)?.nextCursor) {
      return;
    }
    pageCounts.set(keyJson, pages.length + 1);
    setIsLoadingMore(true);
    // During a refresh the cached pages are stale, so they cannot be extended.
    const loadedPages = entry.isFetching ? [] : pages;
    await queries.fetch(options.key, () => fetchPages(loadedPages), options.isPersisted ?? true);
    setIsLoadingMore(false);
  });

  const hasMore = Boolean(query.data?.at(-1)?.nextCursor);
  return { ...query, data: items, hasMore, isLoadingMore, loadMore };
}
