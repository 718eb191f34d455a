import type { RouteDefinitions } from '../navigation/types';

export type TransferParams = {
  SiteImport: undefined;
  DataExport: undefined;
};

export const transferRoutes: Partial<RouteDefinitions<TransferParams>> = {};
