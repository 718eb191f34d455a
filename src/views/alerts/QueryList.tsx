import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, Notice, OfflineNotice, PagedList } from '../../components';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';

interface QueryListProps<Item> {
  query: PagedQueryResult<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  getSectionTitle?: (item: Item) => string;
  header: ReactNode;
  empty: ReactElement;
}

/** A paged list whose header stays usable while it loads or fails. */
export function QueryList<Item>({
  query,
  header,
  empty,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, refresh } = query;
  return (
    <PagedList
      {...listProps}
      items={data ?? []}
      header={
        <>
          {header}
          {data && isOffline && <OfflineNotice lastUpdatedAt={query.updatedAt} />}
          {data && !isOffline && errorMessage !== undefined && (
            <Notice
              tone="due"
              message={errorMessage}
              action={{ label: t('common.actions.retry'), onPress: refresh }}
            />
          )}
        </>
      }
      empty={
        <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
          {() => empty}
        </AsyncContent>
      }
      isLoadingMore={query.isLoadingMore}
      onEndReached={query.loadMore}
      onRefresh={refresh}
    />
  );
}
