import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Notice, OfflineNotice } from '../../components';
import type { QueryResult } from '../../hooks/useQuery';

/** Why a section's data is missing or old. A record whose creation is still queued is not found. */
export function SectionStatus({ query }: { query: QueryResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isOffline) {
    return <OfflineNotice lastUpdatedAt={query.updatedAt} />;
  }
  if (query.errorMessage && !query.isNotFound) {
    const action = { label: t('common.actions.retry'), onPress: query.refresh };
    return <Notice tone="alert" message={query.errorMessage} action={action} />;
  }
  return query.isLoading ? <LoadingState /> : null;
}
