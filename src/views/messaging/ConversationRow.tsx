import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import {
  type ColorName,
  CountBadge,
  Row,
  spacing,
  Text,
  Touchable,
  useFormat,
} from '../../components';
import { useDraft } from '../../hooks/messaging/useDraft';
import { useUnsentMessages } from '../../hooks/messaging/useUnsentMessages';
import { useUser } from '../../hooks/useSession';
import { isToday } from '../../utils/dates';
import {
  getConversationTitle,
  hasContent,
  summarizeMessage,
} from '../../utils/messaging/messageContent';
import { joinDetails } from '../../utils/text';
import { ConversationAvatar } from './ConversationAvatar';

interface ConversationRowProps {
  conversation: Schemas['Conversation'];
}

/** What needs the user's attention comes first: an unsent message, a draft, then the last message. */
function usePreview(conversation: Schemas['Conversation']): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const userId = useUser().id;
  const { draft } = useDraft(conversation);
  const unsentMessage = useUnsentMessages(conversation.id).at(0);
  const { lastMessage, title, unreadCount } = conversation;
  const color = unreadCount > 0 ? 'text' : 'textSecondary';

  if (unsentMessage) {
    const state = t(
      unsentMessage.refusal ? 'messaging.message.failed' : 'messaging.message.sending',
    );
    return {
      text: joinDetails([state, summarizeMessage(unsentMessage, t)]),
      color: unsentMessage.refusal ? 'alert' : color,
    };
  }
  if (hasContent(draft) && unreadCount === 0) {
    return { text: t('messaging.list.draft', { text: summarizeMessage(draft, t) }), color: 'due' };
  }
  if (!lastMessage) {
    return { text: '', color };
  }
  const text = summarizeMessage(lastMessage, t);
  if (lastMessage.senderId === userId) {
    return { text: t('messaging.list.yours', { text }), color };
  }
  const name = lastMessage.senderName;
  return { text: name === title ? text : t('messaging.list.theirs', { name, text }), color };
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const navigation = useNavigation();
  const preview = usePreview(conversation);
  const { id, unreadCount, lastMessage } = conversation;
  const title = joinDetails([
    getConversationTitle(conversation, t),
    conversation.kind === 'direct' && conversation.siteName,
  ]);
  const sentAt = lastMessage?.sentAt;
  const time = sentAt && (isToday(sentAt) ? formatTime(sentAt) : formatShortDate(sentAt));

  return (
    <Touchable
      aria-label={joinDetails([
        title,
        unreadCount > 0 && t('messaging.list.unreadCount', { count: unreadCount }),
        preview.text,
        time,
      ])}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.fill}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="small" color={unreadCount > 0 ? 'primary' : 'textSecondary'}>
            {time}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color={preview.color} numberOfLines={2} style={styles.fill}>
            {preview.text}
          </Text>
          {unreadCount > 0 && <CountBadge count={unreadCount} />}
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
});
