import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components';
import { useCompanyActions } from '../../../hooks/accounts/useCompany';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { DeletionForm } from '../DeletionForm';

export function DeleteCompanyScreen({ navigation }: ScreenProps<'DeleteCompany'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  // The user loses the name as soon as the company is deleted, while this screen is still closing.
  const [company] = useState(useUser().companyName ?? '');
  const { deleteCompany } = useCompanyActions();

  return (
    <DeletionForm
      erasedText={t('accounts.company.deletionErases', { company })}
      keptText={t('accounts.company.deletionKeeps')}
      submitLabel={t('accounts.company.delete')}
      onDelete={async (confirmation) => {
        await deleteCompany(confirmation);
        showToast(t('accounts.company.deleted'));
        navigation.goBack();
      }}
    />
  );
}
