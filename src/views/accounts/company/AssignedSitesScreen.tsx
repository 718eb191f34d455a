import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/types';
import { AsyncContent, EmptyState } from '../../../components';
import {
  useAssignedSiteIds,
  useCompanyMemberActions,
} from '../../../hooks/accounts/useCompanyMembers';
import { useSites } from '../../../hooks/records/useSites';
import { useAction } from '../../../hooks/useAction';
import { useUser } from '../../../hooks/useSession';
import { computeAssignmentChange } from '../../../utils/accounts/companyMembers';
import { isSynced } from '../../../utils/records';
import type { ScreenProps } from '../../navigation/types';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../../shared/FormScreen';
import { SiteChecklist } from './SiteChecklist';

export function AssignedSitesScreen({
  route,
  navigation,
}: ScreenProps<'AssignedSites'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { companyId } = useUser();
  const sitesQuery = useSites();
  const assignments = useAssignedSiteIds(memberId);
  const { changeAssignments } = useCompanyMemberActions();
  // Only the user's own choices are kept, so a refresh of the assignments cannot undo them.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const companySites = useMemo(() => {
    const { compare } = new Intl.Collator();
    return sitesQuery.data
      ?.filter((site) => site.companyId === companyId && isSynced(site))
      .sort((first, second) => compare(first.name, second.name));
  }, [sitesQuery.data, companyId]);
  const assignedIds = useMemo(() => new Set(assignments.data), [assignments.data]);
  const change = computeAssignmentChange(assignedIds, choices);

  const allowLeave = useUnsavedChangesGuard(
    change.addedSiteIds.length + change.removedSiteIds.length > 0,
  );
  const submission = useAction(async () => {
    await changeAssignments(memberId, change);
    allowLeave();
    navigation.goBack();
  });

  function chooseSites(sites: readonly Site[], isChosen: boolean): void {
    setChoices(new Map([...choices, ...sites.map((site) => [site.id, isChosen] as const)]));
  }

  return (
    <AsyncContent
      data={assignments.data && companySites}
      errorMessage={assignments.errorMessage ?? sitesQuery.errorMessage}
      onRetry={() => Promise.all([assignments.refresh(), sitesQuery.refresh()])}
      empty={
        <EmptyState
          icon={MapPinned}
          title={t('accounts.assignments.noSitesTitle')}
          message={t('accounts.assignments.noSitesMessage')}
        />
      }
    >
      {(sites) => (
        <FormScreen
          isScrollable={false}
          submission={submission}
          submitLabel={t('common.actions.save')}
          onSubmit={submission.run}
        >
          <SiteChecklist
            sites={sites}
            isChosen={(site) => choices.get(site.id) ?? assignedIds.has(site.id)}
            onChange={chooseSites}
          />
        </FormScreen>
      )}
    </AsyncContent>
  );
}
