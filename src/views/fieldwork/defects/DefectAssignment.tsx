import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Defect } from '../../../api/types';
import { Card, DateInput, Select, useOverlays } from '../../../components';
import {
  type DefectChanges,
  useAssignees,
  useUpdateDefect,
} from '../../../hooks/fieldwork/useDefectAssignment';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** Each change is sent at once. */
export function DefectAssignment({ defect }: { defect: Defect }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { DatePicker } = useServices();
  const assignees = useAssignees(defect.siteId);
  const updateDefect = useUpdateDefect(defect);

  async function saveChanges(changes: DefectChanges): Promise<void> {
    await updateDefect(changes);
    showToast(t('tasks.defect.updated'));
  }

  const { run, isPending } = useAction(saveChanges, {
    onError: (message) => showToast(message, 'alert'),
  });
  const isDisabled = isPending || assignees.isOffline;
  return (
    <Card>
      <Select
        label={t('tasks.filter.label')}
        placeholder={defect.assigneeName ?? t('tasks.unassigned')}
        options={(assignees.data ?? []).map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        value={defect.assigneeId}
        onChange={(assigneeId) => run({ assigneeId })}
        onClear={() => run({ assigneeId: undefined })}
        errorMessage={assignees.isOffline ? undefined : assignees.errorMessage}
        isDisabled={isDisabled}
      />
      <DateInput
        DatePicker={DatePicker}
        label={t('tasks.defect.dueDate')}
        hint={assignees.isOffline ? t('tasks.defect.needsConnection') : undefined}
        value={defect.dueOn}
        minimumDate={defect.openedOn}
        onChange={(dueOn) => run({ dueOn })}
        isDisabled={isDisabled}
      />
    </Card>
  );
}
