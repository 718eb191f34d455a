import type { RouteDefinitions } from '../navigation/types';

export type AlertsParams = {
  AlertSettings: { siteId?: string } | undefined;
  AlertLink: { alertId: string };
  NotificationChannels: undefined;
};

export const alertsRoutes: Partial<RouteDefinitions<AlertsParams>> = {};
