import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState, OfflineNotice, PagedList, Screen } from '../../components';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { QueryContent } from './QueryContent';

interface HistoryListProps<Item> {
  query: PagedQueryResult<Item>;
  emptyTitle: string;
  renderItem: (item: Item) => ReactNode;
}

/** A screen that pages through the past records of an installation. */
export function HistoryList<Item extends { id: string }>({
  query,
  emptyTitle,
  renderItem,
}: HistoryListProps<Item>): ReactElement {
  return (
    <Screen isScrollable={false}>
      <QueryContent query={query}>
        {(items) => (
          <PagedList
            items={items}
            getKey={({ id }) => id}
            renderItem={renderItem}
            header={query.isOffline && <OfflineNotice lastUpdatedAt={query.updatedAt} />}
            empty={<EmptyState icon={ClipboardList} title={emptyTitle} />}
            onRefresh={query.refresh}
            onEndReached={query.loadMore}
            isLoadingMore={query.isLoadingMore}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
