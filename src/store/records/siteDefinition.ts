import type { ApiClient } from '../../api/client';
import { fetchAllPages } from '../../api/pages';
import type { Schemas, Site, User } from '../../api/types';
import { DEFAULT_ALERT_RADIUS_KM } from '../../utils/sites/siteForm';
import {
  buildCreateRequest,
  buildUpdateRequest,
  type InputFields,
  NEW_RECORD_VERSION,
  omitFields,
  type RecordDefinition,
  type RecordWrite,
} from './definition';

export type SiteFields = InputFields<Schemas['SiteInput']>;

const EDITABLE_FIELDS = [
  'name',
  'address',
  'lat',
  'lng',
  'locationPrecision',
  'lengthM',
  'widthM',
  'heightM',
  'locationFactor',
  'flashDensity',
  'alertRadiusKm',
  'inspectionRadiusKm',
  'customerName',
  'customerEmail',
  'customerPhone',
  'externalReference',
] as const;

function fetchSite(api: ApiClient, id: string): Promise<Site> {
  return api.get('/sites/{id}', { params: { path: { id } } });
}

function buildNewSite(write: RecordWrite<SiteFields>, user: User): Omit<Site, keyof SiteFields> {
  const isProfessional = user.companyId !== undefined;
  const professionalRole = user.role === 'company_admin' ? 'admin' : 'professional';
  return {
    id: write.recordId,
    version: NEW_RECORD_VERSION,
    ...(isProfessional
      ? { companyId: user.companyId, companyName: user.companyName, role: professionalRole }
      : { ownerId: user.id, ownerName: user.displayName, role: 'customer' }),
    permissions: { canEdit: true, canWork: isProfessional, canManage: user.role !== 'technician' },
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    status: 'ok',
    // The server cannot monitor a site that it has not received.
    labels: ['not_monitored'],
    monitoringState: 'unavailable',
    isReadOnly: false,
    installationCount: 0,
    openDefectCount: 0,
    createdAt: write.queuedAt,
  };
}

export const siteDefinition: RecordDefinition<Site, SiteFields> = {
  editableFields: EDITABLE_FIELDS,
  fetchList: async (api, siteId) =>
    siteId
      ? [await fetchSite(api, siteId)]
      : fetchAllPages((query) => api.get('/sites', { params: { query } })),
  fetchRecord: fetchSite,
  sendWrite: (api, write) =>
    write.baseVersion === NEW_RECORD_VERSION
      ? api.post('/sites', buildCreateRequest(write))
      : api.put('/sites/{id}', buildUpdateRequest(write)),
  applyWrite: (write, site, user) => ({
    ...(site ? omitFields(site, EDITABLE_FIELDS) : buildNewSite(write, user)),
    alertRadiusKm: site?.alertRadiusKm ?? DEFAULT_ALERT_RADIUS_KM,
    ...write.input,
  }),
};
