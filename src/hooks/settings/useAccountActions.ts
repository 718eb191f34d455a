import type { Schemas } from '../../api/types';
import { getToday } from '../../utils/dates';
import { useSession, useUser } from '../useSession';
import { useUserStores } from '../useStores';

interface AccountActions {
  updateProfile(changes: Partial<Schemas['ProfileInput']>): Promise<void>;
  changePassword(input: Schemas['PasswordChangeInput']): Promise<void>;
  requestEmailChange(input: Schemas['EmailChangeRequestInput']): Promise<void>;
  changeEmail(input: Schemas['EmailChangeInput']): Promise<void>;
  /** Downloads the user's data and opens the share sheet under `title`. */
  exportData(title: string): Promise<void>;
  deleteAccount(confirmation: Schemas['PasswordConfirmation']): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { api, transfers, services, profile } = useUserStores();
  const { forgetUser } = useSession();
  const { id, displayName, language } = useUser();

  return {
    updateProfile: async (changes) => {
      profile.setUser(await api.put('/me', { body: { displayName, language, ...changes } }));
    },
    changePassword: async (body) => {
      await api.put('/me/password', { body });
    },
    requestEmailChange: async (body) => {
      await api.post('/me/email-changes', { body });
    },
    changeEmail: async (body) => {
      profile.setUser(await api.post('/me/email-changes/confirm', { body }));
    },
    exportData: async (title) => {
      const file = await transfers.download('/me/export', `fulmara-${getToday()}.zip`);
      await services.share.shareFile({ ...file, mimeType: 'application/zip' }, title);
    },
    deleteAccount: async (body) => {
      await api.delete('/me', { body });
      await forgetUser(id);
    },
  };
}
