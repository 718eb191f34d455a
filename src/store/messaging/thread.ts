import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasStatus } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { createSerialTask, type SerialTask } from '../serialTask';
import type { UserContext } from '../userContext';
import type { Inbox } from './inbox';
import {
  addMessage,
  addNewestPage,
  addOlderPage,
  hasGap,
  type MessageHistory,
  replaceMessage,
  selectNewer,
} from './threadState';

const CACHED_MESSAGE_COUNT = 50;

export interface ThreadState {
  conversation?: Schemas['Conversation'];
  history: MessageHistory;
  /** The conversation was deleted, or the user's access to it ended. */
  isUnavailable?: boolean;
}

export interface Thread {
  store: StoreApi<ThreadState>;
  /** Fetches the conversation and its newest page. */
  refresh: SerialTask;
  olderPage: SerialTask;
  /** Joins the conversation's room and keeps the thread complete, until the result is called. */
  open(): () => void;
  isOpen(): boolean;
  markRead(sequence: number): Promise<void>;
  setConversation(conversation: Schemas['Conversation']): void;
  addMessage(message: Schemas['Message']): void;
  replaceMessage(message: Schemas['Message']): void;
}

/** For a request that the next resync repeats. */
function ignoreFailure(): void {}

export function createThread(context: UserContext, inbox: Inbox, conversationId: string): Thread {
  const { api, socket, queries } = context;
  const cacheKey = ['thread', conversationId];
  const path = { id: conversationId };
  const store = createStore<ThreadState>(
    () =>
      queries.getEntryStore<ThreadState>(cacheKey).getState().data ?? { history: { messages: [] } },
  );
  let openCount = 0;

  store.subscribe(({ conversation, history }) => {
    const messages = history.messages.slice(-CACHED_MESSAGE_COUNT);
    queries.setData<ThreadState>(cacheKey, { conversation, history: { messages } });
  });

  function updateHistory(update: (history: MessageHistory) => MessageHistory): void {
    store.setState(({ history }) => ({ history: update(history) }));
  }

  function setConversation(received: Schemas['Conversation']): void {
    store.setState(({ conversation }) => ({
      conversation: selectNewer(conversation, received),
      isUnavailable: false,
    }));
    inbox.upsert(received);
  }

  const refresh = createSerialTask(async () => {
    const knownSequence = store.getState().history.messages.at(-1)?.sequence;
    try {
      const [conversation, page] = await Promise.all([
        api.get('/conversations/{id}', { params: { path } }),
        api.get('/conversations/{id}/messages', { params: { path } }),
      ]);
      updateHistory((history) => addNewestPage(history, page, knownSequence));
      setConversation(conversation);
    } catch (error) {
      if (!hasStatus(error, 404)) {
        throw error;
      }
      store.setState({ history: { messages: [] }, isUnavailable: true }, true);
      inbox.remove(conversationId);
    }
  });

  const olderPage = createSerialTask(async () => {
    const cursor = store.getState().history.olderCursor;
    if (cursor === undefined) {
      return;
    }
    const page = await api.get('/conversations/{id}/messages', {
      params: { path, query: { cursor } },
    });
    // A refresh may have replaced the history during the request.
    updateHistory((history) =>
      history.olderCursor === cursor ? addOlderPage(history, page) : history,
    );
  });

  function synchronize(): void {
    socket.send('conversation:join', { conversationId }).catch(ignoreFailure);
    void refresh.run();
  }

  return {
    store,
    refresh,
    olderPage,
    open() {
      openCount++;
      synchronize();
      const unsubscribe = context.onResync(() => synchronize());
      return () => {
        unsubscribe();
        if (--openCount === 0) {
          socket.send('conversation:leave', { conversationId }).catch(ignoreFailure);
        }
      };
    },
    isOpen: () => openCount > 0,
    markRead: (sequence) =>
      api
        .post('/conversations/{id}/read', { params: { path }, body: { sequence } })
        .then(setConversation, ignoreFailure),
    setConversation,
    addMessage(message) {
      updateHistory((history) => addMessage(history, message));
      if (openCount > 0 && hasGap(store.getState().history)) {
        void refresh.run();
      }
    },
    replaceMessage: (message) => updateHistory((history) => replaceMessage(history, message)),
  };
}
