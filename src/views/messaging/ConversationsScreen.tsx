import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FloatingButton, QueryList, TabScreen } from '../../components';
import { useConversations } from '../../hooks/messaging/useConversations';
import { ConversationRow } from './ConversationRow';

export function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('messaging.list.title')}>
      <QueryList
        query={useConversations()}
        getKey={({ id }) => id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('messaging.list.emptyTitle')}
            message={t('messaging.list.emptyMessage')}
          />
        }
        hasFloatingButton
      />
      <FloatingButton
        icon={SquarePen}
        label={t('messaging.list.newMessage')}
        onPress={() => navigation.navigate('NewMessage')}
      />
    </TabScreen>
  );
}
