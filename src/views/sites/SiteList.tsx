import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/types';
import {
  ChipRow,
  EmptyState,
  type Option,
  PagedList,
  SearchField,
  useFormat,
} from '../../components';
import {
  filterSitesByStatus,
  searchSites,
  SITE_STATUSES,
  sortSitesByUrgency,
  type StatusFilter,
} from '../../utils/sites/siteList';
import { SiteRow } from './SiteRow';
import { useOpenSite } from './useOpenSite';

interface SiteListProps {
  sites: readonly Site[];
  /** Shown above the search field. */
  notices: ReactNode;
  footer: ReactNode;
  onRefresh: () => Promise<void>;
}

export function SiteList({ sites, notices, footer, onRefresh }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const openSite = useOpenSite();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');

  const sortedSites = useMemo(() => sortSitesByUrgency(sites), [sites]);
  const matchingSites = useMemo(() => searchSites(sortedSites, query), [sortedSites, query]);
  const visibleSites = filterSitesByStatus(matchingSites, statusFilter);

  const filterOptions: Option<StatusFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...SITE_STATUSES.map((status) => {
      const count = filterSitesByStatus(matchingSites, status).length;
      return { value: status, label: `${t(`common.status.${status}`)} ${formatNumber(count)}` };
    }),
  ];

  function clearFilters(): void {
    setQuery('');
    setStatusFilter('all');
  }

  return (
    <PagedList
      items={visibleSites}
      getKey={(site) => site.id}
      renderItem={(site) => <SiteRow site={site} onPress={openSite} />}
      header={
        <>
          {notices}
          <SearchField
            label={t('sites.home.search', { count: sites.length })}
            value={query}
            onChange={setQuery}
          />
          <ChipRow
            label={t('sites.home.statusFilter')}
            options={filterOptions}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t('sites.home.noMatchTitle')}
          message={t('sites.home.noMatchMessage')}
          action={{ label: t('sites.home.showAll'), onPress: clearFilters }}
        />
      }
      footer={visibleSites.length > 0 && footer}
      hasFloatingButton
      onRefresh={onRefresh}
    />
  );
}
