import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Schemas } from '../../../api/types';
import { EmptyState, ErrorState, IconButton, LoadingState, Screen } from '../../../components';
import { useThread } from '../../../hooks/messaging/useThread';
import { getConversationTitle } from '../../../utils/messaging/messageContent';
import type { ThreadRow } from '../../../utils/messaging/threadRows';
import { UnavailableConversation } from '../UnavailableConversation';
import { BlockNotice } from './BlockNotice';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { UnsentMessageItem } from './UnsentMessageItem';

function useThreadHeader(conversation: Schemas['Conversation'] | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversationId = conversation?.id;
  const title = conversation ? getConversationTitle(conversation, t) : t('messaging.list.title');

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerShadowVisible: true,
      headerRight: () =>
        conversationId && (
          <IconButton
            icon={Info}
            label={t('messaging.thread.details')}
            onPress={() => navigation.navigate('ConversationDetails', { conversationId })}
          />
        ),
    });
  }, [navigation, t, title, conversationId]);
}

export function Thread({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversationId);
  const conversation = thread.data;
  const listRef = useRef<FlatList<ThreadRow>>(null);
  useThreadHeader(conversation);

  if (thread.isUnavailable) {
    return (
      <Screen>
        <UnavailableConversation />
        {thread.rows.map(
          ({ id, unsentMessage }) =>
            unsentMessage && <UnsentMessageItem key={id} message={unsentMessage} />,
        )}
      </Screen>
    );
  }

  function renderMessages(): ReactElement {
    if (conversation && thread.rows.length > 0) {
      return <MessageList listRef={listRef} thread={thread} conversation={conversation} />;
    }
    if (conversation && !conversation.lastMessage) {
      const audience = t(`messaging.thread.audience.${conversation.kind}`);
      return (
        <EmptyState
          icon={MessageCircle}
          title={t('messaging.thread.emptyTitle')}
          message={audience}
        />
      );
    }
    return thread.error ? (
      <ErrorState message={thread.errorMessage} onRetry={thread.refresh} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        conversation && (
          <>
            <BlockNotice conversationId={conversationId} />
            <Composer
              conversation={conversation}
              onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
            />
          </>
        )
      }
    >
      {renderMessages()}
    </Screen>
  );
}
