import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import {
  Card,
  ChipRow,
  EmptyState,
  QueryList,
  Screen,
  SearchField,
  useFormat,
  ValueRow,
} from '../../components';
import { useListings } from '../../hooks/moderation/useModeration';
import { useCountries } from '../../hooks/useCountries';
import { CompanyHeading } from '../directory/CompanyHeading';
import type { ScreenProps } from '../navigation/types';

const STATES = ['pending', 'approved', 'rejected'] as const;

export function ListingQueueScreen({ navigation }: ScreenProps<'ListingQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getCountryName } = useCountries();
  const [state, setState] = useState<Schemas['ListingState']>('pending');
  const [searchText, setSearchText] = useState('');
  return (
    <Screen isScrollable={false}>
      <QueryList
        query={useListings(state, searchText)}
        getKey={({ id }) => id}
        isGrouped={false}
        header={
          <>
            <SearchField
              label={t('directory.search.name')}
              value={searchText}
              onChange={setSearchText}
            />
            <ChipRow
              label={t('directory.review.state')}
              options={STATES.map((value) => ({
                value,
                label: t(`directory.listing.states.${value}`),
              }))}
              value={state}
              onChange={setState}
            />
          </>
        }
        renderItem={({ id, entry, submittedAt }) => (
          <Card onPress={() => navigation.navigate('ListingReview', { listingId: id })}>
            <CompanyHeading entry={entry} countryName={getCountryName(entry.country)} />
            <ValueRow
              label={t('directory.review.submittedOn')}
              value={formatDate(submittedAt)}
              isPadded={false}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={BadgeCheck}
            title={t('directory.review.emptyTitle')}
            message={t('directory.review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
