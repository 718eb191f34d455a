import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createImportSession,
  type ImportSession,
  type ImportState,
} from '../../store/transfer/importSession';
import { useUserStores } from '../useStores';

export { type ImportRequest, MAX_FILE_MEGABYTES } from '../../store/transfer/importSession';

/** An import that lasts as long as the calling screen. */
export function useSiteImport(): ImportState & { session: ImportSession } {
  const context = useUserStores();
  const [session] = useState(() => createImportSession(context));
  useEffect(() => session.deleteFile, [session]);
  return { ...useStore(session.store), session };
}
