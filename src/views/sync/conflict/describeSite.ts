import type { TFunction } from 'i18next';
import type { Site } from '../../../api/types';
import type { Formatter } from '../../../utils/formatter';
import { joinDetails } from '../../../utils/text';
import { getLocationFactorLabel } from '../../sites/locationFactors';
import { type FieldText, formatIfPresent, formatMeasure } from './fieldText';

const COORDINATE_DIGITS = 6;

export function describeSite(
  site: Site,
  t: TFunction,
  formatter: Formatter,
): Record<string, FieldText> {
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
