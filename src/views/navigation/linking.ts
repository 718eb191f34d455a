import type { LinkingOptions } from '@react-navigation/native';
import { signedInRoutes, signedOutRoutes } from './routes';
import type { RootParams } from './types';

export const LINK_PREFIX = 'fulmara://';

const routePaths = Object.entries({ ...signedOutRoutes, ...signedInRoutes })
  .filter(([, route]) => route.path !== undefined)
  .map(([name, route]) => [name, route.path]);

export const linking: LinkingOptions<RootParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Going back from a linked screen leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Map: 'map', Alerts: 'alerts', Messages: 'messages', More: 'more' },
      },
      ...Object.fromEntries(routePaths),
    },
  },
};
