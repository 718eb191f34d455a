import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import type { MessageContent } from '../../store/messaging/unsentMessages';
import { hasContent } from '../../utils/messaging/messageContent';
import { useUserStores } from '../useStores';

const EMPTY_DRAFT: MessageContent = { body: '', photos: [] };

interface Draft {
  draft: MessageContent;
  updateDraft(changes: Partial<MessageContent>): void;
  sendDraft(): void;
}

/** What the user is writing in a conversation. It outlives the screen and a restart. */
export function useDraft(conversation: Schemas['Conversation']): Draft {
  const { drafts, sendMessage } = useUserStores().messaging;
  // Read at call time: a second tap on Send can arrive before the next render.
  const getDraft = (): MessageContent => drafts.getState()[conversation.id] ?? EMPTY_DRAFT;
  return {
    draft: useStore(drafts, getDraft),
    updateDraft: (changes) => drafts.setState({ [conversation.id]: { ...getDraft(), ...changes } }),
    sendDraft() {
      const draft = getDraft();
      if (hasContent(draft)) {
        sendMessage(conversation, { ...draft, body: draft.body.trim() });
        drafts.setState({ [conversation.id]: undefined });
      }
    },
  };
}
