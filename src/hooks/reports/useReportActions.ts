import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useApi } from '../useApi';
import { useQueryCache } from '../useQuery';
import type { Report } from './useReports';

const PUBLICATION_TIMEOUT_MS = 60_000;

interface ReportActions {
  /** Updates draft `id` when `input` has a version, and creates it otherwise. */
  saveDraft(id: string, input: Schemas['ReportInput']): Promise<void>;
  deleteDraft(draft: Report): Promise<void>;
  /** Publishes a draft to `sharedWith`, or replaces the recipients of a published report. */
  shareReport(report: Report, sharedWith: string[]): Promise<void>;
}

export function useReportActions(): ReportActions {
  const api = useApi();
  const { invalidate, setData } = useQueryCache();

  function storeReport(report: Report): void {
    setData(['reports', 'detail', report.id], report);
    invalidate(['reports', 'list']);
  }

  function updateDraft(id: string, body: Schemas['ReportInput']): Promise<Report> {
    return api.put('/reports/{id}', { params: { path: { id } }, body });
  }

  async function createDraft(id: string, input: Schemas['ReportInput']): Promise<Report> {
    try {
      return await api.post('/reports', { body: { ...input, id } });
    } catch (error) {
      // The response to an earlier attempt was lost, and the input has changed since.
      if (hasErrorCode(error, 'already_exists')) {
        const { version } = await api.get('/reports/{id}', { params: { path: { id } } });
        return updateDraft(id, { ...input, version });
      }
      throw error;
    }
  }

  return {
    async saveDraft(id, input) {
      storeReport(await (input.version ? updateDraft(id, input) : createDraft(id, input)));
    },
    async deleteDraft({ id }) {
      await api.delete('/reports/{id}', { params: { path: { id } } });
      invalidate(['reports', 'list']);
    },
    async shareReport({ id, state, version }, sharedWith) {
      const params = { path: { id } };
      storeReport(
        state === 'draft'
          ? await api.post('/reports/{id}/publish', {
              params,
              body: { sharedWith, version },
              timeoutMs: PUBLICATION_TIMEOUT_MS,
            })
          : await api.put('/reports/{id}/recipients', { params, body: { sharedWith } }),
      );
    },
  };
}
