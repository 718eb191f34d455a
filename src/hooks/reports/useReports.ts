import { fetchAllPages } from '../../api/pages';
import type { Schemas } from '../../api/types';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

export type Report = Schemas['Report'];

interface ReportFilter {
  siteId?: string;
  category?: Schemas['ReportCategory'];
}

const REPORT_EVENTS = ['report:changed'];

export function useReports(filter: ReportFilter): PagedQueryResult<Report> {
  return usePagedQuery({
    key: ['reports', 'list', filter],
    events: REPORT_EVENTS,
    siteId: filter.siteId,
    fetchPage: (api, cursor) => api.get('/reports', { params: { query: { ...filter, cursor } } }),
  });
}

export function useReport(id: string | undefined): QueryResult<Report> {
  return useQuery({
    key: ['reports', 'detail', id],
    events: REPORT_EVENTS,
    isEnabled: id !== undefined,
    fetch: (api) => api.get('/reports/{id}', { params: { path: { id: id! } } }),
  });
}

export function useReportRecipients({
  id,
  version,
  sharedWith,
}: Report): QueryResult<Schemas['ReportRecipient'][]> {
  return useQuery({
    key: ['reports', 'recipients', id, version, sharedWith],
    isPersisted: false,
    fetch: (api) =>
      fetchAllPages((query) =>
        api.get('/reports/{id}/recipients', { params: { path: { id }, query } }),
      ),
  });
}

export function useReportSources(siteId: string): PagedQueryResult<Schemas['ReportSource']> {
  return usePagedQuery({
    key: ['reports', 'sources', siteId],
    siteId,
    isPersisted: false,
    fetchPage: (api, cursor) =>
      api.get('/report-sources', { params: { query: { siteId, cursor } } }),
  });
}

export function useReportSource(
  siteId: string,
  id: string | undefined,
): QueryResult<Schemas['ReportSourceDetail']> {
  return useQuery({
    key: ['reports', 'source', id],
    siteId,
    isPersisted: false,
    isEnabled: id !== undefined,
    keepsPreviousData: true,
    fetch: (api) => api.get('/report-sources/{id}', { params: { path: { id: id! } } }),
  });
}
