import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushPermission } from '../../services/push';
import { createSerialTask } from '../serialTask';
import type { UserContext } from '../userContext';
import { ALERT_CHANNELS_KEY } from './keys';

export interface PushDevice {
  store: StoreApi<{ permission?: PushPermission }>;
  /** Opens the system settings when the user refuses, or the system no longer asks. */
  requestPermission(): Promise<void>;
}

/** Keeps this device registered with the server while it is allowed to show notifications. */
export function createPushDevice({ api, queries, services, onResync }: UserContext): PushDevice {
  const store = createStore<{ permission?: PushPermission }>(() => ({}));
  let reportedPermission: PushPermission | undefined;

  const report = createSerialTask(async () => {
    const permission = await services.push.getPermission();
    store.setState({ permission });
    if (permission === reportedPermission) {
      return;
    }
    if (permission === 'granted') {
      await api.put('/me/push-device', { body: { name: services.device.getDeviceName() } });
    } else {
      await api.delete('/me/push-device');
    }
    reportedPermission = permission;
    queries.invalidate(ALERT_CHANNELS_KEY);
  });
  // The permission changes in a system dialog or in the system settings, and a resync follows both.
  onResync(report.run);

  return {
    store,
    async requestPermission() {
      if ((await services.push.requestPermission()) === 'refused') {
        await services.device.openSettings();
      }
      await report.run();
    },
  };
}
