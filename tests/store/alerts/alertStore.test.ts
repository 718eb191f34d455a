import { waitFor } from '@testing-library/react-native';

import { useUnreadAlertCount } from '../../../src/hooks/alerts/useUnreadAlertCount';
import { buildAlert } from '../../support/alerts';
import { renderScreenHook } from '../../support/render';

async function startWithOneUnreadAlert() {
  const rendering = await renderScreenHook(useUnreadAlertCount, {
    routes: {
      'GET /unread-alerts': { count: 1, lastSequence: 1 },
      'PUT /me/push-device': undefined,
    },
  });
  await waitFor(() => expect(rendering.result.current).toBe(1));
  return rendering;
}

it('makes one request and vibrates once for a burst of alerts', async () => {
  const { result, server, services } = await startWithOneUnreadAlert();
  const initialRequestCount = server.getRequests('GET /unread-alerts').length;
  server.setRoutes({ 'GET /unread-alerts': { count: 501, lastSequence: 501 } });

  for (let sequence = 2; sequence <= 501; sequence++) {
    server.socket?.emit('alert:new', buildAlert({ sequence }));
  }

  await waitFor(() => expect(result.current).toBe(501));
  expect(server.getRequests('GET /unread-alerts')).toHaveLength(initialRequestCount + 1);
  expect(services.haptics.triggeredFeedback).toEqual(['warning']);
});

it('vibrates for an alert that arrived while the socket was down', async () => {
  const { server, services, setAirplaneMode } = await startWithOneUnreadAlert();
  await setAirplaneMode(true);
  server.setRoutes({ 'GET /unread-alerts': { count: 2, lastSequence: 2 } });

  await setAirplaneMode(false);

  await waitFor(() => expect(services.haptics.triggeredFeedback).toEqual(['warning']));
});

it('lowers the count without vibrating when another device reads an alert', async () => {
  const { result, server, services, emitEvent } = await startWithOneUnreadAlert();
  server.setRoutes({ 'GET /unread-alerts': { count: 0, lastSequence: 1 } });

  await emitEvent('alert:changed', buildAlert());

  await waitFor(() => expect(result.current).toBe(0));
  expect(services.haptics.triggeredFeedback).toEqual([]);
});

it('unregisters the device when its permission is withdrawn', async () => {
  const { server, services, emitEvent } = await startWithOneUnreadAlert();

  services.push.permission = 'refused';
  await emitEvent('sync:required', {});

  await waitFor(() => expect(server.getRequests('DELETE /me/push-device')).toHaveLength(1));
});
