import type { Site } from '../../api/types';
import { NEW_RECORD_VERSION } from '../../store/records/definition';
import { useUserStores } from '../useStores';

interface SiteSharing {
  appointCompany(companyId: string): Promise<void>;
  endAppointment(): Promise<void>;
  removeMember(userId: string): Promise<void>;
  /** While the site has both a customer and a company, only detaches the user's side. */
  deleteSite(): Promise<void>;
}

export function useSiteSharing({ id, version }: Site): SiteSharing {
  const { api, queries, queue, siteRefresher } = useUserStores();
  const params = { path: { id } };

  async function refreshTeam(): Promise<void> {
    queries.invalidate(['siteMembers', id]);
    await siteRefresher.refreshSite(id);
  }

  return {
    appointCompany: (companyId) =>
      api.put('/sites/{id}/company', { params, body: { companyId } }).then(refreshTeam),
    endAppointment: () => api.delete('/sites/{id}/company', { params }).then(refreshTeam),
    removeMember: (userId) =>
      api
        .delete('/sites/{id}/members/{userId}', { params: { path: { id, userId } } })
        .then(refreshTeam),
    deleteSite: async () => {
      if (version === NEW_RECORD_VERSION) {
        queue.discard(id);
        return;
      }
      await api.delete('/sites/{id}', { params });
      await siteRefresher.refreshSite(id);
    },
  };
}
