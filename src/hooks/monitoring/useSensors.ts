import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../../api/types';
import { useCachedRecord } from '../records/useRecord';
import { useApi } from '../useApi';
import { type QueryResult, useQuery, useQueryCache } from '../useQuery';

type Sensor = Schemas['Sensor'];

interface SensorActions {
  /** A retry after a lost response pairs no second sensor. */
  pairSensor(input: Schemas['SensorInput']): Promise<Schemas['SensorPairing']>;
  updateSensor(sensor: Sensor, input: Schemas['SensorInput']): Promise<Sensor>;
  revokeSensor(sensor: Sensor): Promise<unknown>;
}

export function useSensors(installationId: string): QueryResult<Sensor[]> {
  const params = { path: { id: installationId } };
  return useQuery({
    key: ['installations', installationId, 'sensors'],
    fetch: async (api) => (await api.get('/installations/{id}/sensors', { params })).items,
    siteId: useCachedRecord('installation', installationId)?.siteId,
  });
}

export function useSensorReadings({
  id,
  installationId,
  siteId,
}: Sensor): QueryResult<Schemas['SensorReading'][]> {
  return useQuery({
    key: ['installations', installationId, 'sensorReadings', id],
    fetch: async (api) => (await api.get('/sensors/{id}', { params: { path: { id } } })).readings,
    siteId,
  });
}

export function useSensorActions(installationId: string): SensorActions {
  const api = useApi();
  const { invalidate } = useQueryCache();
  const [newSensorId] = useState(() => createUuid());

  function refreshSensors(): void {
    invalidate(['installations', installationId, 'sensors']);
  }

  return {
    pairSensor: (input) =>
      api
        .post('/installations/{id}/sensors', {
          params: { path: { id: installationId } },
          body: { ...input, id: newSensorId },
        })
        .finally(refreshSensors),
    updateSensor: ({ id, version }, input) =>
      api
        .put('/sensors/{id}', { params: { path: { id } }, body: { ...input, version } })
        .finally(refreshSensors),
    revokeSensor: ({ id }) =>
      api.delete('/sensors/{id}', { params: { path: { id } } }).finally(refreshSensors),
  };
}
