import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryList, Screen, Stack, Text } from '../../components';
import { type DirectoryFilters, useDirectory } from '../../hooks/directory/useDirectory';
import { useCountries } from '../../hooks/useCountries';
import { joinDetails } from '../../utils/text';
import type { ScreenProps } from '../navigation/types';
import { CompanyHeading } from './CompanyHeading';
import { DirectoryFilterBar } from './DirectoryFilterBar';

const NO_FILTERS: DirectoryFilters = { query: '', region: '' };

export function DirectoryScreen({ route, navigation }: ScreenProps<'Directory'>): ReactElement {
  const { t } = useTranslation();
  const { countries, getCountryName } = useCountries();
  const [filters, setFilters] = useState<DirectoryFilters>({
    ...NO_FILTERS,
    skill: route.params?.skill,
  });
  const hasFilters = Object.values(filters).some(Boolean);

  function openProfile(companyId: string): void {
    navigation.navigate('DirectoryProfile', {
      companyId,
      siteId: route.params?.siteId,
      skill: filters.skill,
    });
  }

  return (
    <Screen isScrollable={false}>
      <QueryList
        query={useDirectory(filters)}
        getKey={({ id }) => id}
        isGrouped={false}
        header={
          <DirectoryFilterBar filters={filters} countries={countries} onChange={setFilters} />
        }
        renderItem={(entry) => (
          <Card onPress={() => openProfile(entry.id)}>
            <CompanyHeading entry={entry} countryName={getCountryName(entry.country)} />
            <Stack gap="xs">
              <Text variant="caption" numberOfLines={2}>
                {joinDetails(entry.skills.map((skill) => t(`directory.skills.${skill}`)))}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {entry.regions.join(', ')}
              </Text>
            </Stack>
          </Card>
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('directory.search.emptyTitle')}
            message={t(
              hasFilters ? 'directory.search.emptyMessage' : 'directory.search.noListingsMessage',
            )}
            action={
              hasFilters
                ? { label: t('directory.search.clear'), onPress: () => setFilters(NO_FILTERS) }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
