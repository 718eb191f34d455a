import { fetchAllPages } from '../../api/pages';
import type { Inspection, Schemas } from '../../api/types';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type InputFields,
  NEW_RECORD_VERSION,
  type RecordDefinition,
} from './definition';

export type InspectionFields = InputFields<Schemas['InspectionInput']>;

/** The drafts and the last final inspection of each installation are kept offline. */
export const inspectionDefinition: RecordDefinition<Inspection, InspectionFields> = {
  editableFields: ['kind', 'date', 'items', 'defects', 'instrument', 'accompaniedBy', 'note'],
  fetchList: (api, siteId) =>
    fetchAllPages((page) =>
      api.get('/inspections', { params: { query: { ...page, siteId, isCurrent: true } } }),
    ),
  fetchRecord: (api, id) => api.get('/inspections/{id}', { params: { path: { id } } }),
  sendWrite: (api, write) =>
    write.baseVersion === NEW_RECORD_VERSION
      ? api.post('/inspections', buildCreateRequest(write))
      : api.put('/inspections/{id}', buildUpdateRequest(write)),
  sendDeletion: (api, id) => api.delete('/inspections/{id}', { params: { path: { id } } }),
  // It has no `verdict`: only the server judges an inspection.
  applyWrite: (write, _inspection, user) => ({
    id: write.recordId,
    version: write.baseVersion,
    siteId: write.siteId,
    defects: [],
    isPartial: false,
    missingPhotoIds: [],
    authorId: user.id,
    authorName: user.displayName,
    updatedAt: write.queuedAt,
    ...write.input,
  }),
};
