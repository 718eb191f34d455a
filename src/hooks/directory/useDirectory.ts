import type { Schemas } from '../../api/types';
import { useDebouncedValue } from '../useDebouncedValue';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

export const SEARCH_DELAY_MS = 250;

export interface DirectoryFilters {
  query: string;
  region: string;
  country?: string;
  skill?: Schemas['Skill'];
}

export function useDirectory(
  filters: DirectoryFilters,
): PagedQueryResult<Schemas['DirectoryEntry']> {
  const query = useDebouncedValue(filters.query.trim(), SEARCH_DELAY_MS) || undefined;
  const region = useDebouncedValue(filters.region.trim(), SEARCH_DELAY_MS) || undefined;
  const search = { query, region, country: filters.country, skill: filters.skill };
  return usePagedQuery({
    key: ['directory', 'search', search],
    fetchPage: (api, cursor) => api.get('/directory', { params: { query: { ...search, cursor } } }),
    isPersisted: !query && !region,
    keepsPreviousData: true,
  });
}

export function useDirectoryEntry(id: string): QueryResult<Schemas['DirectoryEntry']> {
  return useQuery({
    key: ['directory', 'entry', id],
    fetch: (api) => api.get('/directory/{id}', { params: { path: { id } } }),
  });
}
