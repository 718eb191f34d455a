import { fetchAllPages } from '../../api/pages';
import type { Schemas } from '../../api/types';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

export function useConversationMembers(id: string): QueryResult<Schemas['ConversationMember'][]> {
  return useQuery({
    key: ['contacts', 'members', id],
    fetch: (api) =>
      fetchAllPages((query) =>
        api.get('/conversations/{id}/members', { params: { path: { id }, query } }),
      ),
  });
}

export function useBlockedUsers(): PagedQueryResult<Schemas['BlockedUser']> {
  return usePagedQuery({
    key: ['contacts', 'blocked'],
    fetchPage: (api, cursor) => api.get('/blocks', { params: { query: { cursor } } }),
  });
}

interface Blocking {
  blockUser(input: Schemas['BlockInput']): Promise<void>;
  unblockUser(userId: string): Promise<void>;
}

export function useBlocking(): Blocking {
  const { api, queries } = useUserStores();
  return {
    async blockUser(body) {
      await api.post('/blocks', { body });
      queries.invalidate(['contacts']);
    },
    async unblockUser(id) {
      await api.delete('/blocks/{id}', { params: { path: { id } } });
      queries.invalidate(['contacts']);
    },
  };
}
