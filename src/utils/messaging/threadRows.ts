import type { Schemas } from '../../api/types';
import type { UnsentMessage } from '../../store/messaging/unsentMessages';
import { toEpochMs, toIsoDate } from '../dates';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

type RowContent =
  | { message: Schemas['Message']; unsentMessage?: undefined }
  | { message?: undefined; unsentMessage: UnsentMessage };

type ThreadEntry = RowContent & { id: string; senderId: string; time: string };

export type ThreadRow = ThreadEntry & {
  isOwn: boolean;
  startsDay: boolean;
  /** A group is a run of messages from one sender with no long pause. */
  startsGroup: boolean;
  endsGroup: boolean;
};

function isSameDay(earlier: ThreadEntry | undefined, later: ThreadEntry): boolean {
  return earlier !== undefined && toIsoDate(earlier.time) === toIsoDate(later.time);
}

function isSameGroup(earlier: ThreadEntry | undefined, later: ThreadEntry | undefined): boolean {
  return (
    earlier !== undefined &&
    earlier.senderId === later?.senderId &&
    !later.unsentMessage?.refusal &&
    isSameDay(earlier, later) &&
    toEpochMs(later.time) - toEpochMs(earlier.time) <= MAX_GROUP_INTERVAL_MS
  );
}

/** Returns the rows of a thread, oldest first, with the user's unsent messages at the end. */
export function buildThreadRows(
  messages: readonly Schemas['Message'][],
  unsentMessages: readonly UnsentMessage[],
  userId: string,
): ThreadRow[] {
  const sentIds = new Set(messages.map(({ id }) => id));
  const entries: ThreadEntry[] = [
    ...messages.map((message) => ({
      id: message.id,
      senderId: message.senderId,
      time: message.sentAt,
      message,
    })),
    ...unsentMessages
      .filter(({ id }) => !sentIds.has(id))
      .map((unsentMessage) => ({
        id: unsentMessage.id,
        senderId: userId,
        time: unsentMessage.createdAt,
        unsentMessage,
      })),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    isOwn: entry.senderId === userId,
    startsDay: !isSameDay(entries[index - 1], entry),
    startsGroup: !isSameGroup(entries[index - 1], entry),
    endsGroup: !isSameGroup(entry, entries[index + 1]),
  }));
}
