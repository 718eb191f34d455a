import type { Site } from '../../api/types';

export interface MonitoringSummary {
  /** `partial` means that some sites are live and the others are not monitored. */
  state: Site['monitoringState'] | 'partial';
  staleSiteCount: number;
  /** The start of the oldest interruption. */
  staleSince?: number;
}

/** Reports `live` only when every site is live. Returns `undefined` when there is no site. */
export function summarizeMonitoring(sites: readonly Site[]): MonitoringSummary | undefined {
  if (sites.length === 0) {
    return undefined;
  }
  const staleSites = sites.filter((site) => site.monitoringState === 'stale');
  if (staleSites.length > 0) {
    const times = staleSites.flatMap((site) => site.monitoringStaleSince ?? []).map(Date.parse);
    const [staleSince] = times.sort((first, second) => first - second);
    return { state: 'stale', staleSiteCount: staleSites.length, staleSince };
  }
  const firstState = sites[0].monitoringState;
  const isUniform = sites.every((site) => site.monitoringState === firstState);
  return { state: isUniform ? firstState : 'partial', staleSiteCount: 0 };
}
