import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../api/types';
import { AsyncContent, Button, ListGroup, OfflineNotice, Screen, Section } from '../../components';
import { useInvitationActions } from '../../hooks/accounts/useInvitations';
import { useSiteMembers } from '../../hooks/accounts/useSiteMembers';
import { groupSiteMembers } from '../../utils/accounts/siteTeam';
import { PendingInvitations } from './invitations/PendingInvitations';
import { AppointCompanySection } from './team/AppointCompanySection';
import { SiteMemberRow } from './team/SiteMemberRow';
import { SyncedSiteLoader } from './team/SyncedSiteLoader';
import { TeamCompanySection } from './team/TeamCompanySection';
import { TeamCustomerSection } from './team/TeamCustomerSection';

export function SiteTeamTab({ siteId }: { siteId: string }): ReactElement {
  return (
    <SyncedSiteLoader siteId={siteId}>{(site) => <TeamSections site={site} />}</SyncedSiteLoader>
  );
}

function TeamSections({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useSiteMembers(site.id);
  const { refreshInvitations } = useInvitationActions();
  const { canManage } = site.permissions;

  function refreshTeam(): Promise<void> {
    refreshInvitations();
    return members.refresh();
  }

  return (
    <Screen
      onRefresh={refreshTeam}
      actions={
        canManage && (
          <Button
            icon={UserPlus}
            label={t('accounts.team.invite')}
            onPress={() => navigation.navigate('ShareSite', { siteId: site.id })}
          />
        )
      }
    >
      {members.isOffline && <OfflineNotice lastUpdatedAt={members.updatedAt} />}
      <AsyncContent
        data={members.data && groupSiteMembers(members.data)}
        errorMessage={members.errorMessage}
        onRetry={refreshTeam}
      >
        {({ customer, staff, guests }) => (
          <>
            <TeamCustomerSection site={site} customer={customer} />
            {site.companyId && (
              <TeamCompanySection site={site} companyId={site.companyId} staff={staff} />
            )}
            {!site.companyId && canManage && <AppointCompanySection site={site} />}
            {guests.length > 0 && (
              <Section title={t('accounts.team.guests')}>
                <ListGroup>
                  {guests.map((guest) => (
                    <SiteMemberRow key={guest.userId} site={site} member={guest} />
                  ))}
                </ListGroup>
              </Section>
            )}
            {canManage && <PendingInvitations siteId={site.id} />}
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
