import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Schemas } from '../../api/types';
import type { Services } from '../../services';
import type { LocalFile } from '../../services/files';
import { loadPendingWork } from '../pendingWork';
import { getUserPath } from '../userData';

export interface MessageContent {
  body: string;
  photos: LocalFile[];
  report?: Schemas['AttachedReport'];
  quoteRequest?: Schemas['QuoteRequestInput'];
}

export interface UnsentMessage extends MessageContent {
  id: string;
  /** A copy, which lists the conversation even when the server does not. */
  conversation: Schemas['Conversation'];
  createdAt: string;
  /** The ids of the first `photos`, which the server has. */
  uploadedPhotoIds: string[];
  /** Why the server refused the message. It is sent again only when the user asks. */
  refusal?: string;
}

/** The messages that the server has not confirmed, oldest first. They survive a restart and a sign-out. */
export interface UnsentMessages {
  store: StoreApi<UnsentMessage[]>;
  add(message: UnsentMessage): void;
  update(messageId: string, changes: Partial<UnsentMessage>): void;
  /** Also deletes the message's photo files. */
  remove(messageId: string): void;
}

export function openUnsentMessages({ storage, files }: Services, userId: string): UnsentMessages {
  const storageKey = `${getUserPath(userId)}/unsentMessages`;
  const store = createStore<UnsentMessage[]>(() =>
    loadPendingWork(storage, storageKey, JSON.parse),
  );

  function save(messages: UnsentMessage[]): void {
    if (messages.length === 0) {
      storage.removeItem(storageKey);
    } else {
      storage.setItem(storageKey, JSON.stringify(messages));
    }
    store.setState(messages, true);
  }

  return {
    store,
    add: (message) => save([...store.getState(), message]),
    update: (messageId, changes) =>
      save(
        store.getState().map((held) => (held.id === messageId ? { ...held, ...changes } : held)),
      ),
    remove(messageId) {
      const message = store.getState().find(({ id }) => id === messageId);
      if (message) {
        save(store.getState().filter((held) => held !== message));
        message.photos.forEach((photo) => void files.deleteFile(photo));
      }
    },
  };
}
