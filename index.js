// Entry point of release builds.
import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

function Root(buildSettings) {
  const [services] = useState(() => createNativeServices(buildSettings));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
