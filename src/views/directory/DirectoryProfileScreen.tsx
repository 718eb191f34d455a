import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Button, EmptyState, OfflineNotice, Screen } from '../../components';
import { useDirectoryEntry } from '../../hooks/directory/useDirectory';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { CompanyProfile } from './CompanyProfile';

export function DirectoryProfileScreen({
  route,
  navigation,
}: ScreenProps<'DirectoryProfile'>): ReactElement {
  const { t } = useTranslation();
  const { companyId } = route.params;
  const isOwnCompany = useUser().companyId === companyId;
  const query = useDirectoryEntry(companyId);
  if (query.isNotFound) {
    return (
      <EmptyState icon={SearchX} tone="neutral" title={t('directory.profile.unlistedTitle')} />
    );
  }

  return (
    <Screen
      onRefresh={query.refresh}
      actions={
        query.data &&
        !isOwnCompany && (
          <>
            <Button
              variant="secondary"
              label={t('directory.profile.message')}
              onPress={() => navigation.navigate('CompanyConversation', { companyId })}
            />
            <Button
              label={t('directory.profile.requestQuote')}
              onPress={() => navigation.navigate('QuoteRequest', route.params)}
            />
          </>
        )
      }
    >
      {query.isOffline && <OfflineNotice lastUpdatedAt={query.updatedAt} />}
      <AsyncContent data={query.data} errorMessage={query.errorMessage} onRetry={query.refresh}>
        {(entry) => <CompanyProfile entry={entry} />}
      </AsyncContent>
    </Screen>
  );
}
