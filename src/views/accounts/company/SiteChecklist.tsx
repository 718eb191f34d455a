import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/types';
import {
  CheckboxRow,
  EmptyState,
  PagedList,
  SearchField,
  SectionHeader,
} from '../../../components';
import { filterBySearch } from '../../../utils/search';
import { joinDetails } from '../../../utils/text';

interface SiteChecklistProps {
  sites: readonly Site[];
  isChosen: (site: Site) => boolean;
  onChange: (sites: readonly Site[], isChosen: boolean) => void;
}

/** A searchable list whose "select all" applies to the search results. */
export function SiteChecklist({ sites, isChosen, onChange }: SiteChecklistProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const shownSites = useMemo(
    () =>
      filterBySearch(sites, query, (site) =>
        joinDetails([site.name, site.address, site.customerName]),
      ),
    [sites, query],
  );
  const areAllChosen = shownSites.every(isChosen);

  return (
    <PagedList
      items={shownSites}
      getKey={(site) => site.id}
      renderItem={(site) => (
        <CheckboxRow
          label={site.name}
          description={site.address}
          value={isChosen(site)}
          onChange={(value) => onChange([site], value)}
        />
      )}
      header={
        <>
          <SearchField label={t('common.actions.search')} value={query} onChange={setQuery} />
          {shownSites.length > 0 && (
            <SectionHeader
              title={t('common.progress', {
                current: sites.filter(isChosen).length,
                total: sites.length,
              })}
              action={{
                label: t(
                  areAllChosen
                    ? 'accounts.assignments.selectNone'
                    : 'accounts.assignments.selectAll',
                ),
                onPress: () => onChange(shownSites, !areAllChosen),
              }}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t('common.states.noResultsTitle')}
          message={t('common.states.noResultsMessage')}
        />
      }
    />
  );
}
