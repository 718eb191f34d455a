import { useMemo } from 'react';
import type { Site } from '../../api/types';
import { isSynced } from '../../utils/records';
import { useSites } from '../records/useSites';
import { useUser } from '../useSession';

/** The user's sites that the server knows, by name. One created offline cannot be named in a request yet. */
export function useSyncedSites(): Site[] {
  const { language } = useUser();
  const sites = useSites().data;
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return (sites ?? [])
      .filter(isSynced)
      .sort((left, right) => collator.compare(left.name, right.name));
  }, [sites, language]);
}
