import type { Schemas } from '../../api/types';

export function isLastAdmin(members: readonly Schemas['CompanyMember'][], userId: string): boolean {
  const admins = members.filter(({ role }) => role === 'company_admin');
  return admins.length === 1 && admins[0].id === userId;
}

/** Returns the `choices`, keyed by site id, that differ from the current assignments. */
export function computeAssignmentChange(
  assignedIds: ReadonlySet<string>,
  choices: ReadonlyMap<string, boolean>,
): Schemas['AssignmentChangeInput'] {
  const changedIds = [...choices.keys()].filter((id) => choices.get(id) !== assignedIds.has(id));
  return {
    addedSiteIds: changedIds.filter((id) => choices.get(id)),
    removedSiteIds: changedIds.filter((id) => !choices.get(id)),
  };
}
