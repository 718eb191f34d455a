import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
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

function Refusal({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { retryMessage, deleteMessage } = useUnsentMessageActions();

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

  return (
    <>
      <MessageStatus
        icon={CircleAlert}
        color="alert"
        text={joinDetails([t('messaging.message.failed'), message.refusal])}
      />
      <Row gap="xl">
        <Button variant="text" label={t('common.actions.delete')} onPress={confirmDeletion} />
        <Button
          variant="text"
          label={t('common.actions.retry')}
          onPress={() => retryMessage(message.id)}
        />
      </Row>
    </>
  );
}

export function UnsentMessageItem({ message }: { message: UnsentMessage }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showActionSheet } = useOverlays();
  const listTextActions = useTextActions();

  function showMenu(): void {
    showActionSheet({
      title: t('messaging.message.actions'),
      actions: listTextActions(message.body),
    });
  }

  return (
    <MessageColumn isOwn>
      <MessageBody message={message} isOwn onShowMenu={message.body ? showMenu : undefined} />
      {message.refusal ? (
        <Refusal message={message} />
      ) : (
        <MessageStatus
          icon={Clock}
          text={t(isOnline ? 'messaging.message.sending' : 'messaging.message.waiting')}
        />
      )}
    </MessageColumn>
  );
}
