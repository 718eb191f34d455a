import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../../api/types';
import type { UserContext } from '../userContext';
import { createInbox, type Inbox } from './inbox';
import { createMessageSender } from './sender';
import { createThread, type Thread } from './thread';
import { type MessageContent, openUnsentMessages, type UnsentMessages } from './unsentMessages';

type Conversation = Schemas['Conversation'];
type Message = Schemas['Message'];

/** The content of each conversation's composer, by conversation id. */
type Drafts = Partial<Record<string, MessageContent>>;

const DRAFTS_KEY = 'messages';

export interface MessagingStore {
  inbox: Inbox;
  drafts: StoreApi<Drafts>;
  unsentMessages: UnsentMessages;
  getThread(conversationId: string): Thread;
  /** Stores the message on the phone, then sends it as soon as it can. */
  sendMessage(conversation: Conversation, content: MessageContent): void;
  retryMessage(messageId: string): void;
}

export function createMessagingStore(context: UserContext): MessagingStore {
  const { services, socket, draftStorage, profile } = context;
  const inbox = createInbox(context);
  const threads = new Map<string, Thread>();
  const drafts = createStore<Drafts>(() => draftStorage.read<Drafts>(DRAFTS_KEY) ?? {});
  const unsentMessages = openUnsentMessages(services, profile.store.getState().id);
  const sendUnsentMessages = createMessageSender(context, unsentMessages, receiveMessage);

  function getThread(conversationId: string): Thread {
    const thread = threads.get(conversationId) ?? createThread(context, inbox, conversationId);
    threads.set(conversationId, thread);
    return thread;
  }

  function receiveMessage(message: Message): void {
    getThread(message.conversationId).addMessage(message);
    unsentMessages.remove(message.id);
  }

  /** A change to a site can rename its conversations or end the access to them. */
  function refreshSiteConversations(site: Schemas['RecordReference']): void {
    inbox.store
      .getState()
      .conversations.filter(({ siteId }) => siteId === site.id)
      .forEach(({ id }) => void getThread(id).refresh.run());
  }

  drafts.subscribe((state) => draftStorage.write(DRAFTS_KEY, state));
  socket.subscribe('message:new', receiveMessage);
  socket.subscribe<Message>('message:removed', (message) =>
    getThread(message.conversationId).replaceMessage(message),
  );
  for (const eventName of ['conversation:changed', 'conversation:read']) {
    socket.subscribe<Conversation>(eventName, (conversation) =>
      getThread(conversation.id).setConversation(conversation),
    );
  }
  socket.subscribe('site:changed', refreshSiteConversations);
  socket.subscribe('user:changed', inbox.refresh.run);
  context.onResync(inbox.refresh.run);
  context.onResync(sendUnsentMessages);

  return {
    inbox,
    drafts,
    unsentMessages,
    getThread,
    sendMessage(conversation, content) {
      const createdAt = new Date().toISOString();
      unsentMessages.add({
        ...content,
        id: createUuid(),
        conversation,
        createdAt,
        uploadedPhotoIds: [],
      });
      void sendUnsentMessages();
    },
    retryMessage(messageId) {
      unsentMessages.update(messageId, { refusal: undefined });
      void sendUnsentMessages();
    },
  };
}
