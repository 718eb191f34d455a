import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { AccountsParams } from '../accounts/routes';
import type { AlertsParams } from '../alerts/routes';
import type { AuthParams } from '../auth/routes';
import type { BackOfficeParams } from '../backOffice/routes';
import type { DirectoryParams } from '../directory/routes';
import type { FieldworkParams } from '../fieldwork/routes';
import type { MessagingParams } from '../messaging/routes';
import type { ModerationParams } from '../moderation/routes';
import type { MonitoringParams } from '../monitoring/routes';
import type { ReportsParams } from '../reports/routes';
import type { SettingsParams } from '../settings/routes';
import type { SitesParams } from '../sites/routes';
import type { StudiesParams } from '../studies/routes';
import type { SubscriptionParams } from '../subscription/routes';
import type { SyncParams } from '../sync/routes';
import type { TransferParams } from '../transfer/routes';

export type TabParams = {
  Home: undefined;
  Map: undefined;
  Alerts: undefined;
  Messages: undefined;
  More: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountsParams &
  AlertsParams &
  AuthParams &
  BackOfficeParams &
  DirectoryParams &
  FieldworkParams &
  MessagingParams &
  ModerationParams &
  MonitoringParams &
  ReportsParams &
  SettingsParams &
  SitesParams &
  StudiesParams &
  SubscriptionParams &
  SyncParams &
  TransferParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export interface RouteDefinition<Name extends keyof RootParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** The header title, until the screen sets its own. */
  titleKey: ParseKeys;
  /** The link that opens the screen, as in `sites/:siteId` for `fulmara://sites/<id>`. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export type RouteDefinitions<Params> = {
  [Name in keyof Params & keyof RootParams]: RouteDefinition<Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- types `useNavigation` app-wide.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
