import type { RouteDefinitions } from '../navigation/types';
import { SiteDetailScreen } from './detail/SiteDetailScreen';
import { SiteEditorScreen } from './editor/SiteEditorScreen';

export type SiteTab = 'overview' | 'events' | 'documents' | 'team';

export type SitesParams = {
  SiteEditor: { siteId?: string } | undefined;
  SiteDetail: { siteId: string; tab?: SiteTab };
};

export const sitesRoutes: RouteDefinitions<SitesParams> = {
  SiteEditor: { component: SiteEditorScreen, titleKey: 'sites.editor.newTitle' },
  SiteDetail: {
    component: SiteDetailScreen,
    titleKey: 'sites.detail.title',
    path: 'sites/:siteId',
  },
};
