import { useMemo } from 'react';

import { buildTasks, type Task } from '../../utils/fieldwork/tasks';
import { useRecords } from '../records/useRecords';
import type { QueryResult } from '../useQuery';

/** The tasks of every visible site. They are built from the offline records, so need no connection. */
export function useTasks(): QueryResult<Task[]> {
  const defects = useRecords('defect');
  const installations = useRecords('installation');
  const inspections = useRecords('inspection');
  const data = useMemo(
    () =>
      defects.data &&
      installations.data &&
      buildTasks(defects.data, installations.data, inspections.data ?? []),
    [defects.data, installations.data, inspections.data],
  );
  return { ...(defects.error ? defects : installations), data };
}
