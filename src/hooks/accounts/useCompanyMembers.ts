import { fetchAllPages } from '../../api/pages';
import type { Schemas } from '../../api/types';
import { type QueryResult, useQuery } from '../useQuery';
import { useUser } from '../useSession';
import { useUserStores } from '../useStores';

/** The members of the user's company, admins first. */
export function useCompanyMembers(): QueryResult<Schemas['CompanyMember'][]> {
  const { companyId } = useUser();
  return useQuery({
    key: ['companyMembers', companyId],
    fetch: async (api) => (await api.get('/company/members')).items,
    events: ['user:changed'],
  });
}

export function useAssignedSiteIds(memberId: string): QueryResult<string[]> {
  return useQuery({
    key: ['assignments', memberId],
    async fetch(api) {
      const sites = await fetchAllPages((query) =>
        api.get('/company/members/{id}/assignments', { params: { path: { id: memberId }, query } }),
      );
      return sites.map((site) => site.id);
    },
  });
}

interface CompanyMemberActions {
  changeRole(memberId: string, role: Schemas['CompanyRole']): Promise<void>;
  handOverCompany(memberId: string): Promise<void>;
  removeMember(memberId: string, successorId: string | undefined): Promise<void>;
  changeAssignments(memberId: string, change: Schemas['AssignmentChangeInput']): Promise<void>;
}

export function useCompanyMemberActions(): CompanyMemberActions {
  const { api, queries, profile } = useUserStores();

  async function refreshMembers(): Promise<void> {
    queries.invalidate(['companyMembers']);
    await profile.refresh();
  }

  return {
    changeRole: async (id, role) => {
      await api.put('/company/members/{id}', { params: { path: { id } }, body: { role } });
      await refreshMembers();
    },
    handOverCompany: async (id) => {
      await api.post('/company/members/{id}/handover', { params: { path: { id } } });
      await refreshMembers();
    },
    removeMember: async (id, successorId) => {
      await api.delete('/company/members/{id}', {
        params: { path: { id }, query: { successorId } },
      });
      queries.invalidate(['companyMembers']);
    },
    changeAssignments: async (id, body) => {
      await api.post('/company/members/{id}/assignments', { params: { path: { id } }, body });
      queries.invalidate(['assignments', id]);
    },
  };
}
