import { fetchAllPages } from '../../api/pages';
import type { Defect, Schemas } from '../../api/types';
import { toIsoDate } from '../../utils/dates';
import { buildUpdateRequest, type RecordDefinition } from './definition';

/** Open defects are kept offline. The server opens them, so the only queued write is a fix. */
export const defectDefinition: RecordDefinition<Defect, Schemas['DefectFixInput']> = {
  editableFields: [],
  fetchList: (api, siteId) =>
    fetchAllPages((page) =>
      api.get('/defects', { params: { query: { ...page, siteId, state: 'open' } } }),
    ),
  fetchRecord: (api, id) => api.get('/defects/{id}', { params: { path: { id } } }),
  sendWrite: (api, write) =>
    api.post('/defects/{id}/fix', { params: buildUpdateRequest(write).params, body: write.input }),
  applyWrite({ recordId, input, queuedAt }, defect, user) {
    if (!defect) {
      throw new Error(`the fix of defect ${recordId} has no baseRecord`);
    }
    return {
      ...defect,
      state: 'fixed',
      fixedOn: toIsoDate(input.fixedAt ?? queuedAt),
      fixedByName: user.displayName,
      fixNote: input.note,
      fixPhotos: input.photos ?? [],
    };
  },
};
