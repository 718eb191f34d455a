import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { CompanyOverview } from './CompanyOverview';

export function CompanyScreen({ navigation }: ScreenProps<'Company'>): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useUser();

  if (companyId) {
    return <CompanyOverview companyId={companyId} />;
  }
  return (
    <Screen>
      <EmptyState
        icon={Building}
        title={t('accounts.company.noneTitle')}
        message={t('accounts.company.noneMessage')}
        action={{
          label: t('accounts.company.create'),
          onPress: () => navigation.navigate('CompanyEditor'),
        }}
        secondaryAction={{
          label: t('navigation.menu.AcceptInvitation'),
          onPress: () => navigation.navigate('AcceptInvitation'),
        }}
      />
    </Screen>
  );
}
