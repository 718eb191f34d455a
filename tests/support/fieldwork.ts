import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { Defect, Inspection, Installation, Schemas } from '../../src/api/types';
import { buildPage, buildSite, buildUser } from './builders';
import type { FakeRequest } from './fakeServer';
import { pressButton } from './interactions';
import { renderScreen } from './render';

const inspector = buildUser();
export const site = buildSite();
export const customerSite = {
  ...site,
  role: 'customer',
  permissions: { canEdit: true, canWork: false, canManage: true },
};
export const northPit = { id: randomUUID(), name: 'North pit' };
export const southPit = { id: randomUUID(), name: 'South pit' };
export const installationId = randomUUID();

export const rules: Schemas['InspectionRules'] = {
  checklists: [
    {
      installationType: 'ese_rod',
      keys: ['down_conductors', 'earth_resistance', 'counter', 'rod_head', 'spd'],
    },
    { installationType: 'surge_protector', keys: ['spd', 'earth_resistance'] },
  ],
  earthLimitOhm: 10,
  kindsWithEarthMeasurement: ['initial', 'complete'],
};

export function buildInstallation(overrides: Partial<Installation> = {}): Installation {
  return {
    id: installationId,
    version: 1,
    siteId: site.id,
    name: 'North roof rod',
    type: 'ese_rod',
    standard: 'nf_c_17_102',
    inspectionIntervalMonths: 12,
    hasCounter: true,
    hasSurgeProtector: true,
    hasRadioactiveHead: false,
    counterReading: 3,
    counterReadAt: '2026-05-14T09:00:00Z',
    components: [],
    earthTestPoints: [northPit, southPit],
    photos: [],
    lastEarthReadings: [
      { date: '2026-05-14', testPointId: northPit.id, name: northPit.name, valueOhm: 6.1 },
    ],
    periodicDueOn: '2099-05-14',
    nextInspectionOn: '2099-05-14',
    assignees: [],
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  return {
    id: randomUUID(),
    version: 1,
    siteId: site.id,
    installationId,
    date: '2026-05-14',
    kind: 'complete',
    state: 'final',
    verdict: 'pass',
    items: [],
    defects: [],
    isPartial: false,
    missingPhotoIds: [],
    authorId: inspector.id,
    authorName: inspector.displayName,
    updatedAt: '2026-05-14T09:00:00Z',
    ...overrides,
  };
}

export function buildDefect(overrides: Partial<Defect> = {}): Defect {
  return {
    id: randomUUID(),
    version: 1,
    siteId: site.id,
    installationId,
    inspectionId: randomUUID(),
    text: 'Pit cover cracked',
    severity: 'high',
    state: 'open',
    photos: [],
    fixPhotos: [],
    openedOn: '2026-05-14',
    dueOn: '2026-06-14',
    ...overrides,
  };
}

/** Renders a screen whose server holds the given records and accepts every write to them. */
export function renderFieldworkScreen(
  Screen: ComponentType<never>,
  {
    installations = [buildInstallation()],
    inspections = [],
    defects = [],
    routes,
    ...options
  } = {},
) {
  const createRoutes = (path: string, records, buildRecord) => {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    const storeRecord = ({ body, params }: FakeRequest) => {
      const record = buildRecord({
        ...body,
        id: params.id ?? body.id,
        version: (body.version ?? 0) + 1,
      });
      recordsById.set(record.id, record);
      return record;
    };
    return {
      [`GET ${path}`]: ({ query }: FakeRequest) =>
        buildPage(
          [...recordsById.values()].filter(({ state }) => !query.state || state === query.state),
        ),
      [`POST ${path}`]: storeRecord,
      [`PUT ${path}/{id}`]: storeRecord,
      [`DELETE ${path}/{id}`]: ({ params }: FakeRequest) => void recordsById.delete(params.id),
    };
  };
  return renderScreen(Screen, {
    user: inspector,
    sites: [site],
    ...options,
    routes: {
      'GET /inspection-rules': rules,
      'GET /installations/{id}/history': { earthReadings: [], counterReadings: [] },
      ...createRoutes('/installations', installations, buildInstallation),
      ...createRoutes('/inspections', inspections, buildInspection),
      ...createRoutes('/defects', defects, buildDefect),
      ...routes,
    },
  });
}

export function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getVerdictOption(itemTitle: string, verdict: string) {
  return within(screen.getByLabelText(itemTitle)).getByLabelText(verdict);
}

export function chooseVerdicts(verdictsByItem: Record<string, string>) {
  Object.entries(verdictsByItem).forEach(([itemTitle, verdict]) =>
    fireEvent.press(getVerdictOption(itemTitle, verdict)),
  );
}

export const PASSING_VERDICTS = {
  'Down conductors': 'OK',
  'Earth resistance': 'OK',
  'Strike counter': 'OK',
  'Rod head': 'OK',
  'Surge protectors': 'OK',
};

/** Takes a photo for the first photo field of the screen. */
export async function takePhoto() {
  fireEvent.press(screen.getAllByLabelText('Add photo')[0]);
  await pressButton('Take a photo');
  await screen.findByLabelText('Caption of photo 1');
}
