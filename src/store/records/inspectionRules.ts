import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { CacheStorage } from '../cache/cacheStorage';
import { createSerialTask, type SerialTask } from '../serialTask';

const STORAGE_KEY = 'inspectionRules';

export interface InspectionRulesStore {
  store: StoreApi<{ rules?: Schemas['InspectionRules'] }>;
  refreshTask: SerialTask;
}

/** Kept outside the query cache, which evicts entries: no inspection can start without the rules. */
export function createInspectionRulesStore(
  api: ApiClient,
  storage: CacheStorage,
): InspectionRulesStore {
  const store: InspectionRulesStore['store'] = createStore(() => ({
    rules: storage.read(STORAGE_KEY),
  }));
  const refreshTask = createSerialTask(async () => {
    const rules = await api.get('/inspection-rules');
    if (!dequal(rules, store.getState().rules)) {
      storage.write(STORAGE_KEY, rules);
      store.setState({ rules });
    }
  });
  return { store, refreshTask };
}
