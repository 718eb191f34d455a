import type { Page } from '../../api/pages';
import type { Schemas } from '../../api/types';

type Message = Schemas['Message'];
type Conversation = Schemas['Conversation'];

/** The part of a conversation's history that the app holds. */
export interface MessageHistory {
  /** Oldest first. */
  messages: Message[];
  /** No message is missing between the first one held and this sequence number. */
  syncedSequence?: number;
  /** Loads the page before the first message held. */
  olderCursor?: string;
}

function mergeMessages(held: readonly Message[], received: readonly Message[]): Message[] {
  const messagesById = new Map([...held, ...received].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((left, right) => left.sequence - right.sequence);
}

function advanceSyncedSequence(history: MessageHistory): MessageHistory {
  let { syncedSequence } = history;
  for (const { sequence } of history.messages) {
    if (sequence - 1 === syncedSequence) {
      syncedSequence = sequence;
    }
  }
  return { ...history, syncedSequence };
}

export function addMessage(history: MessageHistory, message: Message): MessageHistory {
  return advanceSyncedSequence({
    ...history,
    messages: mergeMessages(history.messages, [message]),
  });
}

export function replaceMessage(history: MessageHistory, message: Message): MessageHistory {
  const messages = history.messages.map((held) => (held.id === message.id ? message : held));
  return { ...history, messages };
}

/**
 * Older messages are kept only when they join the page. Otherwise scrolling loads them again.
 * `knownSequence` is the newest one held when the page was requested: a message up to it that is
 * newer than the page was deleted.
 */
export function addNewestPage(
  history: MessageHistory,
  page: Page<Message>,
  knownSequence = 0,
): MessageHistory {
  const newestSequence = page.items.at(0)?.sequence ?? 0;
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const isJoined = page.nextCursor !== null && (history.syncedSequence ?? 0) >= oldestSequence - 1;
  const keptMessages = history.messages.filter(
    ({ sequence }) =>
      sequence > Math.max(newestSequence, knownSequence) || (isJoined && sequence < oldestSequence),
  );
  return advanceSyncedSequence({
    messages: mergeMessages(keptMessages, page.items),
    syncedSequence: newestSequence,
    olderCursor: isJoined ? history.olderCursor : (page.nextCursor ?? undefined),
  });
}

export function addOlderPage(history: MessageHistory, page: Page<Message>): MessageHistory {
  return {
    ...history,
    messages: mergeMessages(history.messages, page.items),
    olderCursor: page.nextCursor ?? undefined,
  };
}

export function hasGap({ messages, syncedSequence }: MessageHistory): boolean {
  return (messages.at(-1)?.sequence ?? 0) !== syncedSequence;
}

/** A response and a socket event can arrive in either order, and sequence numbers only grow. */
export function selectNewer(held: Conversation | undefined, received: Conversation): Conversation {
  const isStale =
    held &&
    (received.lastSequence < held.lastSequence || received.readSequence < held.readSequence);
  const othersReadSequence = Math.max(held?.othersReadSequence ?? 0, received.othersReadSequence);
  return { ...(isStale ? held : received), othersReadSequence };
}
