import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, Button, Card, ListGroup, Text } from '../../components';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';

interface PagedRowsProps<Item> {
  query: PagedQueryResult<Item>;
  emptyText: string;
  renderRow: (item: Item) => ReactElement;
}

/** A list that shares a scroll view with other content, so a button loads its next page. */
export function PagedRows<Item>({
  query,
  emptyText,
  renderRow,
}: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <AsyncContent
      data={query.data}
      errorMessage={query.errorMessage}
      onRetry={query.refresh}
      empty={
        <Card>
          <Text color="textSecondary">{emptyText}</Text>
        </Card>
      }
    >
      {(items) => (
        <>
          <ListGroup>{items.map(renderRow)}</ListGroup>
          {query.hasMore && (
            <Button variant="text" label={t('reports.showOlder')} onPress={query.loadMore} />
          )}
        </>
      )}
    </AsyncContent>
  );
}
