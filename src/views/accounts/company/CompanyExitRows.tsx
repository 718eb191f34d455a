import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListGroup, ListRow } from '../../../components';
import { useCompanyActions } from '../../../hooks/accounts/useCompany';
import { usePendingCount } from '../../../hooks/sync/useWriteQueue';
import { useUser } from '../../../hooks/useSession';
import { isLastAdmin } from '../../../utils/accounts/companyMembers';
import { useCommand } from '../../shared/useCommand';

interface CompanyExitRowsProps {
  company: Schemas['Company'];
  members: Schemas['CompanyMember'][];
}

export function CompanyExitRows({ company, members }: CompanyExitRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const pendingCount = usePendingCount();
  const runCommand = useCommand();
  const { leaveCompany } = useCompanyActions();

  function confirmLeaving(): Promise<boolean> {
    const message = t('accounts.company.leaveMessage');
    const warning = t('accounts.deletion.unsentWork', { count: pendingCount });
    return runCommand({
      confirmation: {
        title: t('accounts.company.leaveTitle', { company: company.name }),
        message: pendingCount > 0 ? `${message}\n\n${warning}` : message,
        confirmLabel: t('accounts.team.leave.confirm'),
        isDestructive: true,
      },
      execute: leaveCompany,
    });
  }

  return (
    <ListGroup>
      {!isLastAdmin(members, user.id) && (
        <ListRow
          isDestructive
          icon={DoorOpen}
          title={t('accounts.company.leave')}
          onPress={confirmLeaving}
        />
      )}
      {user.role === 'company_admin' && (
        <ListRow
          isDestructive
          icon={Trash}
          title={t('accounts.company.delete')}
          onPress={() => navigation.navigate('DeleteCompany')}
        />
      )}
    </ListGroup>
  );
}
