import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { MessageContent } from '../../store/messaging/unsentMessages';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_PHOTO_COUNT = 6;

export function hasContent({ body, photos, report }: MessageContent): boolean {
  return body.trim() !== '' || photos.length > 0 || report !== undefined;
}

export function countExcessCharacters(body: string): number {
  return Math.max(0, body.trim().length - MAX_MESSAGE_LENGTH);
}

/** Returns one line that stands for a message in a list or a notification. */
export function summarizeMessage(
  message: Schemas['Message'] | MessageContent,
  t: TFunction,
): string {
  if ('state' in message && message.state !== 'visible') {
    return t(`messaging.message.${message.state}`);
  }
  if (message.quoteRequest) {
    return `${t('messaging.quote.title')} · ${t(`directory.skills.${message.quoteRequest.skill}`)}`;
  }
  const text = message.body.trim().replace(/\s+/g, ' ');
  return (
    text ||
    message.report?.title ||
    t('messaging.message.photoCount', { count: message.photos.length })
  );
}

export function getConversationTitle({ title }: Schemas['Conversation'], t: TFunction): string {
  return title || t('messaging.deletedAccount');
}
