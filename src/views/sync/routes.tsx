import type { RouteDefinitions } from '../navigation/types';

export type SyncParams = {
  Sync: undefined;
  SyncConflict: { recordId: string };
};

export const syncRoutes: Partial<RouteDefinitions<SyncParams>> = {};
