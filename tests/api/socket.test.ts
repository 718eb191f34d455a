import { NetworkError } from '../../src/api/errors';
import { createSocketClient } from '../../src/api/socket';
import { computeRetryDelayMs } from '../../src/utils/backoff';
import { installFakeClock } from '../support/async';
import { FakeServer } from '../support/fakeServer';

function connectClient() {
  const server = new FakeServer();
  const client = createSocketClient({
    url: '',
    token: '',
    createSocket: server.createSocket,
    onRefused() {},
  });
  client.connect();
  return { server, client };
}

beforeEach(installFakeClock);

it('resolves with the data of an acknowledgement', async () => {
  const { server, client } = connectClient();
  server.socketHandlers['message:send'] = (payload) => ({ data: payload });

  expect(await client.send('message:send', 'Hello')).toBe('Hello');
});

it('rejects with the error of an acknowledgement', async () => {
  const { server, client } = connectClient();
  const error = { code: 'blocked', message: 'You cannot write to this person.' };
  server.socketHandlers['message:send'] = () => ({ error });

  await expect(client.send('message:send', 'Hello')).rejects.toMatchObject(error);
});

it('refuses to send while disconnected', async () => {
  const { client } = connectClient();
  client.disconnect();

  await expect(client.send('message:send', 'Hello')).rejects.toBeInstanceOf(NetworkError);
});

it('reconnects after the server closed the connection', () => {
  const { server } = connectClient();

  server.socket.disconnect('io server disconnect');
  jest.advanceTimersByTime(computeRetryDelayMs(0));

  expect(server.socket.connected).toBe(true);
});

it('cancels a planned reconnection when disconnected', () => {
  const { server, client } = connectClient();
  server.socket.disconnect('io server disconnect');

  client.disconnect();
  jest.runAllTimers();

  expect(server.socket.connected).toBe(false);
});
