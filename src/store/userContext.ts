import type { Services } from '../services';
import type { CacheStorage } from './cache/cacheStorage';
import type { QueryCache } from './cache/queryCache';
import type { WriteQueue } from './queue/writeQueue';
import type { InspectionRulesStore } from './records/inspectionRules';
import type { RecordStores } from './records/recordStores';
import type { SiteRefresher } from './records/siteRefresher';
import type { Connection } from './session/connection';
import type { Profile } from './session/profile';

/** What a feature's store is built from. All of it belongs to one signed-in user. */
export interface UserContext extends Omit<Connection, 'open'> {
  services: Services;
  profile: Profile;
  storage: CacheStorage;
  draftStorage: CacheStorage;
  queries: QueryCache;
  records: RecordStores;
  inspectionRules: InspectionRulesStore;
  siteRefresher: SiteRefresher;
  queue: WriteQueue;
  /** Calls `listener` when the session ends. Socket and resync listeners need no cleanup. */
  onDispose(listener: () => void): void;
}
