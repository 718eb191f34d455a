import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { UnsentMessage } from '../../store/messaging/unsentMessages';
import { useUserStores } from '../useStores';

export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  return useStore(
    useUserStores().messaging.unsentMessages.store,
    useShallow((messages) =>
      messages.filter(({ conversation }) => conversation.id === conversationId),
    ),
  );
}

interface UnsentMessageActions {
  retryMessage(messageId: string): void;
  deleteMessage(messageId: string): void;
}

export function useUnsentMessageActions(): UnsentMessageActions {
  const { retryMessage, unsentMessages } = useUserStores().messaging;
  return { retryMessage, deleteMessage: unsentMessages.remove };
}
