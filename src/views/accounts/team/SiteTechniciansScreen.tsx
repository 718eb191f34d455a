import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  EmptyState,
  ListGroup,
  OfflineNotice,
  Screen,
  Text,
} from '../../../components';
import { useCompanyMembers } from '../../../hooks/accounts/useCompanyMembers';
import { useSiteMembers } from '../../../hooks/accounts/useSiteMembers';
import type { ScreenProps } from '../../navigation/types';
import { AssignmentSwitch } from './AssignmentSwitch';

/** Assigns the company's technicians to one site. Each change is saved at once. */
export function SiteTechniciansScreen({
  route,
  navigation,
}: ScreenProps<'SiteTechnicians'>): ReactElement {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const companyMembers = useCompanyMembers();
  const siteMembers = useSiteMembers(siteId);
  const technicians = companyMembers.data?.filter(({ role }) => role === 'technician');
  const assignedIds = siteMembers.data
    ?.filter(({ role }) => role === 'professional')
    .map(({ userId }) => userId);
  const refreshMembers = (): Promise<unknown> =>
    Promise.all([companyMembers.refresh(), siteMembers.refresh()]);

  return (
    <Screen onRefresh={refreshMembers}>
      {siteMembers.isOffline && <OfflineNotice lastUpdatedAt={siteMembers.updatedAt} />}
      <AsyncContent
        data={assignedIds && technicians}
        errorMessage={companyMembers.errorMessage ?? siteMembers.errorMessage}
        onRetry={refreshMembers}
        empty={
          <EmptyState
            icon={HardHat}
            title={t('accounts.assignments.noTechniciansTitle')}
            message={t('accounts.assignments.noTechniciansMessage')}
            action={{
              label: t('accounts.company.invite'),
              onPress: () => navigation.navigate('InviteMember'),
            }}
          />
        }
      >
        {(members) => (
          <>
            <Text color="textSecondary">{t('accounts.assignments.explanation')}</Text>
            <ListGroup>
              {members.map((member) => (
                <AssignmentSwitch
                  key={member.id}
                  siteId={siteId}
                  member={member}
                  isAssigned={Boolean(assignedIds?.includes(member.id))}
                  onChanged={siteMembers.refresh}
                />
              ))}
            </ListGroup>
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
