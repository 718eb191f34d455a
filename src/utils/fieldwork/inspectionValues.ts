import type { Inspection, Installation, Schemas } from '../../api/types';
import { getToday } from '../dates';
import type { Formatter } from '../formatter';
import type { InspectionFormValues, InspectionRules, ItemValues } from './inspectionForm';
import { createPhotoValues } from './photoFields';

type Item = Schemas['InspectionItem'];

export function listChecklistKeys(
  installation: Installation,
  rules: InspectionRules,
): Item['key'][] {
  const checklist = rules.checklists.find(
    ({ installationType }) => installationType === installation.type,
  );
  return (checklist?.keys ?? [])
    .filter((key) => key !== 'counter' || installation.hasCounter)
    .filter((key) => key !== 'spd' || installation.hasSurgeProtector);
}

/** Lists the current test points, then the measured ones that the installation no longer has. */
function listMeasurements(
  { measurements = [] }: Item,
  { earthTestPoints }: Installation,
): Schemas['EarthMeasurement'][] {
  const current = earthTestPoints.map(({ id, name }) => ({
    testPointId: id,
    name,
    valueOhm: measurements.find(({ testPointId }) => testPointId === id)?.valueOhm,
  }));
  const removed = measurements.filter(
    ({ testPointId, valueOhm }) =>
      valueOhm !== undefined && !earthTestPoints.some(({ id }) => id === testPointId),
  );
  return [...current, ...removed];
}

function createItemValues(
  item: Item,
  installation: Installation,
  { formatInput }: Formatter,
): ItemValues {
  // A value typed before the installation had test points stays in its single field.
  const hasSingleValue = item.value !== undefined && !item.measurements?.length;
  const measurements =
    item.key === 'earth_resistance' && !hasSingleValue ? listMeasurements(item, installation) : [];
  return {
    key: item.key,
    verdict: item.verdict ?? '',
    value: hasSingleValue ? formatInput(item.value) : '',
    measurements: measurements.map((measurement) => ({
      ...measurement,
      valueOhm: formatInput(measurement.valueOhm),
    })),
    note: item.note ?? '',
    severity: item.severity ?? 'high',
    photos: createPhotoValues(item.photos),
  };
}

/** A post-strike inspection needs no measurement, so it is not preset when the periodic one is due first. */
function getDefaultKind({ strikeDueOn, periodicDueOn }: Installation): Inspection['kind'] {
  return strikeDueOn && strikeDueOn < periodicDueOn ? 'post_strike' : 'complete';
}

/** Fills the checklist from `draft`, keeping every answer even if the installation has changed. */
export function createInspectionFormValues(
  draft: Inspection | undefined,
  installation: Installation,
  rules: InspectionRules,
  formatter: Formatter,
): InspectionFormValues {
  const savedItems = draft?.items ?? [];
  const answeredKeys = savedItems
    .filter(
      ({ verdict, value, note, photos }) =>
        verdict || value !== undefined || note || photos?.length,
    )
    .map(({ key }) => key);
  const keys = [...new Set([...listChecklistKeys(installation, rules), ...answeredKeys])];
  const items = keys.map((key) => savedItems.find((item) => item.key === key) ?? { key });
  return {
    kind: draft?.kind ?? getDefaultKind(installation),
    date: draft?.date ?? getToday(),
    items: items.map((item) => createItemValues(item, installation, formatter)),
    defects: (draft?.defects ?? []).map((defect) => ({
      ...defect,
      photos: createPhotoValues(defect.photos),
    })),
    instrument: draft?.instrument ?? '',
    accompaniedBy: draft?.accompaniedBy ?? '',
    note: draft?.note ?? '',
  };
}
