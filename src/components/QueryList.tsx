import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQueryResult } from '../hooks/usePagedQuery';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import { PagedList } from './PagedList';
import { AsyncContent } from './States';

interface QueryListProps<Item> {
  query: PagedQueryResult<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  getSectionTitle?: (item: Item) => string;
  isGrouped?: boolean;
  hasFloatingButton?: boolean;
}

/** A paged query as a list. Its header stays mounted through the loading, error and offline states. */
export function QueryList<Item>({
  query,
  empty,
  header,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, refresh } = query;
  const isStale = data !== undefined && (isOffline || errorMessage !== undefined);
  const staleNotice = isOffline ? (
    <OfflineNotice lastUpdatedAt={query.updatedAt} />
  ) : (
    <Notice
      tone="due"
      message={errorMessage}
      action={{ label: t('common.actions.retry'), onPress: refresh }}
    />
  );
  return (
    <PagedList
      {...listProps}
      items={data ?? []}
      header={
        (header || isStale) && (
          <>
            {header}
            {isStale && staleNotice}
          </>
        )
      }
      empty={
        <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
          {() => empty}
        </AsyncContent>
      }
      isLoadingMore={query.isLoadingMore}
      onRefresh={refresh}
      onEndReached={query.hasMore ? query.loadMore : undefined}
    />
  );
}
