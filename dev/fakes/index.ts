import type { Services } from '../../src/services';
import type { PushService } from '../../src/services/push';
import { createFakeBilling } from './billing';
import { createFakePushService } from './push';

interface Fakes {
  services: Pick<Services, 'push' | 'createBilling'>;
  /** The developer's controls for those services. */
  actionsByLabel: Record<string, () => void>;
}

export function createFakes(devicePush: PushService): Fakes {
  const push = createFakePushService(devicePush);
  const billing = createFakeBilling();
  return {
    services: { push, createBilling: billing.createService },
    actionsByLabel: {
      'Send test notification': push.sendTestNotification,
      'Cancel next purchase': billing.cancelNextPurchase,
      'Fail next purchase': billing.failNextPurchase,
    },
  };
}
