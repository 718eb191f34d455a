import type { Schemas } from '../../api/types';
import type { MessageContent } from '../../store/messaging/unsentMessages';
import { useUserStores } from '../useStores';

interface ConversationActions {
  /** Resolves with the id of the conversation that the request is being sent in. */
  requestQuote(companyId: string, content: MessageContent): Promise<string>;
  appointCompany(siteId: string, companyId: string): Promise<void>;
  reportMessage(messageId: string, input: Schemas['MessageReportInput']): Promise<void>;
}

export function useConversationActions(): ConversationActions {
  const { api, messaging, siteRefresher } = useUserStores();
  return {
    async requestQuote(companyId, content) {
      const conversation = await api.post('/conversations', { body: { companyId } });
      messaging.getThread(conversation.id).setConversation(conversation);
      messaging.sendMessage(conversation, content);
      return conversation.id;
    },
    async appointCompany(id, companyId) {
      await api.put('/sites/{id}/company', { params: { path: { id } }, body: { companyId } });
      await siteRefresher.refreshSite(id);
    },
    async reportMessage(id, body) {
      await api.post('/messages/{id}/reports', { params: { path: { id } }, body });
    },
  };
}
