import type { ReactElement } from 'react';
import { AsyncContent } from '../../../components';
import { useCompany } from '../../../hooks/accounts/useCompany';
import type { ScreenProps } from '../../navigation/types';
import { CompanyForm } from './CompanyForm';

export function CompanyEditorScreen({ route }: ScreenProps<'CompanyEditor'>): ReactElement {
  return route.params ? (
    <ExistingCompanyForm companyId={route.params.companyId} />
  ) : (
    <CompanyForm />
  );
}

function ExistingCompanyForm({ companyId }: { companyId: string }): ReactElement {
  const { data, errorMessage, refresh } = useCompany(companyId);
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(company) => <CompanyForm company={company} />}
    </AsyncContent>
  );
}
