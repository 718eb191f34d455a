import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { summarizeMessage } from '../../utils/messaging/messageContent';
import { useUser } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { useUserStores } from '../useStores';
import { isAppInForeground } from './useThread';

/** Shows a system notification for each message that arrives while its thread is not on screen. */
export function useMessageNotifications(): void {
  const { t } = useTranslation();
  const userId = useUser().id;
  const { messaging, services } = useUserStores();

  useSocketEvent('message:new', (message: Schemas['Message']) => {
    const isOnScreen = messaging.getThread(message.conversationId).isOpen() && isAppInForeground();
    if (message.senderId !== userId && !isOnScreen) {
      void services.push.showNotification({
        id: message.conversationId,
        category: 'message',
        title: message.senderName,
        body: summarizeMessage(message, t),
        link: `fulmara://conversations/${message.conversationId}`,
      });
    }
  });
}
