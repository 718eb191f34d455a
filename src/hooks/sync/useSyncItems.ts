import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Defect, Inspection, Installation, Site } from '../../api/types';
import { countRecords, isCreate, listWithDependents } from '../../store/queue/operations';
import { MISSING_FILE_CODE } from '../../store/queue/operationSender';
import { listSyncItems, type SyncItem } from '../../store/queue/syncItems';
import { useCachedRecord } from '../records/useRecord';
import { useUserStores } from '../useStores';

export function useSyncItems(): SyncItem[] {
  const operations = useStore(useUserStores().queue.store, (state) => state.operations);
  return useMemo(() => listSyncItems(operations), [operations]);
}

export interface SyncItemDetails {
  site?: Site;
  /** The item itself, or the installation of its inspection. */
  installation?: Installation;
  inspection?: Inspection;
  defect?: Defect;
  /** Why the item was rejected, in the user's language. */
  reason?: string;
  /** How many other pending records go when the item is discarded. */
  dependentCount: number;
  /** From 0 to 1 while one of the item's photos is uploading. */
  uploadProgress?: number;
}

export function useSyncItemDetails({
  recordId,
  siteId,
  write,
  photos,
  rejection,
}: SyncItem): SyncItemDetails {
  const { t } = useTranslation();
  const queueStore = useUserStores().queue.store;
  const inspection = useCachedRecord('inspection', recordId);
  const messages =
    rejection && new Set([rejection.message, ...Object.values(rejection.fields ?? {})]);
  return {
    site: useCachedRecord('site', siteId),
    installation: useCachedRecord('installation', inspection?.installationId ?? recordId),
    inspection,
    defect: useCachedRecord('defect', recordId),
    reason:
      rejection?.code === MISSING_FILE_CODE
        ? t('sync.errors.missingPhoto')
        : messages && [...messages].join(' '),
    dependentCount: useStore(queueStore, ({ operations }) =>
      write?.rejection && isCreate(write)
        ? countRecords(listWithDependents(operations, recordId)) - 1
        : 0,
    ),
    uploadProgress: useStore(queueStore, ({ upload }) =>
      photos.some((photo) => photo.recordId === upload?.photoId) ? upload?.progress : undefined,
    ),
  };
}
