import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { buildPage } from '../builders';
import { buildErrorResponse, type Routes } from '../fakeServer';

/**
 * An in-memory model of the server's write rules: client ids, versions, idempotency keys, parents
 * and final inspections. tests/acceptance runs the same fault sequences against the real server.
 */
export function createModelRoutes(): Routes {
  const tables = {
    sites: new Map(),
    installations: new Map(),
    inspections: new Map(),
    defects: new Map(),
    photos: new Map(),
  };
  const appliedBodies = new Map();
  const buildNotFound = () => buildErrorResponse(404, 'not_found');

  function readRecord(table, id) {
    const record = table.get(id);
    const photoIds = record?.items?.flatMap((item) => item.photos ?? []).map((photo) => photo.id);
    const missingPhotoIds = photoIds?.filter((photoId) => !tables.photos.has(photoId));
    return record ? { ...record, missingPhotoIds } : buildNotFound();
  }

  function writeRecord(table, id, idempotencyKey, body) {
    if (appliedBodies.has(idempotencyKey)) {
      const isRepeat = isDeepStrictEqual(appliedBodies.get(idempotencyKey), body);
      return isRepeat ? readRecord(table, id) : buildErrorResponse(409, 'already_exists');
    }
    const siteId = body.siteId ?? tables.installations.get(body.installationId)?.siteId;
    const stored = table.get(id);
    if (table !== tables.sites && !tables.sites.has(siteId)) {
      return buildNotFound();
    }
    if (stored?.state === 'final') {
      return buildErrorResponse(409, 'inspection_final');
    }
    if (body.version !== stored?.version) {
      return buildErrorResponse(409, 'version_conflict');
    }
    appliedBodies.set(idempotencyKey, body);
    table.set(id, { ...body, id, siteId, version: (body.version ?? 0) + 1 });
    for (const defect of body.state === 'final' ? (body.defects ?? []) : []) {
      const defectId = randomUUID();
      tables.defects.set(defectId, { ...defect, id: defectId, siteId, inspectionId: id });
    }
    return readRecord(table, id);
  }

  const routes: Routes = {};
  for (const [name, table] of Object.entries(tables)) {
    routes[`GET /${name}`] = ({ query }) =>
      buildPage(
        [...table.values()]
          .filter(({ siteId }) => !query.siteId || siteId === query.siteId)
          .map(({ id }) => readRecord(table, id)),
      );
    routes[`GET /${name}/{id}`] = ({ params }) => readRecord(table, params.id);
    routes[`POST /${name}`] = ({ query, body = query }) =>
      writeRecord(table, body.id, body.id, body);
    routes[`PUT /${name}/{id}`] = ({ params, headers, body }) =>
      writeRecord(table, params.id, headers.get('Idempotency-Key') ?? randomUUID(), body);
    routes[`DELETE /${name}/{id}`] = ({ params }) =>
      table.delete(params.id) ? undefined : buildNotFound();
  }
  return routes;
}
