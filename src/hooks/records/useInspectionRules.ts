import { useStore } from 'zustand';
import type { Schemas } from '../../api/types';
import { type QueryResult, useQueryResult } from '../useQuery';
import { useUserStores } from '../useStores';

export function useInspectionRules(): QueryResult<Schemas['InspectionRules']> {
  const { store, refreshTask } = useUserStores().inspectionRules;
  const { rules } = useStore(store);
  const { error, isRunning } = useStore(refreshTask.store);
  return useQueryResult({ data: rules, error, isFetching: isRunning }, refreshTask.run);
}
