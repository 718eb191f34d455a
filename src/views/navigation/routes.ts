import { accountsRoutes, recoveryRoutes } from '../accounts/routes';
import { alertsRoutes } from '../alerts/routes';
import { authRoutes } from '../auth/routes';
import { fieldworkRoutes } from '../fieldwork/routes';
import { messagingRoutes } from '../messaging/routes';
import { monitoringRoutes } from '../monitoring/routes';
import { reportsRoutes } from '../reports/routes';
import { sitesRoutes } from '../sites/routes';
import { studiesRoutes } from '../studies/routes';
import { syncRoutes } from '../sync/routes';
import { transferRoutes } from '../transfer/routes';

export const signedOutRoutes = { ...authRoutes, ...recoveryRoutes };

export const signedInRoutes = {
  ...accountsRoutes,
  ...alertsRoutes,
  ...fieldworkRoutes,
  ...messagingRoutes,
  ...monitoringRoutes,
  ...reportsRoutes,
  ...sitesRoutes,
  ...studiesRoutes,
  ...syncRoutes,
  ...transferRoutes,
};
