import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { buildThreadRows, type ThreadRow } from '../../utils/messaging/threadRows';
import { type QueryResult, useQueryResult } from '../useQuery';
import { useUser } from '../useSession';
import { useUserStores } from '../useStores';
import { useUnsentMessages } from './useUnsentMessages';

export interface ThreadResult extends QueryResult<Schemas['Conversation']> {
  /** Newest first. */
  rows: ThreadRow[];
  /** The first message that was unread when the screen opened. */
  firstUnreadId?: string;
  isUnavailable: boolean;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): Promise<void>;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Keeps a conversation live while its screen is focused, and marks what the user can see as read. */
export function useThread(conversationId: string): ThreadResult {
  const userId = useUser().id;
  const thread = useUserStores().messaging.getThread(conversationId);
  const { conversation, history, isUnavailable = false } = useStore(thread.store);
  const { error, isRunning } = useStore(thread.refresh.store);
  const isLoadingOlder = useStore(thread.olderPage.store).isRunning;
  const unsentMessages = useUnsentMessages(conversationId);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const { messages, syncedSequence } = history;

  useFocusEffect(thread.open);

  const shouldMarkRead =
    isFocused && isInForeground && !isRunning && Boolean(conversation?.unreadCount);
  useEffect(() => {
    if (shouldMarkRead && syncedSequence !== undefined) {
      void thread.markRead(syncedSequence);
    }
  }, [thread, shouldMarkRead, syncedSequence]);

  const [stateAtOpening, setStateAtOpening] = useState<Schemas['Conversation']>();
  if (conversation && !stateAtOpening && syncedSequence !== undefined && !isRunning) {
    setStateAtOpening(conversation);
  }
  const firstUnreadMessage = stateAtOpening?.unreadCount
    ? messages.find(
        ({ sequence, senderId }) => sequence > stateAtOpening.readSequence && senderId !== userId,
      )
    : undefined;

  return {
    ...useQueryResult({ data: conversation, error, isFetching: isRunning }, thread.refresh.run),
    rows: useMemo(
      () => buildThreadRows(messages, unsentMessages, userId).reverse(),
      [messages, unsentMessages, userId],
    ),
    firstUnreadId: firstUnreadMessage?.id,
    isUnavailable,
    hasOlder: history.olderCursor !== undefined,
    isLoadingOlder,
    loadOlder: thread.olderPage.run,
  };
}
