import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { AsyncContent } from '../../components';
import { useConversationId } from '../../hooks/messaging/useConversations';
import type { ScreenProps } from '../navigation/types';
import { Thread } from './thread/Thread';

function ThreadWithParties({ parties }: { parties: Schemas['ConversationInput'] }): ReactElement {
  const { data, errorMessage, refresh } = useConversationId(parties);
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(conversationId) => <Thread key={conversationId} conversationId={conversationId} />}
    </AsyncContent>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  return <Thread key={conversationId} conversationId={conversationId} />;
}

export function SiteConversationScreen({ route }: ScreenProps<'SiteConversation'>): ReactElement {
  return <ThreadWithParties parties={{ siteId: route.params.siteId }} />;
}

export function DirectConversationScreen({
  route,
}: ScreenProps<'DirectConversation'>): ReactElement {
  return <ThreadWithParties parties={{ memberIds: [route.params.userId] }} />;
}

export function CompanyConversationScreen({
  route,
}: ScreenProps<'CompanyConversation'>): ReactElement {
  return <ThreadWithParties parties={{ companyId: route.params.companyId }} />;
}
