import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ConversationScreen } from '../../../src/views/messaging/ConversationScreens';
import { buildPage, buildUser } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import {
  buildConversation,
  buildMessage,
  buildThreadRoutes,
  CONVERSATION_ID,
  SENDER_ID,
} from '../../support/messaging';
import { renderScreen } from '../../support/render';

const user = buildUser();
const acceptMessage = ({ id, body }) => ({
  data: buildMessage(2, { id, body, senderId: user.id }),
});
const refuseMessage = () => ({ error: { code: 'rate_limited', message: 'Too quickly.' } });

async function renderThread({ routes, services } = {}) {
  const result = await renderScreen(ConversationScreen, {
    params: { conversationId: CONVERSATION_ID },
    user,
    services,
    routes: { ...buildThreadRoutes(), ...routes },
  });
  result.server.socketHandlers['message:send'] = acceptMessage;
  await screen.findByLabelText('Your message');
  return result;
}

const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Your message'), text);

async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}

it('shows a message as sent and empties the composer', async () => {
  await renderThread();

  await sendMessage('Hello');

  expect(await screen.findByText(/^Sent/)).toBeVisible();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

it('shows a message as read once a recipient has read it', async () => {
  const { emitEvent } = await renderThread();
  await sendMessage('Hello');

  await emitEvent(
    'conversation:read',
    buildConversation({ lastSequence: 2, othersReadSequence: 2 }),
  );

  expect(await screen.findByText(/^Read/)).toBeVisible();
});

it('shows a message as waiting while the phone is offline', async () => {
  const { setAirplaneMode } = await renderThread();
  await setAirplaneMode(true);

  await sendMessage('Hello');

  expect(await screen.findByText('Waiting for a connection')).toBeVisible();
});

it('keeps the text of a refused message, with the reason', async () => {
  const { server } = await renderThread();
  server.socketHandlers['message:send'] = refuseMessage;

  await sendMessage('Hello');

  expect(await screen.findByText('Not sent · Too quickly.')).toBeVisible();
  expect(screen.getByText('Hello')).toBeVisible();
});

it('sends a refused message again on request', async () => {
  const { server } = await renderThread();
  server.socketHandlers['message:send'] = refuseMessage;
  await sendMessage('Hello');
  await screen.findByText(/^Not sent/);
  server.socketHandlers['message:send'] = acceptMessage;

  await pressButton('Try again');

  expect(await screen.findByText(/^Sent/)).toBeVisible();
});

it('keeps a text over 4,000 characters in the composer and says by how much', async () => {
  await renderThread();

  await sendMessage('a'.repeat(4002));

  expect(screen.getByText(/^2 characters too long/)).toBeVisible();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('a'.repeat(4002));
});

it('disables Send for a blank text', async () => {
  await renderThread();

  typeMessage('  \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('attaches one of the user’s published reports', async () => {
  const report = {
    id: 'report',
    title: 'Inspection report',
    number: '2027-0001',
    state: 'published',
    publishedOn: '2027-01-05',
  };
  const { server } = await renderThread({ routes: { 'GET /reports': buildPage([report]) } });
  const handleMessage = jest.fn(acceptMessage);
  server.socketHandlers['message:send'] = handleMessage;

  await pressButton('Attach');
  await pressButton('Attach a report');
  await pressButton(/Inspection report/);
  await pressButton('Send');

  await waitFor(() =>
    expect(handleMessage).toHaveBeenCalledWith(expect.objectContaining({ reportId: 'report' })),
  );
});

it('restores the draft after a restart', async () => {
  const { services } = await renderThread();
  typeMessage('Half a sentence');
  screen.unmount();

  await renderThread({ services });

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a sentence');
});

it('marks unread messages as read and shows where they begin', async () => {
  const { server } = await renderThread({
    routes: {
      'GET /conversations/{id}': buildConversation({ unreadCount: 1, readSequence: 0 }),
      'POST /conversations/{id}/read': buildConversation(),
    },
  });

  await waitFor(() =>
    expect(server.getRequests('POST /conversations/{id}/read')[0].body).toEqual({ sequence: 1 }),
  );
  expect(screen.getByText('New messages')).toBeVisible();
});

it('fetches a missed message when a later one arrives', async () => {
  const { server, emitEvent } = await renderThread();
  server.setRoutes(
    buildThreadRoutes(buildConversation(), [buildMessage(3), buildMessage(2), buildMessage(1)]),
  );

  await emitEvent('message:new', buildMessage(3));

  expect(await screen.findByText('Text 2')).toBeVisible();
});

it('loads the earlier page at the top of the thread', async () => {
  const getPage = ({ query }) =>
    query.cursor ? buildPage([buildMessage(1)]) : buildPage([buildMessage(2)], 'older');
  await renderThread({ routes: { 'GET /conversations/{id}/messages': getPage } });

  fireEvent(screen.getByText('Text 2'), 'endReached');

  expect(await screen.findByText('Text 1')).toBeVisible();
});

it('replaces a message that a moderator removes', async () => {
  const { emitEvent } = await renderThread();

  await emitEvent('message:removed', buildMessage(1, { state: 'removed', body: '' }));

  expect(screen.getByText('Removed by a moderator')).toBeVisible();
  expect(screen.queryByText('Text 1')).toBeNull();
});

it('hides the messages when the access to the conversation ends', async () => {
  const { server, emitEvent } = await renderThread();
  server.setRoutes({ 'GET /conversations/{id}': () => buildErrorResponse(404, 'not_found') });

  await emitEvent('sync:required');

  expect(await screen.findByText('This conversation is no longer available')).toBeVisible();
  expect(screen.queryByText('Text 1')).toBeNull();
});

it('opens the report form from a message’s menu', async () => {
  const { navigations } = await renderThread();

  fireEvent(screen.getByText('Text 1'), 'longPress');
  await pressButton('Report message');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'ReportMessage', params: { messageId: 'message-1', senderName: 'Julien Favre' } },
    ]),
  );
});

it('blocks a message’s sender after a confirmation', async () => {
  const { server } = await renderThread({ routes: { 'POST /blocks': {} } });
  server.setRoutes({
    'GET /conversations/{id}/members': buildPage([
      { id: SENDER_ID, displayName: 'Julien Favre', isBlocked: true },
    ]),
  });

  fireEvent(screen.getByText('Text 1'), 'longPress');
  await pressButton('Block Julien Favre');
  await pressButton('Block');

  await waitFor(() =>
    expect(server.getRequests('POST /blocks')[0].body).toEqual({
      conversationId: CONVERSATION_ID,
      userId: SENDER_ID,
    }),
  );
  expect(await screen.findByText('You have blocked Julien Favre.')).toBeVisible();
});
