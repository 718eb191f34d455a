import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListGroup, ListRow } from '../../../components';
import { useCompanyMemberActions } from '../../../hooks/accounts/useCompanyMembers';
import { useCommand } from '../../shared/useCommand';

export function MemberRoleRows({ member }: { member: Schemas['CompanyMember'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { changeRole, handOverCompany } = useCompanyMemberActions();
  const { id, displayName: name } = member;
  const newRole = member.role === 'technician' ? 'company_admin' : 'technician';

  function confirmRoleChange(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t(`accounts.roleChange.${newRole}.title`, { name }),
        message: t(`accounts.invitations.rights.${newRole}`),
        confirmLabel: t('common.actions.confirm'),
      },
      execute: () => changeRole(id, newRole),
    });
  }

  async function confirmHandover(): Promise<void> {
    const isHandedOver = await runCommand({
      confirmation: {
        title: t('accounts.handover.title', { name }),
        message: t('accounts.handover.message'),
        confirmLabel: t('accounts.handover.confirm'),
        isDestructive: true,
      },
      execute: () => handOverCompany(id),
    });
    if (isHandedOver) {
      navigation.goBack();
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={UserCog}
        title={t(`accounts.roleChange.${newRole}.action`)}
        hasChevron={false}
        onPress={confirmRoleChange}
      />
      <ListRow
        icon={ArrowRightLeft}
        title={t('accounts.handover.action')}
        subtitle={t('accounts.handover.description')}
        hasChevron={false}
        onPress={confirmHandover}
      />
    </ListGroup>
  );
}
