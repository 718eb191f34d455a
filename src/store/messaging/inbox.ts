import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../../api/types';
import { createSerialTask, type SerialTask } from '../serialTask';
import type { UserContext } from '../userContext';
import { toEpochMs } from '../../utils/dates';
import { selectNewer } from './threadState';

type Conversation = Schemas['Conversation'];

const STORAGE_KEY = 'inbox';
const CACHED_CONVERSATION_COUNT = 50;

export interface InboxState {
  /** Most recently active first. */
  conversations: Conversation[];
  nextCursor?: string;
  /** The unread messages of the conversations on the pages that are not loaded. */
  unloadedUnreadCount: number;
  /** In epoch milliseconds; absent until the first load. */
  refreshedAt?: number;
}

export interface Inbox {
  store: StoreApi<InboxState>;
  refresh: SerialTask;
  nextPage: SerialTask;
  upsert(conversation: Conversation): void;
  remove(conversationId: string): void;
}

function sumUnreadCounts(conversations: readonly Conversation[]): number {
  return conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function countUnreadMessages({ conversations, unloadedUnreadCount }: InboxState): number {
  return sumUnreadCounts(conversations) + unloadedUnreadCount;
}

function getActivityTime({ lastMessage }: Conversation): number {
  return toEpochMs(lastMessage?.sentAt ?? 0);
}

function mergeConversations(
  held: readonly Conversation[],
  received: readonly Conversation[],
): Conversation[] {
  const conversationsById = new Map(held.map((conversation) => [conversation.id, conversation]));
  for (const conversation of received) {
    conversationsById.set(
      conversation.id,
      selectNewer(conversationsById.get(conversation.id), conversation),
    );
  }
  return [...conversationsById.values()].sort(
    (left, right) => getActivityTime(right) - getActivityTime(left),
  );
}

export function createInbox({ api, storage }: UserContext): Inbox {
  const store = createStore<InboxState>(
    () => storage.read<InboxState>(STORAGE_KEY) ?? { conversations: [], unloadedUnreadCount: 0 },
  );
  store.subscribe(({ conversations, unloadedUnreadCount, refreshedAt }) =>
    storage.write(STORAGE_KEY, {
      conversations: conversations.slice(0, CACHED_CONVERSATION_COUNT),
      unloadedUnreadCount,
      refreshedAt,
    }),
  );

  function storePage(held: readonly Conversation[], page: Schemas['ConversationPage']): void {
    const conversations = mergeConversations(held, page.items);
    store.setState({
      conversations,
      nextCursor: page.nextCursor ?? undefined,
      unloadedUnreadCount: page.nextCursor
        ? Math.max(0, page.unreadCount - sumUnreadCounts(conversations))
        : 0,
      refreshedAt: Date.now(),
    });
  }

  const refresh = createSerialTask(async () => {
    const heldAtStart = new Set(store.getState().conversations);
    const page = await api.get('/conversations');
    const changedSinceStart = store
      .getState()
      .conversations.filter((held) => !heldAtStart.has(held));
    storePage(changedSinceStart, page);
  });

  const nextPage = createSerialTask(async () => {
    const cursor = store.getState().nextCursor;
    if (cursor === undefined) {
      return;
    }
    const page = await api.get('/conversations', { params: { query: { cursor } } });
    if (store.getState().nextCursor === cursor) {
      storePage(store.getState().conversations, page);
    }
  });

  return {
    store,
    refresh,
    nextPage,
    upsert(conversation) {
      if (conversation.lastSequence > 0) {
        store.setState(({ conversations }) => ({
          conversations: mergeConversations(conversations, [conversation]),
        }));
      }
    },
    remove(conversationId) {
      store.setState(({ conversations }) => ({
        conversations: conversations.filter(({ id }) => id !== conversationId),
      }));
    },
  };
}
