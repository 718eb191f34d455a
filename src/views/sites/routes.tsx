import type { RouteDefinitions } from '../navigation/types';

export type SitesParams = {
  SiteEditor: { siteId?: string } | undefined;
  SiteDetail: { siteId: string; tab?: 'overview' | 'events' | 'documents' | 'team' };
};

export const sitesRoutes: Partial<RouteDefinitions<SitesParams>> = {};
