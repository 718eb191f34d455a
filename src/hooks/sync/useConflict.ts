import { useMemo, useState } from 'react';
import {
  type Conflict,
  type FieldDifference,
  listDifferences,
  mergeConflict,
} from '../../store/queue/conflicts';
import type { SaveOperation } from '../../store/queue/operations';
import { recordDefinitions, type RecordKind, type RecordOf } from '../../store/records/kinds';
import type { UserStores } from '../../store/userStores';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

export interface ResolvableConflict extends Conflict {
  differences: FieldDifference[];
  /** Saves the user's values, except for the differences named in `serverNames`. */
  resolve(serverNames: readonly string[]): Promise<unknown>;
}

function buildConflict<Kind extends RecordKind>(
  operation: SaveOperation<Kind>,
  server: RecordOf<Kind>,
  { queue, profile }: UserStores,
): ResolvableConflict {
  const { kind, recordId, input, baseRecord: base } = operation;
  const local = recordDefinitions[kind].applyWrite(operation, server, profile.store.getState());
  const conflict = { kind, input, base, local, server };
  return {
    ...conflict,
    differences: listDifferences(conflict),
    resolve: (serverNames) =>
      queue.resolveConflict({
        kind,
        recordId,
        input: mergeConflict(conflict, serverNames),
        baseRecord: server,
      }),
  };
}

/** Loads the server's record and compares it with the queued edit that it refused. */
export function useConflict(recordId: string): QueryResult<ResolvableConflict> {
  const stores = useUserStores();
  // Read once, because resolving the conflict removes the operation while the screen is open.
  const [operation] = useState(() =>
    stores.queue.store
      .getState()
      .operations.filter((candidate) => candidate.type === 'save')
      .find((candidate) => candidate.recordId === recordId),
  );
  const query = useQuery<RecordOf<RecordKind>>({
    key: ['conflicts', operation?.id],
    fetch: (api) => recordDefinitions[operation!.kind].fetchRecord(api, recordId),
    isEnabled: operation !== undefined,
    isPersisted: false,
  });
  const data = useMemo(
    () => operation && query.data && buildConflict(operation, query.data, stores),
    [operation, query.data, stores],
  );
  return { ...query, data };
}
