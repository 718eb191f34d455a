import type { Schemas } from '../../api/types';
import { ALERT_EVENTS, ALERT_LIST_KEY } from '../../store/alerts/keys';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

/** Each refresh starts from the newest alert, so none that arrived while offline is skipped. */
export function useAlerts(kind?: Schemas['AlertKind']): PagedQueryResult<Schemas['Alert']> {
  return usePagedQuery({
    key: [...ALERT_LIST_KEY, kind ?? 'all'],
    fetchPage: (api, cursor) => api.get('/alerts', { params: { query: { kind, cursor } } }),
    events: ALERT_EVENTS,
  });
}

export function useAlert(id: string): QueryResult<Schemas['Alert']> {
  return useQuery({
    key: ['alerts', 'detail', id],
    fetch: (api) => api.get('/alerts/{id}', { params: { path: { id } } }),
    isPersisted: false,
  });
}
