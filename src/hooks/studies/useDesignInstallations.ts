import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { listDesignInstallations } from '../../utils/studies/designInstallations';
import type { Study } from '../../utils/studies/types';
import { useRecords } from '../records/useRecords';
import { useUserStores } from '../useStores';

interface DesignInstallations {
  totalCount: number;
  missingTypes: Schemas['InstallationType'][];
  /**
   * Queues the installations that the site lacks. One that was created earlier and then deleted
   * stays deleted, and is counted in `deletedCount`.
   */
  createMissing(): Promise<{ deletedCount: number }>;
}

export function useDesignInstallations(study: Study): DesignInstallations {
  const { t } = useTranslation();
  const { queue } = useUserStores();
  const { data: existing = [] } = useRecords('installation', study.siteId);
  const designed = useMemo(() => listDesignInstallations(study, t), [study, t]);
  const missing = designed.filter(({ recordId }) => !existing.some(({ id }) => id === recordId));

  async function createMissing(): Promise<{ deletedCount: number }> {
    const outcomes = await Promise.allSettled(
      missing.map((installation) => queue.save({ kind: 'installation', ...installation })),
    );
    const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
    const refusal = failures.find(({ reason }) => !hasStatus(reason, 404));
    if (refusal) {
      throw refusal.reason;
    }
    return { deletedCount: failures.length };
  }

  return {
    totalCount: designed.length,
    missingTypes: missing.map(({ input }) => input.type),
    createMissing,
  };
}
