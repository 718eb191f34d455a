import type { RouteDefinitions } from '../navigation/types';

export type ReportsParams = {
  Reports: undefined;
  ReportBuilder: { siteId: string; sourceId?: string; reportId?: string };
  ReportDetail: { reportId: string };
};

export const reportsRoutes: Partial<RouteDefinitions<ReportsParams>> = {};
