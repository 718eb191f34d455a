import type { Schemas } from '../../api/types';
import { useStrikePolling } from '../alerts/useStrikePolling';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

export function useSiteMonitoring(siteId: string): QueryResult<Schemas['SiteMonitoring']> {
  const query = useQuery({
    key: ['siteMonitoring', siteId],
    fetch: (api) => api.get('/sites/{id}/monitoring', { params: { path: { id: siteId } } }),
    siteId,
  });
  useStrikePolling(query.refresh);
  return query;
}

export function useSources(): QueryResult<Schemas['MonitoringSources']> {
  return useQuery({ key: ['sources'], fetch: (api) => api.get('/sources') });
}

export function useStormChecks(): PagedQueryResult<Schemas['StormCheck']> {
  return usePagedQuery({
    key: ['stormChecks'],
    fetchPage: (api, cursor) => api.get('/storm-checks', { params: { query: { cursor } } }),
    events: ['site:changed', 'alert:changed'],
  });
}

export function useSourceHealth(): QueryResult<Schemas['SourceHealth'][]> {
  const query = useQuery({
    key: ['sourceHealth'],
    fetch: async (api) => (await api.get('/admin/source-health')).sources,
    isPersisted: false,
  });
  useStrikePolling(query.refresh);
  return query;
}
