import { useState } from 'react';

import type { Inspection } from '../../api/types';
import { sortLatestFirst } from '../../utils/fieldwork/inspectionLists';
import { useUserStores } from '../useStores';

/** Reads the last finished inspection once, so that an autosave does not search the cache again. */
export function useLastInspection(installationId: string): Inspection | undefined {
  const { visible } = useUserStores().records.inspection;
  const [lastInspection] = useState(() => {
    const finished = [...visible.getState().values()].filter(
      (inspection) => inspection.installationId === installationId && inspection.state === 'final',
    );
    return sortLatestFirst(finished).at(0);
  });
  return lastInspection;
}
