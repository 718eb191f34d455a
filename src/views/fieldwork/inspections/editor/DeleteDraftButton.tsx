import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedRecord } from '../../../../hooks/records/useRecord';
import { useWriteQueue } from '../../../../hooks/sync/useWriteQueue';
import { DeleteRecordButton } from '../../../shared/DeleteRecordButton';

interface DeleteDraftButtonProps {
  inspectionId: string;
  onClose: () => void;
}

/** Renders nothing until the first answer has created the draft. */
export function DeleteDraftButton({
  inspectionId,
  onClose,
}: DeleteDraftButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { deleteRecord } = useWriteQueue();
  const draft = useCachedRecord('inspection', inspectionId);
  if (!draft) {
    return null;
  }
  return (
    <DeleteRecordButton
      label={t('inspections.deletion.action')}
      confirmationTitle={t('inspections.deletion.title')}
      confirmationMessage={t('inspections.deletion.message')}
      onDelete={async () => {
        onClose();
        await deleteRecord('inspection', draft);
      }}
    />
  );
}
