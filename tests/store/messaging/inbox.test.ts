import { waitFor } from '@testing-library/react-native';

import { countUnreadMessages } from '../../../src/store/messaging/inbox';
import { buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { buildConversation } from '../../support/messaging';
import { createPhoneWithFakeServer } from '../../support/testPhone';

async function startInbox(page, sites = []) {
  const { phone, server } = await createPhoneWithFakeServer({
    sites,
    routes: { 'GET /conversations': page },
  });
  const { inbox } = (await phone.startStores()).messaging;
  await inbox.refresh.run();
  return { phone, server, inbox };
}

it('counts the unread messages of pages that are not loaded', async () => {
  const { inbox } = await startInbox({
    ...buildPage([buildConversation({ unreadCount: 2 })], 'next'),
    unreadCount: 5,
  });

  inbox.upsert(buildConversation({ unreadCount: 0 }));

  expect(countUnreadMessages(inbox.store.getState())).toBe(3);
});

it('keeps a conversation that arrives during a refresh', async () => {
  const { server, inbox } = await startInbox(buildPage([]));
  server.setRoutes({
    'GET /conversations': () => {
      server.socket.emit('conversation:changed', buildConversation());
      return buildPage([]);
    },
  });

  await inbox.refresh.run();

  expect(inbox.store.getState().conversations).toHaveLength(1);
});

it('drops a site’s conversation when the access to the site ends', async () => {
  const site = buildSite();
  const { server, inbox } = await startInbox(
    buildPage([buildConversation({ kind: 'site', siteId: site.id })]),
    [site],
  );
  const refuse = () => buildErrorResponse(404, 'not_found');
  server.setRoutes({
    'GET /conversations/{id}': refuse,
    'GET /conversations/{id}/messages': refuse,
  });

  server.socket.emit('site:changed', { id: site.id });

  await waitFor(() => expect(inbox.store.getState().conversations).toEqual([]));
});

it('restores the conversations on a start without a connection', async () => {
  const { phone } = await startInbox(buildPage([buildConversation()]));
  phone.setAirplaneMode(true);

  const { messaging } = await phone.startStores();

  expect(messaging.inbox.store.getState().conversations).toEqual([buildConversation()]);
});
