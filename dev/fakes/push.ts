import type { PushService } from '../../src/services/push';

export interface FakePushService extends PushService {
  /** Delivers a message that the server did not send. Needs a signed-in user. */
  sendTestNotification(): Promise<void>;
}

export function createFakePushService(push: PushService): FakePushService {
  return {
    ...push,
    sendTestNotification: () =>
      push.showNotification({
        id: `test-${Date.now()}`,
        category: 'alert',
        title: 'Test notification',
        body: 'No lightning was detected. Tap to open Alerts.',
        link: 'fulmara://alerts',
      }),
  };
}
