import { screen } from '@testing-library/react-native';

import { ConversationsScreen } from '../../../src/views/messaging/ConversationsScreen';
import { buildPage } from '../../support/builders';
import { buildConversation, buildMessage } from '../../support/messaging';
import { renderScreen } from '../../support/render';

it('names the next step when there is no conversation', async () => {
  await renderScreen(ConversationsScreen);

  expect(await screen.findByText('No messages yet')).toBeVisible();
});

it('lists a new conversation with its unread count when its first message arrives', async () => {
  const { emitEvent } = await renderScreen(ConversationsScreen, {
    routes: { 'GET /conversations': buildPage([buildConversation()]) },
  });
  await screen.findByText('Text 1');
  const lastMessage = buildMessage(2, { sentAt: '2026-05-15T10:00:00Z' });

  await emitEvent(
    'conversation:changed',
    buildConversation({ id: 'other', title: 'Farm', kind: 'site', unreadCount: 2, lastMessage }),
  );

  expect(
    screen.getByRole('button', { name: /^Farm · 2 unread messages · Julien Favre: Text 2/ }),
  ).toBeVisible();
});

it('names a conversation whose other party deleted their account', async () => {
  await renderScreen(ConversationsScreen, {
    routes: { 'GET /conversations': buildPage([buildConversation({ title: '' })]) },
  });

  expect(await screen.findByText('Deleted account')).toBeVisible();
});
