import type { ReactElement, ReactNode } from 'react';

import { AsyncContent } from '../../components';
import type { QueryResult } from '../../hooks/useQuery';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  return (
    <AsyncContent data={query.data} errorMessage={query.errorMessage} onRetry={query.refresh}>
      {children}
    </AsyncContent>
  );
}
