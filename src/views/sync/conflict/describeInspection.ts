import type { TFunction } from 'i18next';
import type { Inspection, Schemas } from '../../../api/types';
import type { Formatter } from '../../../utils/formatter';
import { joinDetails } from '../../../utils/text';
import { type FieldText, formatIfPresent, formatMeasure, formatPhotos } from './fieldText';

function formatItem(item: Schemas['InspectionItem'], t: TFunction, formatter: Formatter): string {
  const measurements = (item.measurements ?? []).map(
    ({ name, valueOhm }) =>
      `${name} ${formatMeasure(valueOhm, 'Ω', formatter) ?? t('inspections.notMeasured')}`,
  );
  const value =
    item.key === 'earth_resistance'
      ? formatMeasure(item.value, 'Ω', formatter)
      : formatIfPresent(item.value, formatter.formatNumber);
  return joinDetails([
    item.verdict && t(`inspections.verdict.${item.verdict}`),
    ...(measurements.length > 0 ? measurements : [value]),
    item.severity && t(`tasks.defect.severity.${item.severity}`),
    item.note,
    formatPhotos(item.photos, t),
  ]);
}

export function describeInspection(
  inspection: Inspection,
  t: TFunction,
  formatter: Formatter,
): Record<string, FieldText> {
  const describeItem = (key: Schemas['InspectionItemKey']): FieldText => {
    const item = inspection.items.find((candidate) => candidate.key === key);
    return [t(`inspections.item.${key}.title`), item && formatItem(item, t, formatter)];
  };
  const defects = inspection.defects.map(({ text, severity, photos }) =>
    joinDetails([text, t(`tasks.defect.severity.${severity}`), formatPhotos(photos, t)]),
  );
  return {
    kind: [t('inspections.fields.kind'), t(`inspections.kind.${inspection.kind}`)],
    date: [t('inspections.fields.date'), formatter.formatDate(inspection.date)],
    down_conductors: describeItem('down_conductors'),
    earth_resistance: describeItem('earth_resistance'),
    counter: describeItem('counter'),
    rod_head: describeItem('rod_head'),
    spd: describeItem('spd'),
    defects: [t('inspections.defects.title'), defects.join('\n')],
    instrument: [t('inspections.fields.instrument'), inspection.instrument],
    accompaniedBy: [t('inspections.fields.accompaniedBy'), inspection.accompaniedBy],
    note: [t('inspections.fields.generalNote'), inspection.note],
  };
}
