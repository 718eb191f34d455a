import type { Site } from '../../api/types';
import type { QueryResult } from '../useQuery';
import { useRecord } from './useRecord';
import { useRecords } from './useRecords';

export function useSites(): QueryResult<Site[]> {
  return useRecords('site');
}

export function useSite(siteId: string | undefined): QueryResult<Site> {
  return useRecord('site', siteId);
}
