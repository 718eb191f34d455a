import type { Schemas } from '../../api/types';
import { SEARCH_DELAY_MS } from '../directory/useDirectory';
import { useApi } from '../useApi';
import { useDebouncedValue } from '../useDebouncedValue';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

// No query here is persisted: other people's messages must not stay on a moderator's phone.

export function useListings(
  state: Schemas['ListingState'],
  searchText: string,
): PagedQueryResult<Schemas['Listing']> {
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  return usePagedQuery({
    key: ['moderation', 'listings', state, query],
    fetchPage: (api, cursor) =>
      api.get('/admin/listings', { params: { query: { state, query, cursor } } }),
    isPersisted: false,
  });
}

export function useListing(id: string): QueryResult<Schemas['Listing']> {
  return useQuery({
    key: ['moderation', 'listing', id],
    fetch: (api) => api.get('/admin/listings/{id}', { params: { path: { id } } }),
    isPersisted: false,
  });
}

export function useMessageReports(): PagedQueryResult<Schemas['MessageReport']> {
  return usePagedQuery({
    key: ['moderation', 'reports'],
    fetchPage: (api, cursor) =>
      api.get('/admin/message-reports', { params: { query: { cursor } } }),
    isPersisted: false,
  });
}

export function useMessageReport(id: string): QueryResult<Schemas['MessageReportDetail']> {
  return useQuery({
    key: ['moderation', 'report', id],
    fetch: (api) => api.get('/admin/message-reports/{id}', { params: { path: { id } } }),
    isPersisted: false,
  });
}

export function useSuspensions(): PagedQueryResult<Schemas['Suspension']> {
  return usePagedQuery({
    key: ['moderation', 'suspensions'],
    fetchPage: (api, cursor) => api.get('/admin/suspensions', { params: { query: { cursor } } }),
    isPersisted: false,
  });
}

export function useModerationLog(): PagedQueryResult<Schemas['ModerationLogEntry']> {
  return usePagedQuery({
    key: ['moderation', 'log'],
    fetchPage: (api, cursor) => api.get('/admin/moderation-log', { params: { query: { cursor } } }),
    isPersisted: false,
  });
}

interface ModerationActions {
  reviewListing(listingId: string, input: Schemas['ListingReviewInput']): Promise<unknown>;
  decideReport(reportId: string, input: Schemas['MessageReportDecisionInput']): Promise<unknown>;
  liftSuspension(userId: string): Promise<unknown>;
}

export function useModerationActions(): ModerationActions {
  const api = useApi();
  return {
    reviewListing: (id, body) =>
      api.post('/admin/listings/{id}/review', { params: { path: { id } }, body }),
    decideReport: (id, body) =>
      api.post('/admin/message-reports/{id}/decision', { params: { path: { id } }, body }),
    liftSuspension: (id) => api.delete('/admin/suspensions/{id}', { params: { path: { id } } }),
  };
}
