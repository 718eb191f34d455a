import type { Schemas } from '../../api/types';
import { useCachedRecord } from '../records/useRecord';
import { useUser } from '../useSession';

/** What the user can change on a site. Nothing while a downgrade keeps either of them read-only. */
export function useWritePermissions(
  siteId: string,
): Pick<Schemas['SitePermissions'], 'canEdit' | 'canWork'> {
  const site = useCachedRecord('site', siteId);
  const user = useUser();
  return !site || site.isReadOnly || user.isReadOnly
    ? { canEdit: false, canWork: false }
    : site.permissions;
}
