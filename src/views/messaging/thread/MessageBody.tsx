import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import type { UnsentMessage } from '../../../store/messaging/unsentMessages';
import { Bubble, WithheldBubble } from './MessageLayout';
import { MessagePhotos } from './MessagePhotos';
import { QuoteCard } from './QuoteCard';
import { ReportCard } from './ReportCard';

interface MessageBodyProps {
  message: Schemas['Message'] | UnsentMessage;
  isOwn: boolean;
  /** Shown at the end of a quote request's card. */
  quoteAction?: ReactNode;
  onShowMenu?: () => void;
}

/** The text and attachments of a message, for a MessageColumn. */
export function MessageBody({
  message,
  isOwn,
  quoteAction,
  onShowMenu,
}: MessageBodyProps): ReactElement {
  const { t } = useTranslation();
  if ('state' in message && message.state !== 'visible') {
    return <WithheldBubble text={t(`messaging.message.${message.state}`)} />;
  }
  const { body, photos, report, quoteRequest } = message;
  return (
    <>
      {quoteRequest && (
        <QuoteCard
          request={quoteRequest}
          description={body}
          action={quoteAction}
          onShowMenu={onShowMenu}
        />
      )}
      {photos.length > 0 && <MessagePhotos photos={photos} isOwn={isOwn} onShowMenu={onShowMenu} />}
      {report && <ReportCard report={report} onShowMenu={onShowMenu} />}
      {!quoteRequest && body !== '' && <Bubble text={body} isOwn={isOwn} onShowMenu={onShowMenu} />}
    </>
  );
}
