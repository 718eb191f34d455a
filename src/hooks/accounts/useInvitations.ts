import { fetchAllPages } from '../../api/pages';
import type { Schemas } from '../../api/types';
import { type QueryResult, useQuery } from '../useQuery';
import { useUser } from '../useSession';
import { useUserStores } from '../useStores';

/** The pending invitations to a site or, without `siteId`, to the user's company. */
export function useInvitations(siteId: string | undefined): QueryResult<Schemas['Invitation'][]> {
  const { companyId } = useUser();
  return useQuery({
    key: ['invitations', siteId ?? companyId],
    fetch: (api) =>
      fetchAllPages((query) =>
        api.get('/invitations', { params: { query: { ...query, siteId } } }),
      ),
    siteId,
    events: ['user:changed'],
  });
}

interface InvitationActions {
  sendInvitation(input: Schemas['InvitationInput']): Promise<void>;
  resendInvitation(invitationId: string): Promise<void>;
  cancelInvitation(invitationId: string): Promise<void>;
  refreshInvitations(): void;
  previewInvitation(code: string): Promise<Schemas['InvitationSummary']>;
  acceptInvitation(code: string): Promise<void>;
}

export function useInvitationActions(): InvitationActions {
  const { api, queries, profile, siteRefresher } = useUserStores();
  const refreshInvitations = (): void => queries.invalidate(['invitations']);

  return {
    sendInvitation: (body) => api.post('/invitations', { body }).then(refreshInvitations),
    resendInvitation: (id) =>
      api.post('/invitations/{id}/resend', { params: { path: { id } } }).then(refreshInvitations),
    cancelInvitation: (id) =>
      api.delete('/invitations/{id}', { params: { path: { id } } }).then(refreshInvitations),
    refreshInvitations,
    previewInvitation: (code) => api.post('/invitations/preview', { body: { code } }),
    acceptInvitation: async (code) => {
      const { siteId } = await api.post('/invitations/accept', { body: { code } });
      await (siteId ? siteRefresher.refreshSite(siteId) : profile.refresh());
    },
  };
}
