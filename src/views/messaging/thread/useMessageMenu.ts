import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { type SheetAction, useFormat, useOverlays } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useUser } from '../../../hooks/useSession';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { joinDetails } from '../../../utils/text';
import { useBlockPrompts } from '../useBlockPrompts';

/** Returns a function that lists the menu actions for a message's text: none when it is empty. */
export function useTextActions(): (body: string) => SheetAction[] {
  const { t } = useTranslation();
  const { share } = useServices();
  return (body) =>
    body
      ? [
          {
            label: t('messaging.message.shareText'),
            icon: Copy,
            onPress: () => share.shareText(body),
          },
        ]
      : [];
}

/** Returns the function that opens the menu of a sent message. */
export function useMessageMenu(): (message: Schemas['Message']) => void {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const navigation = useNavigation();
  const userId = useUser().id;
  const { showActionSheet } = useOverlays();
  const { createBlockAction } = useBlockPrompts();
  const listTextActions = useTextActions();

  return useStableCallback(
    ({ id, conversationId, senderId, senderName, body, sentAt }: Schemas['Message']) => {
      const actions = listTextActions(body);
      if (senderId !== userId) {
        actions.push(
          {
            label: t('messaging.report.title'),
            icon: Flag,
            onPress: () => navigation.navigate('ReportMessage', { messageId: id, senderName }),
          },
          createBlockAction(conversationId, { id: senderId, displayName: senderName }),
        );
      }
      if (actions.length > 0) {
        showActionSheet({ title: joinDetails([senderName, formatShortDateTime(sentAt)]), actions });
      }
    },
  );
}
