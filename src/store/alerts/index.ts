import type { Schemas } from '../../api/types';
import type { UserContext } from '../userContext';
import { createPushDevice, type PushDevice } from './pushDevice';
import { createUnreadAlerts, type UnreadAlertStore } from './unreadAlerts';

export interface AlertStore {
  unread: UnreadAlertStore;
  pushDevice: PushDevice;
}

export function createAlertStore(context: UserContext): AlertStore {
  context.socket.subscribe<Schemas['PushMessage']>('push:new', (message) => {
    context.services.push.showNotification(message).catch(console.warn);
  });
  return { unread: createUnreadAlerts(context), pushDevice: createPushDevice(context) };
}
