import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useFormat } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { AppointButton } from './AppointButton';
import { MessageBody } from './MessageBody';
import { MessageColumn, MessageStatus } from './MessageLayout';

interface SentMessageItemProps {
  message: Schemas['Message'];
  conversation: Schemas['Conversation'];
  isOwn: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  onShowMenu: (message: Schemas['Message']) => void;
}

export const SentMessageItem = memo(function SentMessageItem({
  message,
  conversation,
  isOwn,
  startsGroup,
  endsGroup,
  onShowMenu,
}: SentMessageItemProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormat().formatTime(message.sentAt);
  const quotedSiteId = message.quoteRequest?.site?.id;
  const isRead = message.sequence <= conversation.othersReadSequence;
  const showsSender = startsGroup && !isOwn && message.senderName !== conversation.title;

  return (
    <MessageColumn isOwn={isOwn}>
      {showsSender && <MessageStatus text={message.senderName} color="text" />}
      <MessageBody
        message={message}
        isOwn={isOwn}
        quoteAction={
          quotedSiteId && <AppointButton conversation={conversation} siteId={quotedSiteId} />
        }
        onShowMenu={() => onShowMenu(message)}
      />
      {endsGroup && !isOwn && <MessageStatus text={time} />}
      {endsGroup && isOwn && (
        <MessageStatus
          icon={isRead ? CheckCheck : Check}
          text={joinDetails([
            t(isRead ? 'messaging.message.read' : 'messaging.message.sent'),
            time,
          ])}
        />
      )}
    </MessageColumn>
  );
});
