// Entry point of debug builds: the native adapters, with the fake push and billing.
import { DevSettings } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createNativeServices } from '../src/services/native';
import { createFakes } from './fakes';

registerApp((buildSettings) => {
  const services = createNativeServices(buildSettings);
  const fakes = createFakes(services.push);
  for (const [label, runAction] of Object.entries(fakes.actionsByLabel)) {
    DevSettings.addMenuItem(label, runAction);
  }
  return { ...services, ...fakes.services };
});
