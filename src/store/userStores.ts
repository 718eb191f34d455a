import type { Schemas, User } from '../api/types';
import { createEmitter } from '../utils/emitter';
import { type AlertStore, createAlertStore } from './alerts';
import { createCacheStorage, createDraftStorage } from './cache/cacheStorage';
import { createQueryCache } from './cache/queryCache';
import { createMessagingStore, type MessagingStore } from './messaging';
import { createQueueStorage } from './queue/queueStorage';
import { createQueueStore } from './queue/queueStore';
import { createWriteQueue } from './queue/writeQueue';
import { createInspectionRulesStore } from './records/inspectionRules';
import { createRecordStores } from './records/recordStores';
import { createSiteRefresher } from './records/siteRefresher';
import { type ConnectionOptions, createConnection } from './session/connection';
import { createProfile } from './session/profile';
import type { UserContext } from './userContext';
import { getUserPath } from './userData';

export interface UserStores extends UserContext {
  alerts: AlertStore;
  messaging: MessagingStore;
  dispose(): void;
}

/** Restores one user's cache and queue, and keeps them in sync until `dispose`. */
export function createUserStores(
  user: User,
  options: Omit<ConnectionOptions, 'downloadDirectory'>,
): UserStores {
  const { services } = options;
  const downloadDirectory = getUserPath(user.id);
  const { open, ...connection } = createConnection({ ...options, downloadDirectory });
  const { api, transfers, socket } = connection;
  const disposal = createEmitter();

  const storage = createCacheStorage(services.storage, user.id);
  const draftStorage = createDraftStorage(services.storage, user.id);
  const profile = createProfile(api, user);
  const queueStore = createQueueStore(
    createQueueStorage(services.storage, user.id),
    services.files,
  );
  const records = createRecordStores({
    api,
    storage,
    queue: queueStore,
    getUser: profile.store.getState,
  });
  const inspectionRules = createInspectionRulesStore(api, storage);
  // The user's `remainingSiteCount` changes with the sites.
  const siteRefresher = createSiteRefresher(records, profile.refresh);
  const queue = createWriteQueue({
    api,
    transfers,
    files: services.files,
    queue: queueStore,
    records,
    onSiteChanged: siteRefresher.scheduleRefresh,
  });

  socket.subscribe<Schemas['RecordReference']>('site:changed', ({ id }) =>
    siteRefresher.scheduleRefresh(id),
  );
  socket.subscribe('user:changed', profile.refresh);
  [queue.drain, profile.refresh].forEach(connection.onResync);
  [siteRefresher.refreshAll, inspectionRules.refreshTask.run].forEach(connection.onFullResync);

  const context: UserContext = {
    ...connection,
    services,
    profile,
    storage,
    draftStorage,
    queries: createQueryCache(storage),
    records,
    inspectionRules,
    siteRefresher,
    queue,
    onDispose: disposal.subscribe,
  };
  const stores: UserStores = {
    ...context,
    alerts: createAlertStore(context),
    messaging: createMessagingStore(context),
    dispose: disposal.emit,
  };

  const closeConnection = open();
  [closeConnection, queue.stop, siteRefresher.stop, storage.close, draftStorage.close].forEach(
    disposal.subscribe,
  );
  return stores;
}
