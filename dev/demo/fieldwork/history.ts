import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { ApiClient } from '../../../src/api/client';
import type { Installation, Schemas } from '../../../src/api/types';
import { listChecklistKeys } from '../../../src/utils/fieldwork/inspectionValues';
import type { DemoInstallation } from './installations';

type Item = Schemas['InspectionItem'];

export function getRelativeDate(dayOffset: number, yearOffset = 0): string {
  return dayjs().add(dayOffset, 'day').add(yearOffset, 'year').format('YYYY-MM-DD');
}

/** Returns the checklist of `installation` with the verdict `ok` on every item. */
export function buildPassingItems(
  installation: Installation,
  rules: Schemas['InspectionRules'],
  valuesOhm: number[],
  counterValue?: number,
): Item[] {
  const measurements = installation.earthTestPoints.map(({ id, name }, index) => ({
    testPointId: id,
    name,
    valueOhm: valuesOhm[index],
  }));
  return listChecklistKeys(installation, rules).map((key) => ({
    key,
    verdict: 'ok',
    measurements: key === 'earth_resistance' ? measurements : undefined,
    value: key === 'counter' ? counterValue : undefined,
  }));
}

/** Creates the installation, then one inspection for each year of readings. */
export async function seedInstallation(
  api: ApiClient,
  siteId: string,
  rules: Schemas['InspectionRules'],
  { fields, dueInDays, earthOhms, counterValues }: DemoInstallation,
): Promise<Installation> {
  const series = Object.values(earthOhms);
  const yearCount = series[0].length;
  const installation = await api.post('/installations', {
    body: {
      siteId,
      installedOn: getRelativeDate(dueInDays - 20, -yearCount),
      hasCounter: counterValues !== undefined,
      earthTestPoints: Object.keys(earthOhms).map((name) => ({ id: randomUUID(), name })),
      ...fields,
    },
  });
  for (let yearIndex = 0; yearIndex < yearCount; yearIndex++) {
    const valuesOhm = series.map((values) => values[yearIndex]);
    await api.post('/inspections', {
      body: {
        installationId: installation.id,
        date: getRelativeDate(dueInDays, yearIndex - yearCount),
        kind: yearIndex === 0 ? 'initial' : 'complete',
        state: 'final',
        items: buildPassingItems(installation, rules, valuesOhm, counterValues?.[yearIndex]),
        instrument: 'Earth tester no. 2, three-pole method',
      },
    });
  }
  return installation;
}
