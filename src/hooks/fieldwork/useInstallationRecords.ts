import { useMemo } from 'react';

import type { Defect, Inspection, Installation, Schemas } from '../../api/types';
import { sortLatestFirst } from '../../utils/fieldwork/inspectionLists';
import { compareDueDates } from '../../utils/fieldwork/tasks';
import { isSynced } from '../../utils/records';
import { useRecords } from '../records/useRecords';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery } from '../useQuery';

/** The drafts and finished inspections, latest first. The last one is available offline. */
export function useInstallationInspections(
  installation: Installation,
): PagedQueryResult<Inspection> {
  const { id: installationId, siteId } = installation;
  const { data: offlineInspections } = useRecords('inspection', siteId);
  const query = usePagedQuery({
    key: ['installations', installationId, 'inspections'],
    fetchPage: (api, cursor) =>
      api.get('/inspections', { params: { query: { installationId, state: 'final', cursor } } }),
    siteId,
    isEnabled: isSynced(installation),
  });
  const data = useMemo(() => {
    const candidates = [...(query.data ?? []), ...(offlineInspections ?? [])];
    const inspectionsById = new Map(candidates.map((inspection) => [inspection.id, inspection]));
    return sortLatestFirst(
      [...inspectionsById.values()].filter(
        (inspection) => inspection.installationId === installationId,
      ),
    );
  }, [query.data, offlineInspections, installationId]);
  return { ...query, data: query.data || offlineInspections ? data : undefined };
}

export function useInstallationHistory(
  installation: Installation,
): QueryResult<Schemas['InstallationHistory']> {
  const { id, siteId } = installation;
  return useQuery({
    key: ['installations', id, 'history'],
    fetch: (api) => api.get('/installations/{id}/history', { params: { path: { id } } }),
    siteId,
    isEnabled: isSynced(installation),
  });
}

export function useFixedDefects(installation: Installation): PagedQueryResult<Defect> {
  const { id: installationId, siteId } = installation;
  return usePagedQuery({
    key: ['installations', installationId, 'fixedDefects'],
    fetchPage: (api, cursor) =>
      api.get('/defects', { params: { query: { installationId, state: 'fixed', cursor } } }),
    siteId,
    isEnabled: isSynced(installation),
  });
}

/** The open defects of a site, or of one of its installations, earliest due date first. */
export function useOpenDefects(siteId: string, installationId?: string): Defect[] {
  const { data: defects = [] } = useRecords('defect', siteId);
  return defects
    .filter((defect) => defect.state === 'open')
    .filter((defect) => !installationId || defect.installationId === installationId)
    .sort(compareDueDates);
}
