import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Stores } from '../store/createStores';
import type { SessionState } from '../store/session/sessionStore';

/** Keeps the stored session running while mounted. A failure to restore it is thrown in render. */
export function useRestoredSession({ session }: Stores): SessionState {
  const [error, setError] = useState<Error>();
  useEffect(() => {
    session.restore().catch(setError);
    return session.suspend;
  }, [session]);
  if (error) {
    throw error;
  }
  return useStore(session.store);
}
