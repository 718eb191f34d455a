import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AsyncContent, Avatar, Badge, ListGroup, ListRow, useOverlays } from '../../components';
import { useConversationMembers } from '../../hooks/messaging/useMembers';
import { useUser } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import { useBlockPrompts } from './useBlockPrompts';

export function MemberList({
  conversation,
}: {
  conversation: Schemas['Conversation'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser().id;
  const { showActionSheet } = useOverlays();
  const { data, errorMessage, refresh } = useConversationMembers(conversation.id);
  const { createBlockAction, unblockPerson } = useBlockPrompts();

  function showMemberActions(member: Schemas['ConversationMember']): void {
    const writeAction = {
      label: t('messaging.details.writePrivately'),
      icon: MessageCircle,
      onPress: () => navigation.navigate('DirectConversation', { userId: member.id }),
    };
    const unblockAction = {
      label: t('messaging.block.unblockName', { name: member.displayName }),
      icon: UserCheck,
      onPress: () => unblockPerson(member),
    };
    const blockingAction = member.isBlocked
      ? unblockAction
      : createBlockAction(conversation.id, member);
    showActionSheet({
      title: member.displayName,
      actions: conversation.siteId ? [writeAction, blockingAction] : [blockingAction],
    });
  }

  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(members) => (
        <ListGroup>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={joinDetails([
                member.id === userId && t('messaging.details.you'),
                member.companyName,
              ])}
              trailing={
                member.isBlocked && <Badge tone="alert" label={t('messaging.block.badge')} />
              }
              onPress={member.id === userId ? undefined : () => showMemberActions(member)}
            />
          ))}
        </ListGroup>
      )}
    </AsyncContent>
  );
}
