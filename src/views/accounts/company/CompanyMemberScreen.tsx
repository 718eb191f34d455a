import { useNavigation } from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  useFormat,
  ValueRow,
} from '../../../components';
import { useAssignedSiteIds } from '../../../hooks/accounts/useCompanyMembers';
import type { ScreenProps } from '../../navigation/types';
import { CompanyMemberLoader } from './CompanyMemberLoader';
import { MemberRoleRows } from './MemberRoleRows';

function AssignedSitesRow({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: siteIds } = useAssignedSiteIds(memberId);
  return (
    <ListRow
      icon={MapPinned}
      title={t('accounts.assignments.title')}
      subtitle={siteIds && t('accounts.assignments.siteCount', { count: siteIds.length })}
      onPress={() => navigation.navigate('AssignedSites', { memberId })}
    />
  );
}

export function CompanyMemberScreen({
  route,
  navigation,
}: ScreenProps<'CompanyMember'>): ReactElement {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return (
    <CompanyMemberLoader memberId={memberId}>
      {(member) => (
        <Screen>
          {member.isReadOnly && (
            <Notice
              tone="due"
              message={t('accounts.member.readOnlyMessage')}
              action={{
                label: t('accounts.member.seePlans'),
                onPress: () => navigation.navigate('Subscription'),
              }}
            />
          )}
          <ListGroup>
            <ListRow
              leading={<Avatar name={member.displayName} size={56} />}
              title={member.displayName}
              subtitle={t(`common.roles.${member.role}`)}
            />
            <ValueRow label={t('auth.email')} value={member.email} />
            <ValueRow label={t('accounts.member.joined')} value={formatDate(member.joinedAt)} />
          </ListGroup>
          <ListGroup>
            {member.role === 'technician' ? (
              <AssignedSitesRow memberId={memberId} />
            ) : (
              <ListRow
                icon={MapPinned}
                title={t('accounts.assignments.allSites')}
                subtitle={t('accounts.assignments.allSitesDescription')}
              />
            )}
          </ListGroup>
          <MemberRoleRows member={member} />
          <ListGroup>
            <ListRow
              isDestructive
              icon={UserMinus}
              title={t('accounts.removal.action')}
              onPress={() => navigation.navigate('RemoveMember', { memberId })}
            />
          </ListGroup>
        </Screen>
      )}
    </CompanyMemberLoader>
  );
}
