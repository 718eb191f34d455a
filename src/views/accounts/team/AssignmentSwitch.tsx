import { type ReactElement, useState } from 'react';
import type { Schemas } from '../../../api/types';
import { SwitchRow } from '../../../components';
import { useCompanyMemberActions } from '../../../hooks/accounts/useCompanyMembers';
import { useCommand } from '../../shared/useCommand';

interface AssignmentSwitchProps {
  siteId: string;
  member: Schemas['CompanyMember'];
  isAssigned: boolean;
  /** Resolves once `isAssigned` is current. */
  onChanged: () => Promise<void>;
}

export function AssignmentSwitch({
  siteId,
  member,
  isAssigned,
  onChanged,
}: AssignmentSwitchProps): ReactElement {
  const runCommand = useCommand();
  const { changeAssignments } = useCompanyMemberActions();
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function saveAssignment(value: boolean): Promise<void> {
    const change = { addedSiteIds: value ? [siteId] : [], removedSiteIds: value ? [] : [siteId] };
    setPendingValue(value);
    await runCommand({ execute: () => changeAssignments(member.id, change).then(onChanged) });
    setPendingValue(undefined);
  }

  return (
    <SwitchRow
      label={member.displayName}
      value={pendingValue ?? isAssigned}
      isDisabled={pendingValue !== undefined}
      onChange={saveAssignment}
    />
  );
}
