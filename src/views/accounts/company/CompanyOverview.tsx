import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Button, OfflineNotice, Screen } from '../../../components';
import { useCompany } from '../../../hooks/accounts/useCompany';
import { useCompanyMembers } from '../../../hooks/accounts/useCompanyMembers';
import { useInvitationActions } from '../../../hooks/accounts/useInvitations';
import { useUser } from '../../../hooks/useSession';
import { PendingInvitations } from '../invitations/PendingInvitations';
import { CompanyExitRows } from './CompanyExitRows';
import { CompanyMemberList } from './CompanyMemberList';
import { CompanyProfileCard } from './CompanyProfileCard';

export function CompanyOverview({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useUser().role === 'company_admin';
  const companyQuery = useCompany(companyId);
  const membersQuery = useCompanyMembers();
  const { refreshInvitations } = useInvitationActions();

  function refreshCompany(): Promise<unknown> {
    refreshInvitations();
    return Promise.all([companyQuery.refresh(), membersQuery.refresh()]);
  }

  return (
    <Screen
      onRefresh={refreshCompany}
      actions={
        isAdmin && (
          <Button
            icon={UserPlus}
            label={t('accounts.company.invite')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      {companyQuery.isOffline && <OfflineNotice lastUpdatedAt={companyQuery.updatedAt} />}
      <AsyncContent
        data={
          companyQuery.data &&
          membersQuery.data && { company: companyQuery.data, members: membersQuery.data }
        }
        errorMessage={companyQuery.errorMessage ?? membersQuery.errorMessage}
        onRetry={refreshCompany}
      >
        {({ company, members }) => (
          <>
            <CompanyProfileCard company={company} isAdmin={isAdmin} />
            <CompanyMemberList members={members} isAdmin={isAdmin} />
            {isAdmin && <PendingInvitations />}
            <CompanyExitRows company={company} members={members} />
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
