import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { createEmitter } from '../../utils/emitter';
import type { PushMessage, PushPermission, PushService } from '../push';

function convertSettings({ authorizationStatus }: NotificationSettings): PushPermission {
  const grantedStatuses = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];
  return grantedStatuses.includes(authorizationStatus) ? 'granted' : 'refused';
}

async function getPermission(): Promise<PushPermission> {
  return convertSettings(await notifee.getNotificationSettings());
}

function buildNotification(message: PushMessage, token: string): Notification {
  const { id, category, title, body, link } = message;
  return {
    id,
    title: escapeOnAndroid(title),
    body: escapeOnAndroid(body),
    data: { link, token },
    // MainApplication.kt creates one channel per category.
    android: { channelId: category, smallIcon: 'ic_notification', showTimestamp: true },
    ios: { sound: 'default', threadId: category },
  };
}

/** Android parses a notification's title and body as HTML. */
function escapeOnAndroid(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createPushService(): PushService {
  const messages = createEmitter<PushMessage>();
  const presses = createEmitter<string>();
  let registeredToken: string | null = null;

  function reportPress(notification?: Notification): void {
    if (notification?.data?.token === registeredToken) {
      presses.emit(String(notification.data.link));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission: async () => convertSettings(await notifee.requestPermission()),
    async register(token) {
      registeredToken = token;
      reportPress((await notifee.getInitialNotification())?.notification);
    },
    async unregister() {
      registeredToken = null;
      await notifee.cancelAllNotifications();
    },
    async showNotification(message) {
      const permission = await getPermission();
      if (registeredToken === null) {
        return;
      }
      messages.emit(message);
      if (permission === 'granted') {
        await notifee.displayNotification(buildNotification(message, registeredToken));
      }
    },
    onMessage: messages.subscribe,
    onNotificationPress: presses.subscribe,
  };
}
