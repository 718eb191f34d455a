import type { PushMessage, PushPermission, PushService } from '../../../src/services/push';
import { createEmitter } from '../../../src/utils/emitter';

export class FakePushService implements PushService {
  permission: PushPermission = 'granted';
  permissionRequestCount = 0;
  token: string | null = null;
  notifications: PushMessage[] = [];
  private readonly messages = createEmitter<PushMessage>();
  private readonly presses = createEmitter<string>();

  onMessage = this.messages.subscribe;
  onNotificationPress = this.presses.subscribe;
  getPermission = async () => this.permission;

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    return this.permission;
  };

  register = async (token: string) => {
    this.token = token;
  };

  unregister = async () => {
    this.token = null;
    this.notifications = [];
  };

  showNotification = async (message: PushMessage) => {
    if (this.token === null) {
      return;
    }
    this.messages.emit(message);
    if (this.permission === 'granted') {
      this.notifications = [...this.notifications.filter(({ id }) => id !== message.id), message];
    }
  };

  pressNotification(message: PushMessage) {
    this.presses.emit(message.link);
  }
}
