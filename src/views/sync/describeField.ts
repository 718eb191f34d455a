import type { TFunction } from 'i18next';
import type { Inspection, Installation, Schemas, Site } from '../../api/types';
import type { RecordKind, RecordOf } from '../../store/records/kinds';
import type { Formatter } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';
import { getLocationFactorLabel } from '../sites/locationFactors';

/** `value` is absent or empty when the field is not filled in. */
type FieldText = [label: string, value?: string];

const COORDINATE_DIGITS = 6;

function formatIfPresent<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

function formatMeasure(
  value: number | undefined,
  unit: string,
  formatter: Formatter,
): string | undefined {
  return formatIfPresent(value, (amount) => formatter.formatQuantity(amount, unit, 3));
}

function formatPhotos(photos: Schemas['PhotoReferences'] = [], t: TFunction): string {
  const countText = photos.length > 0 && t('sync.photoCount', { count: photos.length });
  return joinDetails([countText, ...photos.map((photo) => photo.caption)]);
}

function describeSite(site: Site, t: TFunction, formatter: Formatter): Record<string, FieldText> {
  const coordinates = [site.lat, site.lng].map((degrees) =>
    formatIfPresent(degrees, (value) => `${formatter.formatNumber(value, COORDINATE_DIGITS)}°`),
  );
  const precision = site.locationPrecision === 'locality' && t('sites.labels.approximate_location');
  const values = {
    name: site.name,
    address: site.address,
    lengthM: formatMeasure(site.lengthM, 'm', formatter),
    widthM: formatMeasure(site.widthM, 'm', formatter),
    heightM: formatMeasure(site.heightM, 'm', formatter),
    locationFactor: site.locationFactor && getLocationFactorLabel(t, site.locationFactor),
    flashDensity: formatMeasure(site.flashDensity, t('sites.fields.flashDensityUnit'), formatter),
    alertRadiusKm: formatMeasure(site.alertRadiusKm, 'km', formatter),
    inspectionRadiusKm: formatMeasure(site.inspectionRadiusKm, 'km', formatter),
    customerName: site.customerName,
    customerEmail: site.customerEmail,
    customerPhone: site.customerPhone,
    externalReference: site.externalReference,
  };
  const names = Object.keys(values) as (keyof typeof values)[];
  return {
    ...Object.fromEntries(names.map((name) => [name, [t(`sites.fields.${name}`), values[name]]])),
    lat: [t('sites.fields.coordinates'), joinDetails([...coordinates, precision])],
  };
}

function describeInstallation(
  installation: Installation,
  t: TFunction,
  formatter: Formatter,
): Record<string, FieldText> {
  const { formatDate, formatDateTime, formatNumber } = formatter;
  const formatFlag = (flag: boolean): string => t(flag ? 'common.yes' : 'common.no');
  const values = {
    name: installation.name,
    type: t(`installations.type.${installation.type}`),
    standard: t(`installations.standard.${installation.standard}`),
    equivalentStandard: installation.equivalentStandard,
    standardEdition: installation.standardEdition,
    maker: installation.maker,
    model: installation.model,
    deltaTUs: formatMeasure(installation.deltaTUs, 'µs', formatter),
    mastHeightM: formatMeasure(installation.mastHeightM, 'm', formatter),
    installedOn: formatIfPresent(installation.installedOn, formatDate),
    lastInspectionOn: formatIfPresent(installation.lastInspectionOn, formatDate),
    inspectionIntervalMonths: t('installations.intervalMonths', {
      months: installation.inspectionIntervalMonths,
    }),
    hasCounter: formatFlag(installation.hasCounter),
    counterReading: joinDetails([
      formatIfPresent(installation.counterReading, formatNumber),
      formatIfPresent(installation.counterReadAt, formatDateTime),
    ]),
    hasSurgeProtector: formatFlag(installation.hasSurgeProtector),
    hasRadioactiveHead: formatFlag(installation.hasRadioactiveHead),
    note: installation.note,
  };
  const names = Object.keys(values) as (keyof typeof values)[];
  const components = installation.components.map(({ name, quantity }) =>
    quantity ? `${formatNumber(quantity)} × ${name}` : name,
  );
  const testPoints = installation.earthTestPoints.map(({ name }) => name);
  return {
    ...Object.fromEntries(
      names.map((name) => [name, [t(`installations.fields.${name}`), values[name]]]),
    ),
    level: [t('common.protectionLevel'), installation.level],
    components: [t('installations.components.title'), components.join('\n')],
    earthTestPoints: [t('installations.testPoints.title'), joinDetails(testPoints)],
    photos: [t('photos.title'), formatPhotos(installation.photos, t)],
  };
}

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

function describeInspection(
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

/** Words one side of a conflict's difference. A defect has no editable field, so no conflict. */
export function describeField(
  record: RecordOf<RecordKind>,
  name: string,
  t: TFunction,
  formatter: Formatter,
): FieldText {
  if ('address' in record) {
    return describeSite(record, t, formatter)[name];
  }
  if ('standard' in record) {
    return describeInstallation(record, t, formatter)[name];
  }
  return describeInspection(record as Inspection, t, formatter)[name];
}
