// Entry point of debug builds: the native adapters, with the fake push and billing.
import { DevSettings } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/native';
import { createFakePushService } from './fakes/push';

registerApp((buildSettings) => {
  const services = createNativeServices(buildSettings);
  const push = createFakePushService(services.push);
  DevSettings.addMenuItem('Send test notification', push.sendTestNotification);
  return { ...services, push };
});
