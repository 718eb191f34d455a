import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useOverlays } from '../../components';
import { useAction } from '../../hooks/useAction';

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
  const { askConfirmation, showToast } = useOverlays();
  const deletion = useAction(onDelete, { onError: (message) => showToast(message, 'alert') });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run();
    }
  }

  return <Button variant="danger" icon={Trash} label={label} onPress={confirmDeletion} />;
}
