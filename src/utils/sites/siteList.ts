import type { Site } from '../../api/types';
import { foldText, parseSearchTerms } from '../search';

/** From the most urgent to the least. */
export const SITE_STATUSES = ['alert', 'defect', 'due', 'ok'] as const;

export type StatusFilter = Site['status'] | 'all';

// Folding thousands of sites on each keystroke is too slow. A changed site is a new object.
const searchTexts = new WeakMap<Site, string>();

/** Starts with the name, so it is also the alphabetical sort key. */
function getSearchText(site: Site): string {
  const text =
    searchTexts.get(site) ??
    foldText(
      [site.name, site.address, site.customerName, site.ownerName, site.externalReference].join(
        '\n',
      ),
    );
  searchTexts.set(site, text);
  return text;
}

/** Orders by status. A check after a strike stays near the top once its alert has been read. */
function getUrgencyRank(site: Site): number {
  const statusIndex = SITE_STATUSES.indexOf(site.status);
  const isUrgent = site.status === 'alert' || site.labels.includes('check_after_strike');
  return isUrgent ? statusIndex : SITE_STATUSES.length + statusIndex;
}

export function sortSitesByUrgency(sites: readonly Site[]): Site[] {
  return sites
    .map((site) => ({ site, rank: getUrgencyRank(site), text: getSearchText(site) }))
    .sort((first, second) => first.rank - second.rank || (first.text < second.text ? -1 : 1))
    .map(({ site }) => site);
}

export function searchSites(sites: readonly Site[], query: string): Site[] {
  const terms = parseSearchTerms(query);
  return sites.filter((site) => terms.every((term) => getSearchText(site).includes(term)));
}

export function filterSitesByStatus(sites: Site[], filter: StatusFilter): Site[] {
  return filter === 'all' ? sites : sites.filter((site) => site.status === filter);
}
