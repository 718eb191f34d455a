import { getToday } from '../../../src/utils/dates';
import { createFinalInspectionSchema } from '../../../src/utils/fieldwork/inspectionForm';
import { buildFinalInput, parseValidAnswers } from '../../../src/utils/fieldwork/inspectionInput';
import { createInspectionFormValues } from '../../../src/utils/fieldwork/inspectionValues';
import { getFormatter } from '../../../src/utils/formatter';
import {
  buildInspection,
  buildInstallation,
  northPit,
  rules,
  southPit,
} from '../../support/fieldwork';

function createValues(installationFields = {}, draft) {
  return createInspectionFormValues(
    draft,
    buildInstallation(installationFields),
    rules,
    getFormatter('fr'),
  );
}

function createEarthValues({ texts, kind = 'complete', ...itemFields }) {
  const values = createValues();
  const item = values.items[1];
  const measurements = item.measurements.map((measurement, index) => ({
    ...measurement,
    valueOhm: texts[index],
  }));
  return { ...values, kind, items: [{ ...item, measurements, ...itemFields }] };
}

describe('createInspectionFormValues', () => {
  test.each([
    [{ type: 'surge_protector' }, ['spd', 'earth_resistance']],
    [
      { hasCounter: false, hasSurgeProtector: false },
      ['down_conductors', 'earth_resistance', 'rod_head'],
    ],
  ])('lists the checklist of an installation with %j', (fields, expectedKeys) => {
    expect(createValues(fields).items.map(({ key }) => key)).toEqual(expectedKeys);
  });

  test.each([
    ['post_strike', '2027-05-14'],
    ['complete', '2027-01-20'],
  ])(
    'presets %s after a strike when the periodic inspection is due on %s',
    (expectedKind, periodicDueOn) => {
      expect(createValues({ strikeDueOn: '2027-02-08', periodicDueOn }).kind).toBe(expectedKind);
    },
  );

  test('keeps the reading of a test point that was removed after the draft', () => {
    const measurements = [{ testPointId: southPit.id, name: 'South pit', valueOhm: 8.9 }];
    const draft = buildInspection({ items: [{ key: 'earth_resistance', measurements }] });

    const values = createValues({ earthTestPoints: [northPit] }, draft);

    expect(values.items[1].measurements).toMatchObject([
      { name: 'North pit', valueOhm: '' },
      { name: 'South pit', valueOhm: '8,9' },
    ]);
  });
});

describe('createFinalInspectionSchema', () => {
  const listIssueKeys = (fields) =>
    createFinalInspectionSchema(rules)
      .safeParse(createEarthValues(fields))
      .error?.issues.map(({ params }) => params.messageKey);

  test.each([
    { texts: ['10', '0'], verdict: 'ok' },
    { texts: ['10,8', '6'], verdict: 'fail' },
    { texts: ['10,8', '6'], verdict: 'warn', note: 'Rocky soil' },
    { texts: ['6', ''], verdict: 'ok', note: 'South pit flooded' },
    { texts: ['', ''], verdict: 'fail', note: 'Conductor severed' },
    { texts: ['', ''], verdict: '', kind: 'visual' },
  ])('accepts %j', (fields) => {
    expect(listIssueKeys(fields)).toBeUndefined();
  });

  test.each([
    ['inspections.errors.overrideNote', { texts: ['10,8', '6'], verdict: 'ok' }],
    ['inspections.errors.noMeasurement', { texts: ['', ''], verdict: 'ok' }],
    ['inspections.errors.missingMeasurement', { texts: ['6', ''], verdict: 'ok' }],
    ['inspections.errors.reason', { texts: ['', ''], verdict: 'not_checked' }],
    ['inspections.errors.verdict', { texts: ['6', ''], verdict: '', kind: 'visual' }],
    ['common.validation.ambiguousNumber', { texts: ['1,250', '6'], verdict: 'ok', kind: 'visual' }],
  ])('reports %s for %j', (expectedKey, fields) => {
    expect(listIssueKeys(fields)).toEqual([expectedKey]);
  });
});

describe('parseValidAnswers', () => {
  test.each([
    [
      ['', '0'],
      [undefined, 0],
    ],
    [
      ['6,4,', '10,8'],
      [undefined, 10.8],
    ],
  ])('reads %j as %p', (texts, expectedValues) => {
    const [item] = parseValidAnswers(createEarthValues({ texts })).items;

    expect(item.measurements.map(({ valueOhm }) => valueOhm)).toEqual(expectedValues);
  });
});

describe('buildFinalInput', () => {
  const now = new Date().toISOString();
  const buildInput = (date) =>
    buildFinalInput(parseValidAnswers({ ...createValues(), date }), 'installation', now);

  test('has the time of finishing on the day of the visit', () => {
    expect(buildInput(getToday()).finishedAt).toBe(now);
  });

  test('has no time of finishing for an earlier visit', () => {
    expect(buildInput('2020-05-14').finishedAt).toBeUndefined();
  });
});
