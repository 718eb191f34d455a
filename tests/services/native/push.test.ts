import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createPushService } from '../../../src/services/native/push';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const link = 'fulmara://alerts/1';
const message = { id: '1', category: 'alert', title: 'Strike', body: '1.2 km', link };
const createPress = (token) => ({ notification: { data: { link, token } } });

let push;
let pressedLinks;

function mockAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockAuthorization(AuthorizationStatus.AUTHORIZED);
  notifee.getInitialNotification.mockResolvedValue(null);
  push = createPushService();
  pressedLinks = [];
  push.onNotificationPress((pressedLink) => pressedLinks.push(pressedLink));
});

test('displays a message on the channel of its category', async () => {
  await push.register('claire');

  await push.showNotification(message);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Strike',
    android: { channelId: 'alert' },
  });
});

test('keeps markup as text on Android', async () => {
  await push.register('claire');

  await push.showNotification({ ...message, body: 'R&D <b>' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('R&amp;D &lt;b>');
});

test('displays nothing after unregister', async () => {
  await push.register('claire');
  await push.unregister();

  await push.showNotification(message);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('returns refused when the user denies the permission', async () => {
  mockAuthorization(AuthorizationStatus.DENIED);

  expect(await push.requestPermission()).toBe('refused');
});

test('only calls the handlers when the permission is refused', async () => {
  mockAuthorization(AuthorizationStatus.DENIED);
  const handler = jest.fn();
  push.onMessage(handler);
  await push.register('claire');

  await push.showNotification(message);

  expect(handler).toHaveBeenCalledWith(message);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async (source) => {
  await push.register('claire');

  await notifee[source].mock.lastCall[0]({ type: EventType.PRESS, detail: createPress('claire') });

  expect(pressedLinks).toEqual([link]);
});

test('reports no press when a notification is dismissed', async () => {
  await push.register('claire');

  await notifee.onForegroundEvent.mock.lastCall[0]({
    type: EventType.DISMISSED,
    detail: createPress('claire'),
  });

  expect(pressedLinks).toEqual([]);
});

test('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue(createPress('claire'));

  await push.register('claire');

  expect(pressedLinks).toEqual([link]);
});

test("ignores a press on another user's notification", async () => {
  notifee.getInitialNotification.mockResolvedValue(createPress('karim'));

  await push.register('claire');

  expect(pressedLinks).toEqual([]);
});
