import { useMessageNotifications } from '../../../src/hooks/messaging/useMessageNotifications';
import { useThread } from '../../../src/hooks/messaging/useThread';
import { buildMessage, buildThreadRoutes, CONVERSATION_ID } from '../../support/messaging';
import { renderScreenHook } from '../../support/render';

async function renderWithPush(useHook) {
  const result = await renderScreenHook(useHook, { routes: buildThreadRoutes() });
  await result.services.push.register(result.server.user.id);
  return result;
}

it('notifies of a message, with a link to its conversation', async () => {
  const { services, emitEvent } = await renderWithPush(useMessageNotifications);

  await emitEvent('message:new', buildMessage(1));

  expect(services.push.notifications).toMatchObject([
    { title: 'Julien Favre', body: 'Text 1', link: `fulmara://conversations/${CONVERSATION_ID}` },
  ]);
});

it('does not notify of the user’s own message', async () => {
  const { server, services, emitEvent } = await renderWithPush(useMessageNotifications);

  await emitEvent('message:new', buildMessage(1, { senderId: server.user.id }));

  expect(services.push.notifications).toEqual([]);
});

it('does not notify while the thread is on screen', async () => {
  const useOpenThread = () => [useMessageNotifications(), useThread(CONVERSATION_ID)];
  const { services, emitEvent } = await renderWithPush(useOpenThread);

  await emitEvent('message:new', buildMessage(2));

  expect(services.push.notifications).toEqual([]);
});
