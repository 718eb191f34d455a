import { fetchAllPages } from '../../api/pages';
import type { Defect, Schemas } from '../../api/types';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

export type DefectChanges = Partial<Pick<Defect, 'assigneeId' | 'dueOn'>>;

export function useAssignees(siteId: string): QueryResult<Schemas['Assignee'][]> {
  return useQuery({
    key: ['sites', siteId, 'assignees'],
    fetch: (api) =>
      fetchAllPages((query) =>
        api.get('/sites/{id}/assignees', { params: { path: { id: siteId }, query } }),
      ),
  });
}

/** Returns a function that changes the assignee or the due date. It needs a connection. */
export function useUpdateDefect({
  id,
  version,
  assigneeId,
  dueOn,
}: Defect): (changes: DefectChanges) => Promise<void> {
  const { api, records } = useUserStores();
  return async (changes) => {
    const body = { version, assigneeId, dueOn, ...changes };
    const updated = await api.put('/defects/{id}', { params: { path: { id } }, body });
    records.defect.confirmed.upsert([updated]);
  };
}
