import type { RouteDefinitions } from '../navigation/types';

export type MonitoringParams = {
  SourceHealth: undefined;
};

export const monitoringRoutes: Partial<RouteDefinitions<MonitoringParams>> = {};
