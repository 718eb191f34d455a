import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useConversationMembers } from '../../../hooks/messaging/useMembers';
import { useBlockPrompts } from '../useBlockPrompts';

/** Reminds the user that a member's answers cannot reach them. */
export function BlockNotice({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { unblockPerson } = useBlockPrompts();
  const member = useConversationMembers(conversationId).data?.find(({ isBlocked }) => isBlocked);
  if (!member) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={Ban}
      message={t('messaging.block.done', { name: member.displayName })}
      action={{ label: t('messaging.block.unblock'), onPress: () => unblockPerson(member) }}
    />
  );
}
