import type { Route } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import { syncRoutes } from '../sync/routes';
import { SyncBanner } from '../sync/SyncBanner';
import { signedInRoutes } from './routes';

interface SignedInScreenLayoutProps {
  route: Route<string>;
  options: NativeStackNavigationOptions;
  children: ReactElement;
}

function getPathParamValues({ name, params = {} }: Route<string>): string {
  const path = signedInRoutes[name as keyof typeof signedInRoutes]?.path;
  return JSON.stringify(Object.entries(params).filter(([param]) => path?.includes(`:${param}`)));
}

export function SignedInScreenLayout({
  route,
  options,
  children,
}: SignedInScreenLayoutProps): ReactElement {
  return (
    <>
      {options.headerShown !== false && !(route.name in syncRoutes) && <SyncBanner />}
      {/* A link to another record reuses the open route. Its screen must not keep its state. */}
      <Fragment key={getPathParamValues(route)}>{children}</Fragment>
    </>
  );
}
