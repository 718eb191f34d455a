import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AsyncContent, EmptyState } from '../../../components';
import { useCompanyMembers } from '../../../hooks/accounts/useCompanyMembers';

type CompanyMember = Schemas['CompanyMember'];

interface CompanyMemberLoaderProps {
  memberId: string;
  children: (member: CompanyMember, colleagues: CompanyMember[]) => ReactElement;
}

/** Renders `children` once the member is known, and explains a member who has left. */
export function CompanyMemberLoader({
  memberId,
  children,
}: CompanyMemberLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, errorMessage, refresh } = useCompanyMembers();
  const member = data?.find(({ id }) => id === memberId);

  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(members) =>
        member ? (
          children(
            member,
            members.filter((colleague) => colleague !== member),
          )
        ) : (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title={t('accounts.member.missing')}
            action={{ label: t('common.actions.back'), onPress: navigation.goBack }}
          />
        )
      }
    </AsyncContent>
  );
}
