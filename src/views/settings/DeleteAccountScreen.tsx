import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, EmptyState, Screen } from '../../components';
import { useCompanyMembers } from '../../hooks/accounts/useCompanyMembers';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useUser } from '../../hooks/useSession';
import { isLastAdmin } from '../../utils/accounts/companyMembers';
import { DeletionForm } from '../accounts/DeletionForm';

export function DeleteAccountScreen(): ReactElement {
  return useUser().role === 'company_admin' ? <AdminAccountDeletion /> : <AccountDeletionForm />;
}

function AccountDeletionForm(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const { deleteAccount } = useAccountActions();
  return (
    <DeletionForm
      erasedText={t('settings.deletion.erases', { email })}
      keptText={t('settings.deletion.keeps')}
      submitLabel={t('settings.deletion.submit')}
      onDelete={deleteAccount}
    />
  );
}

/** A company's last admin first hands it over or deletes it. */
function AdminAccountDeletion(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, companyName: company = '' } = useUser();
  const { data, errorMessage, refresh } = useCompanyMembers();
  const handover = {
    label: t('settings.deletion.chooseAdmin'),
    onPress: () => navigation.navigate('Company'),
  };
  const companyDeletion = {
    label: t('accounts.company.delete'),
    onPress: () => navigation.navigate('DeleteCompany'),
  };

  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(members) => {
        if (!isLastAdmin(members, id)) {
          return <AccountDeletionForm />;
        }
        const hasColleagues = members.length > 1;
        return (
          <Screen>
            <EmptyState
              icon={Building}
              title={t('settings.deletion.lastAdminTitle', { company })}
              message={t(
                hasColleagues ? 'settings.deletion.lastAdmin' : 'settings.deletion.onlyMember',
              )}
              action={hasColleagues ? handover : companyDeletion}
              secondaryAction={hasColleagues ? companyDeletion : undefined}
            />
          </Screen>
        );
      }}
    </AsyncContent>
  );
}
