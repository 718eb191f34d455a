import { waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../support/fakeServer';
import { buildConversation, buildMessage } from '../../support/messaging';
import { createPhoneWithFakeServer } from '../../support/testPhone';

async function startMessaging() {
  const { phone, server, services } = await createPhoneWithFakeServer();
  const sentInputs = [];
  const storeMessage = (input) => buildMessage(sentInputs.push(input), { id: input.id });
  const refusal = { code: 'message_blocked', message: 'Not accepted.' };
  server.socketHandlers['message:send'] = (input) =>
    input.body === 'Refused' ? { error: refusal } : { data: storeMessage(input) };
  server.setRoutes({ 'POST /messages': ({ body }) => storeMessage(body) });
  const { messaging, socket } = await phone.startStores();
  const send = (body, photos = []) => messaging.sendMessage(buildConversation(), { body, photos });
  const getSentBodies = () => sentInputs.map(({ body }) => body);
  return { phone, server, services, messaging, socket, send, sentInputs, getSentBodies };
}

it('sends the messages written offline, in order, after a restart', async () => {
  const { phone, send, getSentBodies } = await startMessaging();
  phone.setAirplaneMode(true);
  send('First');
  send('Second');

  await phone.startStores();
  phone.setAirplaneMode(false);

  await waitFor(() => expect(getSentBodies()).toEqual(['First', 'Second']));
});

it('keeps a refused message and sends the next one', async () => {
  const { messaging, send, getSentBodies } = await startMessaging();

  send('Refused');
  send('Next');

  await waitFor(() => expect(getSentBodies()).toEqual(['Next']));
  expect(messaging.unsentMessages.store.getState()).toMatchObject([
    { body: 'Refused', refusal: 'Not accepted.' },
  ]);
});

it('sends by REST while the socket is disconnected', async () => {
  const { server, socket, send } = await startMessaging();
  socket.disconnect();

  send('Hello');

  await waitFor(() =>
    expect(server.getRequests('POST /messages')).toMatchObject([{ body: { body: 'Hello' } }]),
  );
});

it('uploads only the missing photo after an interruption', async () => {
  const { server, services, send, sentInputs } = await startMessaging();
  const replies = [{ id: 'first' }, buildErrorResponse(503, 'unavailable'), { id: 'second' }];
  server.setRoutes({ 'POST /conversations/{id}/photos': () => replies.shift() });
  const picks = [await services.photos.takePhoto(), await services.photos.takePhoto()];

  send(
    '',
    picks.flatMap(({ files }) => files),
  );

  await waitFor(() => expect(sentInputs).toMatchObject([{ photoIds: ['first', 'second'] }]));
});

it('deletes the copy of a photo once its message is sent', async () => {
  const { server, services, send } = await startMessaging();
  server.setRoutes({ 'POST /conversations/{id}/photos': { id: 'photo' } });
  const { files } = await services.photos.takePhoto();

  send('', files);

  await waitFor(async () => expect(await services.files.hasFile(files[0])).toBe(false));
});

it('does not send a message that is deleted while its photo uploads', async () => {
  const { server, services, messaging, send, getSentBodies } = await startMessaging();
  const { store, remove } = messaging.unsentMessages;
  server.setRoutes({
    'POST /conversations/{id}/photos': () => {
      remove(store.getState()[0].id);
      return { id: 'photo' };
    },
  });

  send('Deleted', (await services.photos.takePhoto()).files);
  send('Next');

  await waitFor(() => expect(getSentBodies()).toEqual(['Next']));
});
