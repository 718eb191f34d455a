// Entry point of debug builds: the native adapters, with the fake push and billing.
import { type ReactElement, useState } from 'react';
import { AppRegistry, DevSettings } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { Services } from '../src/services';
import { type BuildSettings, createNativeServices } from '../src/services/native';
import { createFakePushService } from './fakes/push';

function createDebugServices(buildSettings: BuildSettings): Services {
  const services = createNativeServices(buildSettings);
  const push = createFakePushService(services.push);
  DevSettings.addMenuItem('Send test notification', push.sendTestNotification);
  return { ...services, push };
}

function Root(buildSettings: BuildSettings): ReactElement {
  const [services] = useState(() => createDebugServices(buildSettings));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
