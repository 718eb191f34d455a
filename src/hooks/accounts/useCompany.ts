import type { Schemas } from '../../api/types';
import type { LocalFile } from '../../services/files';
import { type QueryResult, useQuery } from '../useQuery';
import { useUser } from '../useSession';
import { useUserStores } from '../useStores';

type Company = Schemas['Company'];

export function useCompany(companyId: string): QueryResult<Company> {
  return useQuery({
    key: ['company', companyId],
    fetch: (api) => api.get('/companies/{id}', { params: { path: { id: companyId } } }),
    events: ['user:changed'],
  });
}

interface CompanyActions {
  /** Creates the company when `input` has no version. */
  saveCompany(input: Schemas['CompanyInput']): Promise<void>;
  /** Deletes `file` from the phone afterwards. */
  uploadLogo(file: LocalFile): Promise<void>;
  deleteLogo(): Promise<void>;
  leaveCompany(): Promise<void>;
  deleteCompany(confirmation: Schemas['PasswordConfirmation']): Promise<void>;
}

export function useCompanyActions(): CompanyActions {
  const { api, transfers, services, queries, profile, siteRefresher } = useUserStores();
  const user = useUser();

  function storeCompany(company: Company): void {
    queries.setData(['company', company.id], company);
  }

  async function refreshMembership(): Promise<void> {
    void siteRefresher.refreshAll();
    await profile.refresh();
  }

  return {
    saveCompany: async (body) => {
      const isNew = body.version === undefined;
      storeCompany(await (isNew ? api.post('/company', { body }) : api.put('/company', { body })));
      await refreshMembership();
    },
    uploadLogo: async (file) => {
      try {
        storeCompany(await transfers.upload<Company>('/company/logo', { file, method: 'PUT' }));
      } finally {
        await services.files.deleteFile(file);
      }
    },
    deleteLogo: async () => storeCompany(await api.delete('/company/logo')),
    leaveCompany: async () => {
      await api.delete('/company/members/{id}', { params: { path: { id: user.id } } });
      await refreshMembership();
    },
    deleteCompany: async (body) => {
      await api.delete('/company', { body });
      await refreshMembership();
    },
  };
}
