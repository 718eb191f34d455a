import type { PushMessage, PushPermission, PushService } from '../../src/services/push';
import { createEmitter } from '../../src/utils/emitter';

function convertPermission(permission: NotificationPermission): PushPermission {
  return permission === 'granted' ? 'granted' : 'refused';
}

export function createPushService(): PushService {
  const messages = createEmitter<PushMessage>();
  const presses = createEmitter<string>();
  const notifications: Notification[] = [];
  let isRegistered = false;

  return {
    getPermission: async () => convertPermission(Notification.permission),
    requestPermission: async () => convertPermission(await Notification.requestPermission()),
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
      notifications.splice(0).forEach((notification) => notification.close());
    },
    async showNotification(message) {
      if (isRegistered) {
        messages.emit(message);
        const notification = new Notification(message.title, {
          body: message.body,
          tag: message.id,
        });
        notification.addEventListener('click', () => presses.emit(message.link));
        notifications.push(notification);
      }
    },
    onMessage: messages.subscribe,
    onNotificationPress: presses.subscribe,
  };
}
