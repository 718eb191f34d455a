import { createThrottle } from '../../utils/timing';
import { createSerialTask } from '../serialTask';
import { RECORD_KINDS } from './kinds';
import type { RecordStores } from './recordStores';

export const SITE_CHANGE_DELAY_MS = 150;
/** Above this many changed sites, reloading the lists takes fewer requests. */
export const MAX_SITE_REFRESH_COUNT = 10;

export interface SiteRefresher {
  /** Reloads every site with its offline records. Never rejects. */
  refreshAll(): Promise<void>;
  /** Reloads one site with its offline records, or removes them after a 404. Never rejects. */
  refreshSite(siteId: string): Promise<void>;
  /** Like `refreshSite`, but merges the calls of a burst. */
  scheduleRefresh(siteId: string): void;
  stop(): void;
}

export function createSiteRefresher(
  records: RecordStores,
  onSitesChanged: () => Promise<void>,
): SiteRefresher {
  const changedSiteIds = new Set<string>();

  async function refreshAll(): Promise<void> {
    await Promise.all(RECORD_KINDS.map((kind) => records[kind].refreshTask.run()));
  }

  async function refreshChangedSites(): Promise<void> {
    const siteIds = [...changedSiteIds];
    changedSiteIds.clear();
    if (siteIds.length > MAX_SITE_REFRESH_COUNT) {
      return refreshAll();
    }
    const refreshes = siteIds.flatMap((siteId) =>
      RECORD_KINDS.map((kind) => records[kind].refreshSite(siteId)),
    );
    // The full refresh repeats the attempt, and reports a second failure to the screens.
    await Promise.all(refreshes).catch(refreshAll);
  }

  const task = createSerialTask(() => Promise.all([refreshChangedSites(), onSitesChanged()]));
  const throttle = createThrottle(task.run, SITE_CHANGE_DELAY_MS);

  return {
    refreshAll,
    refreshSite(siteId) {
      changedSiteIds.add(siteId);
      return task.run();
    },
    scheduleRefresh(siteId) {
      changedSiteIds.add(siteId);
      throttle.schedule();
    },
    stop: throttle.cancel,
  };
}
