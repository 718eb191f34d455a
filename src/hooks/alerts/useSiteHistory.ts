import type { Schemas } from '../../api/types';
import { ALERT_EVENTS } from '../../store/alerts/keys';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';
import { useStrikePolling } from './useStrikePolling';

export function useSiteEvents(id: string): PagedQueryResult<Schemas['SiteEvent']> {
  return usePagedQuery({
    key: ['siteEvents', id],
    fetchPage: (api, cursor) =>
      api.get('/sites/{id}/events', { params: { path: { id }, query: { cursor } } }),
    events: ALERT_EVENTS,
    siteId: id,
  });
}

export function useStrikeDays(id: string): PagedQueryResult<Schemas['StrikeDay']> {
  return usePagedQuery({
    key: ['strikeDays', id],
    fetchPage: (api, cursor) =>
      api.get('/sites/{id}/strike-days', { params: { path: { id }, query: { cursor } } }),
    events: ALERT_EVENTS,
  });
}

export function useRecentStrikes(id: string): QueryResult<Schemas['RecentStrikes']> {
  const query = useQuery({
    key: ['recentStrikes', id],
    fetch: (api) => api.get('/sites/{id}/recent-strikes', { params: { path: { id } } }),
    events: ALERT_EVENTS,
    siteId: id,
  });
  useStrikePolling(query.refresh);
  return query;
}
