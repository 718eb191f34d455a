import type { Schemas } from '../../api/types';
import { usePublicApi } from '../useApi';
import { useSession } from '../useSession';

interface PasswordRecovery {
  requestCode(email: string): Promise<void>;
  /** Signs the user in once the password is set. */
  resetPassword(input: Schemas['PasswordResetInput']): Promise<void>;
}

export function usePasswordRecovery(): PasswordRecovery {
  const api = usePublicApi();
  const session = useSession();

  return {
    requestCode: async (email) => {
      await api.post('/auth/password-resets', { body: { email } });
    },
    resetPassword: async (body) => {
      await session.start(await api.post('/auth/password-resets/confirm', { body }));
    },
  };
}
