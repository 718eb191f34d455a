import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../../api/types';
import type { Study } from '../../utils/studies/types';
import { useApi } from '../useApi';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { type QueryResult, useQuery, useQueryCache } from '../useQuery';

const PAGE_SIZE = 10;

/** The studies of a site, newest first. */
export function useSiteStudies(siteId: string): PagedQueryResult<Study> {
  return usePagedQuery({
    key: ['studies', siteId],
    fetchPage: (api, cursor) =>
      api.get('/studies', { params: { query: { siteId, cursor, limit: PAGE_SIZE } } }),
    siteId,
  });
}

export function useStudy(studyId: string | undefined): QueryResult<Study> {
  return useQuery({
    key: ['study', studyId],
    fetch: (api) => api.get('/studies/{id}', { params: { path: { id: studyId! } } }),
    isEnabled: studyId !== undefined,
  });
}

interface StudyActions {
  /** Gives `useStudy` a study that a list already holds, so that it opens offline too. */
  cacheStudy(study: Study): void;
  createStudy(input: Schemas['StudyInput']): Promise<Study>;
  deleteStudy(study: Study): Promise<void>;
}

export function useStudyActions(): StudyActions {
  const api = useApi();
  const { invalidate, setData } = useQueryCache();
  // Sending the same input again after a lost reply must reuse its id; edited input needs a new one.
  const lastCreateRef = useRef({ inputJson: '', id: '' });

  function cacheStudy(study: Study): void {
    setData(['study', study.id], study);
  }

  async function createStudy(input: Schemas['StudyInput']): Promise<Study> {
    const inputJson = JSON.stringify(input);
    if (inputJson !== lastCreateRef.current.inputJson) {
      lastCreateRef.current = { inputJson, id: createUuid() };
    }
    const study = await api.post('/studies', { body: { ...input, id: lastCreateRef.current.id } });
    cacheStudy(study);
    invalidate(['studies', study.siteId]);
    return study;
  }

  async function deleteStudy({ id, siteId }: Study): Promise<void> {
    await api.delete('/studies/{id}', { params: { path: { id } } });
    invalidate(['studies', siteId]);
  }

  return { cacheStudy, createStudy, deleteStudy };
}
