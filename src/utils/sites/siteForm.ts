import { z } from 'zod';

import type { Schemas, Site } from '../../api/types';
import type { Coordinate } from '../../services/mapView';
import {
  optionalChoice,
  optionalEmail,
  optionalNumber,
  optionalText,
  requiredNumber,
  requiredText,
  withMessage,
} from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { getCoordinate } from '../geo';

export const LOCATION_FACTORS = [0.25, 0.5, 1, 2] as const;
export const DEFAULT_ALERT_RADIUS_KM = 5;

const coordinateSchema = z.object({
  lat: optionalNumber({ min: -90, max: 90 }),
  lng: optionalNumber({ min: -180, max: 180 }),
});

export const siteFormSchema = coordinateSchema
  .extend({
    name: requiredText(200),
    address: requiredText(500),
    /** The town chosen for an address. `lat` and `lng` hold only an exact position. */
    townCenter: z.object({ address: z.string(), lat: z.number(), lng: z.number() }).nullable(),
    lengthM: optionalNumber({ greaterThan: 0, max: 10_000 }),
    widthM: optionalNumber({ greaterThan: 0, max: 10_000 }),
    heightM: optionalNumber({ greaterThan: 0, max: 1000 }),
    locationFactor: optionalChoice(LOCATION_FACTORS),
    flashDensity: optionalNumber({ greaterThan: 0, max: 100 }),
    alertRadiusKm: requiredNumber({ min: 1, max: 20 }),
    inspectionRadiusKm: optionalNumber({ min: 0.1, max: 20 }),
    customerName: optionalText(200),
    customerEmail: optionalEmail(),
    customerPhone: optionalText(50),
    externalReference: optionalText(100),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    ...withMessage('common.validation.required'),
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    ...withMessage('common.validation.required'),
  })
  .refine(({ inspectionRadiusKm = 0, alertRadiusKm }) => inspectionRadiusKm <= alertRadiusKm, {
    path: ['inspectionRadiusKm'],
    ...withMessage('sites.editor.inspectionRadiusTooLarge'),
  });

export type SiteFormSchema = typeof siteFormSchema;
export type SiteFormOutput = z.output<SiteFormSchema>;

export function createSiteFormValues(
  site: Site | undefined,
  { formatInput }: Formatter,
): z.input<SiteFormSchema> {
  const coordinate = site && getCoordinate(site);
  const isApproximate = site?.locationPrecision === 'locality';
  const exactCoordinate = isApproximate ? undefined : coordinate;
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    lat: formatInput(exactCoordinate?.lat),
    lng: formatInput(exactCoordinate?.lng),
    townCenter: isApproximate && coordinate ? { address: site.address, ...coordinate } : null,
    lengthM: formatInput(site?.lengthM),
    widthM: formatInput(site?.widthM),
    heightM: formatInput(site?.heightM),
    locationFactor: site?.locationFactor ?? '',
    flashDensity: formatInput(site?.flashDensity),
    alertRadiusKm: formatInput(site?.alertRadiusKm ?? DEFAULT_ALERT_RADIUS_KM),
    inspectionRadiusKm: formatInput(site?.inspectionRadiusKm),
    customerName: site?.customerName ?? '',
    customerEmail: site?.customerEmail ?? '',
    customerPhone: site?.customerPhone ?? '',
    externalReference: site?.externalReference ?? '',
  };
}

/** Returns the position in the `lat` and `lng` fields when both are valid. */
export function parseCoordinateFields(lat: string, lng: string): Coordinate | undefined {
  return getCoordinate(coordinateSchema.safeParse({ lat, lng }).data ?? {});
}

/** Returns the position of `townCenter`, unless the address has changed since it was chosen. */
export function getTownCoordinate(
  townCenter: SiteFormOutput['townCenter'],
  address: string,
): Coordinate | undefined {
  return townCenter?.address === address ? getCoordinate(townCenter) : undefined;
}

/** With no position, the input has no coordinates and the server geocodes the address. */
export function buildSiteInput({ townCenter, ...fields }: SiteFormOutput): Schemas['SiteInput'] {
  if (getCoordinate(fields)) {
    return { ...fields, locationPrecision: 'exact' };
  }
  const townCoordinate = getTownCoordinate(townCenter, fields.address);
  return townCoordinate ? { ...fields, ...townCoordinate, locationPrecision: 'locality' } : fields;
}
