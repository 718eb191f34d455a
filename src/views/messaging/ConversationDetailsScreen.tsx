import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Section, Text } from '../../components';
import { useCachedConversation } from '../../hooks/messaging/useConversations';
import { useUser } from '../../hooks/useSession';
import { getConversationTitle } from '../../utils/messaging/messageContent';
import type { ScreenProps } from '../navigation/types';
import { AppointmentCard } from './AppointmentCard';
import { ConversationAvatar } from './ConversationAvatar';
import { MemberList } from './MemberList';
import { UnavailableConversation } from './UnavailableConversation';

export function ConversationDetailsScreen({
  route,
  navigation,
}: ScreenProps<'ConversationDetails'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const conversation = useCachedConversation(route.params.conversationId);
  if (!conversation) {
    return <UnavailableConversation />;
  }
  const { siteId, companyId } = conversation;

  return (
    <Screen>
      <ListGroup>
        <ListRow
          leading={<ConversationAvatar conversation={conversation} />}
          title={getConversationTitle(conversation, t)}
          subtitle={t(`messaging.thread.audience.${conversation.kind}`)}
        />
        {siteId && (
          <ListRow
            icon={Building}
            title={t('messaging.details.openSite')}
            onPress={() => navigation.navigate('SiteDetail', { siteId })}
          />
        )}
        {companyId && companyId !== user.companyId && (
          <ListRow
            icon={Store}
            title={t('messaging.details.openProfile')}
            onPress={() => navigation.navigate('DirectoryProfile', { companyId })}
          />
        )}
      </ListGroup>
      <AppointmentCard conversation={conversation} />
      <Section title={t('messaging.details.members')}>
        <MemberList conversation={conversation} />
      </Section>
      <ListGroup>
        <ListRow
          icon={Ban}
          iconTone="neutral"
          title={t('messaging.block.listTitle')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('messaging.details.reportHint')}
      </Text>
    </Screen>
  );
}
