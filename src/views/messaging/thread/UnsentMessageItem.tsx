import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useOverlays } from '../../../components';
import { useUnsentMessageActions } from '../../../hooks/messaging/useUnsentMessages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { UnsentMessage } from '../../../store/messaging/unsentMessages';
import { joinDetails } from '../../../utils/text';
import { MessageBody } from './MessageBody';
import { MessageColumn, MessageStatus } from './MessageLayout';
import { useTextActions } from './useMessageMenu';

export function UnsentMessageItem({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { askConfirmation, showActionSheet } = useOverlays();
  const { retryMessage, deleteMessage } = useUnsentMessageActions();
  const listTextActions = useTextActions();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('messaging.message.deleteTitle'),
      message: t('messaging.message.deleteMessage'),
      confirmLabel: t('messaging.message.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMessage(message.id);
    }
  }
  const deleteAction = { label: t('common.actions.delete'), onPress: confirmDeletion };

  function showMenu(): void {
    showActionSheet({
      title: t('messaging.message.actions'),
      actions: [
        ...listTextActions(message.body),
        { ...deleteAction, icon: Trash, isDestructive: true },
      ],
    });
  }

  return (
    <MessageColumn isOwn>
      <MessageBody message={message} isOwn onShowMenu={showMenu} />
      {message.refusal ? (
        <>
          <MessageStatus
            icon={CircleAlert}
            color="alert"
            text={joinDetails([t('messaging.message.failed'), message.refusal])}
          />
          <Row gap="xl">
            <Button variant="text" {...deleteAction} />
            <Button
              variant="text"
              label={t('common.actions.retry')}
              onPress={() => retryMessage(message.id)}
            />
          </Row>
        </>
      ) : (
        <MessageStatus
          icon={Clock}
          text={t(isOnline ? 'messaging.message.sending' : 'messaging.message.waiting')}
        />
      )}
    </MessageColumn>
  );
}
