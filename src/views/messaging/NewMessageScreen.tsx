import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Section,
} from '../../components';
import { useSyncedSites } from '../../hooks/messaging/useSyncedSites';
import { filterBySearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import type { ScreenProps } from '../navigation/types';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const sites = useSyncedSites();
  return (
    <Screen isScrollable={false}>
      <PagedList
        items={filterBySearch(sites, searchText, (site) =>
          joinDetails([site.name, site.ownerName, site.companyName]),
        )}
        getKey={(site) => site.id}
        renderItem={(site) => (
          <ListRow
            icon={Building}
            title={site.name}
            subtitle={joinDetails([site.ownerName, site.companyName])}
            onPress={() => navigation.replace('SiteConversation', { siteId: site.id })}
          />
        )}
        header={
          <>
            <ListGroup>
              <ListRow
                icon={Search}
                title={t('messaging.contact.findProfessional')}
                subtitle={t('messaging.contact.findProfessionalHint')}
                onPress={() => navigation.replace('Directory')}
              />
            </ListGroup>
            {sites.length > 0 && (
              <Section title={t('messaging.new.sites')}>
                <SearchField
                  label={t('messaging.new.searchSites')}
                  value={searchText}
                  onChange={setSearchText}
                />
              </Section>
            )}
          </>
        }
        empty={
          sites.length > 0 && (
            <EmptyState
              icon={SearchX}
              title={t('common.states.noResultsTitle')}
              message={t('common.states.noResultsMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
