import { fetchAllPages } from '../../api/pages';
import type { Schemas } from '../../api/types';
import { type QueryResult, useQuery } from '../useQuery';

/** Everyone who can read the site, sorted by name. */
export function useSiteMembers(siteId: string): QueryResult<Schemas['SiteMember'][]> {
  return useQuery({
    key: ['siteMembers', siteId],
    siteId,
    async fetch(api) {
      const members = await fetchAllPages((query) =>
        api.get('/sites/{id}/members', { params: { path: { id: siteId }, query } }),
      );
      return members.sort((first, second) => first.displayName.localeCompare(second.displayName));
    },
  });
}
