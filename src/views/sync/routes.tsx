import type { RouteDefinitions } from '../navigation/types';
import { SyncConflictScreen } from './SyncConflictScreen';
import { SyncScreen } from './SyncScreen';

export type SyncParams = {
  Sync: undefined;
  SyncConflict: { recordId: string };
};

export const syncRoutes: RouteDefinitions<SyncParams> = {
  Sync: { component: SyncScreen, titleKey: 'navigation.menu.Sync', path: 'sync' },
  SyncConflict: { component: SyncConflictScreen, titleKey: 'sync.conflict.title' },
};
