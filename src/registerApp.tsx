import { type ReactElement, useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services';
import type { BuildSettings } from './services/configuration';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(createServices: (buildSettings: BuildSettings) => Services): void {
  function Root(buildSettings: BuildSettings): ReactElement {
    const [services] = useState(() => createServices(buildSettings));
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
