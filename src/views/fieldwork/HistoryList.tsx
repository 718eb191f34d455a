import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState, QueryList, Screen } from '../../components';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';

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
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={renderItem}
        empty={<EmptyState icon={ClipboardList} title={emptyTitle} />}
      />
    </Screen>
  );
}
