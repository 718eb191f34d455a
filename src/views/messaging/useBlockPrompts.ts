import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { type SheetAction, useOverlays } from '../../components';
import { useBlocking } from '../../hooks/messaging/useMembers';
import { useAction } from '../../hooks/useAction';

interface Person {
  id: string;
  displayName: string;
}

interface BlockPrompts {
  /** Returns the sheet action that asks for confirmation, then blocks. */
  createBlockAction(conversationId: string, person: Person): SheetAction;
  unblockPerson(person: Person): Promise<boolean>;
}

export function useBlockPrompts(): BlockPrompts {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useOverlays();
  const { blockUser, unblockUser } = useBlocking();
  const options = { onError: (message: string) => showToast(message, 'alert') };

  const blocking = useAction(async (conversationId: string, { id, displayName: name }: Person) => {
    const isConfirmed = await askConfirmation({
      title: t('messaging.block.title', { name }),
      message: t('messaging.block.message'),
      confirmLabel: t('messaging.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await blockUser({ conversationId, userId: id });
    }
  }, options);

  const unblocking = useAction(async ({ id, displayName: name }: Person) => {
    await unblockUser(id);
    showToast(t('messaging.block.unblocked', { name }));
  }, options);

  return {
    createBlockAction: (conversationId, person) => ({
      label: t('messaging.block.action', { name: person.displayName }),
      icon: Ban,
      isDestructive: true,
      onPress: () => blocking.run(conversationId, person),
    }),
    unblockPerson: unblocking.run,
  };
}
