import { accountsRoutes } from '../accounts/routes';
import { alertsRoutes } from '../alerts/routes';
import { authRoutes } from '../auth/routes';
import { backOfficeRoutes } from '../backOffice/routes';
import { directoryRoutes } from '../directory/routes';
import { fieldworkRoutes } from '../fieldwork/routes';
import { messagingRoutes } from '../messaging/routes';
import { moderationRoutes } from '../moderation/routes';
import { monitoringRoutes } from '../monitoring/routes';
import { reportsRoutes } from '../reports/routes';
import { settingsRoutes } from '../settings/routes';
import { sitesRoutes } from '../sites/routes';
import { studiesRoutes } from '../studies/routes';
import { subscriptionRoutes } from '../subscription/routes';
import { syncRoutes } from '../sync/routes';
import { transferRoutes } from '../transfer/routes';

export const signedOutRoutes = authRoutes;

export const signedInRoutes = {
  ...accountsRoutes,
  ...alertsRoutes,
  ...backOfficeRoutes,
  ...directoryRoutes,
  ...fieldworkRoutes,
  ...messagingRoutes,
  ...moderationRoutes,
  ...monitoringRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...sitesRoutes,
  ...studiesRoutes,
  ...subscriptionRoutes,
  ...syncRoutes,
  ...transferRoutes,
};
