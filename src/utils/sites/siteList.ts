import type { Site } from '../../api/types';
import { foldText, parseSearchTerms } from '../search';

/** From the most urgent to the least. */
export const SITE_STATUSES = ['alert', 'defect', 'due', 'ok'] as const;

export type StatusFilter = Site['status'] | 'all';

interface SiteTexts {
  searchText: string;
  sortKey: string;
}

// Folding thousands of sites on each keystroke is too slow. A changed site is a new object.
const textsBySite = new WeakMap<Site, SiteTexts>();

function computeTexts(site: Site): SiteTexts {
  const searchText = foldText(
    [site.name, site.address, site.customerName, site.ownerName, site.externalReference].join('\n'),
  );
  // Padding sorts "Mast 2" before "Mast 10".
  return { searchText, sortKey: searchText.replace(/\d+/g, (digits) => digits.padStart(10, '0')) };
}

function getTexts(site: Site): SiteTexts {
  const texts = textsBySite.get(site) ?? computeTexts(site);
  textsBySite.set(site, texts);
  return texts;
}

/** Orders by status. A check after a strike stays near the top once its alert has been read. */
function getUrgencyRank(site: Site): number {
  const statusIndex = SITE_STATUSES.indexOf(site.status);
  const isUrgent = site.status === 'alert' || site.labels.includes('check_after_strike');
  return isUrgent ? statusIndex : SITE_STATUSES.length + statusIndex;
}

export function sortSitesByUrgency(sites: readonly Site[]): Site[] {
  return sites
    .map((site) => ({ site, rank: getUrgencyRank(site), key: getTexts(site).sortKey }))
    .sort((first, second) => first.rank - second.rank || (first.key < second.key ? -1 : 1))
    .map(({ site }) => site);
}

export function searchSites(sites: readonly Site[], query: string): Site[] {
  const terms = parseSearchTerms(query);
  return sites.filter((site) => terms.every((term) => getTexts(site).searchText.includes(term)));
}

export function filterSitesByStatus(sites: Site[], filter: StatusFilter): Site[] {
  return filter === 'all' ? sites : sites.filter((site) => site.status === filter);
}
