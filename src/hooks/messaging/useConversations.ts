import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import type { PagedQueryResult } from '../usePagedQuery';
import { type QueryResult, useQuery, useQueryResult } from '../useQuery';
import { useUserStores } from '../useStores';

type Conversation = Schemas['Conversation'];

/** The user's conversations. One whose only message is still on the phone comes first. */
export function useConversations(): PagedQueryResult<Conversation> {
  const { inbox, unsentMessages } = useUserStores().messaging;
  const { conversations, nextCursor, refreshedAt } = useStore(inbox.store);
  const { error, isRunning } = useStore(inbox.refresh.store);
  const isLoadingMore = useStore(inbox.nextPage.store).isRunning;
  const unsent = useStore(unsentMessages.store);

  const data = useMemo(() => {
    const unlistedById = new Map(unsent.map(({ conversation }) => [conversation.id, conversation]));
    conversations.forEach(({ id }) => unlistedById.delete(id));
    const items = [...unlistedById.values(), ...conversations];
    return refreshedAt === undefined && items.length === 0 ? undefined : items;
  }, [conversations, unsent, refreshedAt]);

  return {
    ...useQueryResult(
      { data, error, updatedAt: refreshedAt, isFetching: isRunning },
      inbox.refresh.run,
    ),
    hasMore: nextCursor !== undefined,
    isLoadingMore,
    loadMore: inbox.nextPage.run,
  };
}

/** Finds or creates the conversation with the given parties. Offline, it answers from the cache. */
export function useConversationId(parties: Schemas['ConversationInput']): QueryResult<string> {
  const { messaging } = useUserStores();
  return useQuery({
    key: ['conversationId', parties],
    async fetch(api) {
      const conversation = await api.post('/conversations', { body: parties });
      messaging.getThread(conversation.id).setConversation(conversation);
      return conversation.id;
    },
  });
}

/** A conversation that an earlier screen has loaded. */
export function useCachedConversation(conversationId: string): Conversation | undefined {
  const thread = useUserStores().messaging.getThread(conversationId);
  return useStore(thread.store, ({ conversation }) => conversation);
}
