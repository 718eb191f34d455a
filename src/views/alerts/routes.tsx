import type { RouteDefinitions } from '../navigation/types';
import { AlertLinkScreen } from './AlertLinkScreen';
import { AlertSettingsScreen } from './AlertSettingsScreen';
import { NotificationChannelsScreen } from './NotificationChannelsScreen';

export type AlertsParams = {
  AlertSettings: { siteId?: string } | undefined;
  AlertLink: { alertId: string };
  NotificationChannels: undefined;
};

export const alertsRoutes: RouteDefinitions<AlertsParams> = {
  AlertSettings: { component: AlertSettingsScreen, titleKey: 'alerts.settings.title' },
  AlertLink: { component: AlertLinkScreen, titleKey: 'alerts.link.title', path: 'alerts/:alertId' },
  NotificationChannels: {
    component: NotificationChannelsScreen,
    titleKey: 'alerts.channels.title',
  },
};
