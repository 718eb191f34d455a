import type { ReactElement, ReactNode } from 'react';
import { AsyncContent, Notice, OfflineNotice, PagedList } from '../../components';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';

interface QueryListProps<Item> {
  query: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  isGrouped?: boolean;
  hasFloatingButton?: boolean;
}

/** A paged query as a list. Its header stays mounted through the loading, error and offline states. */
export function QueryList<Item extends { id: string }>({
  query,
  empty,
  header,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { data, errorMessage, isOffline } = query;
  const hasNotice = isOffline || (data !== undefined && errorMessage !== undefined);
  const notice = isOffline ? (
    <OfflineNotice lastUpdatedAt={query.updatedAt} />
  ) : (
    <Notice tone="alert" message={errorMessage} />
  );
  return (
    <PagedList
      {...listProps}
      items={data ?? []}
      getKey={(item) => item.id}
      header={
        (header || hasNotice) && (
          <>
            {header}
            {hasNotice && notice}
          </>
        )
      }
      empty={
        <AsyncContent data={data} errorMessage={errorMessage} onRetry={query.refresh}>
          {() => empty}
        </AsyncContent>
      }
      isLoadingMore={query.isLoadingMore}
      onRefresh={query.refresh}
      onEndReached={query.hasMore ? query.loadMore : undefined}
    />
  );
}
