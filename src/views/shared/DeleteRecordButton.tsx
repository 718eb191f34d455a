import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useCommand } from './useCommand';

interface DeleteRecordButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  onDelete: () => Promise<void>;
}

export function DeleteRecordButton({
  label,
  confirmationTitle,
  confirmationMessage,
  onDelete,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();

  function confirmDeletion(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: confirmationTitle,
        message: confirmationMessage,
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      },
      execute: onDelete,
    });
  }

  return <Button variant="danger" icon={Trash} label={label} onPress={confirmDeletion} />;
}
