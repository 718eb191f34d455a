import type { RouteDefinitions } from '../navigation/types';

export type AccountsParams = {
  Company: undefined;
  Subscription: { reason?: string } | undefined;
  Settings: undefined;
  ShareSite: { siteId: string };
  AcceptInvitation: undefined;
  BackOffice: undefined;
};

export const accountsRoutes: Partial<RouteDefinitions<AccountsParams>> = {};

export type RecoveryParams = {
  ForgotPassword: { email?: string } | undefined;
};

/** Shown while signed out. */
export const recoveryRoutes: Partial<RouteDefinitions<RecoveryParams>> = {};
