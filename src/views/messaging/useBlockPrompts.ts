import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components';
import { useBlocking } from '../../hooks/messaging/useMembers';
import { useCommand } from '../shared/useCommand';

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
  const runCommand = useCommand();
  const { blockUser, unblockUser } = useBlocking();

  return {
    createBlockAction: (conversationId, { id, displayName: name }) => ({
      label: t('messaging.block.action', { name }),
      icon: Ban,
      isDestructive: true,
      onPress: () =>
        runCommand({
          confirmation: {
            title: t('messaging.block.title', { name }),
            message: t('messaging.block.message'),
            confirmLabel: t('messaging.block.confirm'),
            isDestructive: true,
          },
          execute: () => blockUser({ conversationId, userId: id }),
        }),
    }),
    unblockPerson: ({ id, displayName: name }) =>
      runCommand({
        execute: () => unblockUser(id),
        successMessage: t('messaging.block.unblocked', { name }),
      }),
  };
}
