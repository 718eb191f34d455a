import { fetchAllPages } from '../../api/pages';
import type { Installation, Schemas } from '../../api/types';
import { toIsoDate } from '../../utils/dates';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type InputFields,
  NEW_RECORD_VERSION,
  omitFields,
  type RecordDefinition,
  type RecordWrite,
} from './definition';

export type InstallationFields = InputFields<Schemas['InstallationInput']>;

const EDITABLE_FIELDS = [
  'name',
  'type',
  'standard',
  'equivalentStandard',
  'standardEdition',
  'level',
  'maker',
  'model',
  'deltaTUs',
  'mastHeightM',
  'installedOn',
  'lastInspectionOn',
  'inspectionIntervalMonths',
  'hasCounter',
  'counterReading',
  'counterReadAt',
  'hasSurgeProtector',
  'hasRadioactiveHead',
  'components',
  'earthTestPoints',
  'photos',
  'note',
] as const;

/** What the server stores for an absent field. */
const FIELD_DEFAULTS = {
  inspectionIntervalMonths: 12,
  hasCounter: true,
  hasSurgeProtector: true,
  hasRadioactiveHead: false,
  components: [],
  earthTestPoints: [],
  photos: [],
} satisfies Partial<Installation>;

function buildNewInstallation(
  write: RecordWrite<InstallationFields>,
): Omit<Installation, keyof InstallationFields> {
  // Only the server computes due dates. Until then the installation is due on the day it was added.
  const dueOn = toIsoDate(write.queuedAt);
  return {
    id: write.recordId,
    version: NEW_RECORD_VERSION,
    lastEarthReadings: [],
    periodicDueOn: dueOn,
    nextInspectionOn: dueOn,
    assignees: [],
    createdAt: write.queuedAt,
  };
}

export const installationDefinition: RecordDefinition<Installation, InstallationFields> = {
  editableFields: EDITABLE_FIELDS,
  fetchList: (api, siteId) =>
    fetchAllPages((page) => api.get('/installations', { params: { query: { ...page, siteId } } })),
  fetchRecord: (api, id) => api.get('/installations/{id}', { params: { path: { id } } }),
  sendWrite: (api, write) =>
    write.baseVersion === NEW_RECORD_VERSION
      ? api.post('/installations', buildCreateRequest(write))
      : api.put('/installations/{id}', buildUpdateRequest(write)),
  sendDeletion: (api, id) => api.delete('/installations/{id}', { params: { path: { id } } }),
  applyWrite: (write, installation) => ({
    ...(installation ? omitFields(installation, EDITABLE_FIELDS) : buildNewInstallation(write)),
    ...FIELD_DEFAULTS,
    counterReading: installation?.counterReading,
    counterReadAt: installation?.counterReadAt,
    ...write.input,
  }),
};
