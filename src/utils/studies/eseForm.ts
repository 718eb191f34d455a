import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas, Site } from '../../api/types';
import { optionalNumber, requiredNumber, requiredText } from '../fieldSchemas';
import type { Formatter } from '../formatter';
import { applyOffset, computeOffset, getCoordinate, type Offset } from '../geo';
import { PROTECTION_LEVELS } from './categories';
import { MAX_NAME_LENGTH } from './sharedFields';
import type { ProtectionLevel } from './types';

export const MAX_MAST_COUNT = 20;
export const MAX_POINT_COUNT = 200;

const INITIAL_MAST = { deltaTUs: '30', heightM: '5', eastM: '0', northM: '0' };
/** `applyOffset` treats the ground as a plane, which holds over this distance. */
const MAX_OFFSET_M = 2000;

// The server receives coordinates, so it cannot report the range of an offset.
const offsetSchema = requiredNumber({ min: -MAX_OFFSET_M, max: MAX_OFFSET_M });
const itemSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  eastM: offsetSchema,
  northM: offsetSchema,
});

export const eseSchema = z
  .object({
    level: z.enum(PROTECTION_LEVELS),
    isRadiusReduced: z.boolean(),
    buildingHeightM: optionalNumber(),
    origin: z.object({ lat: z.number(), lng: z.number(), isGeoreferenced: z.boolean() }),
    masts: z.array(itemSchema.extend({ deltaTUs: requiredNumber(), heightM: requiredNumber() })),
    points: z.array(itemSchema.extend({ elevationM: requiredNumber(), isCorner: z.boolean() })),
  })
  .transform((values) => ({
    ...values,
    masts: values.masts.map(({ eastM, northM, ...mast }) => ({
      ...mast,
      ...applyOffset(values.origin, { eastM, northM }),
    })),
    points: values.points.map(({ eastM, northM, ...point }) => ({
      ...point,
      ...applyOffset(values.origin, { eastM, northM }),
    })),
  }));

export const outlineSchema = z.object({
  lengthM: requiredNumber({ greaterThan: 0, max: MAX_OFFSET_M }),
  widthM: requiredNumber({ greaterThan: 0, max: MAX_OFFSET_M }),
  /** Clockwise. At 0 the length runs from west to east. */
  rotationDeg: requiredNumber({ min: -360, max: 360 }),
});

export type EseValues = z.input<typeof eseSchema>;
export type MastValues = EseValues['masts'][number];
export type PointValues = EseValues['points'][number];
export type OffsetValues = Record<keyof Offset, string>;
export type Outline = z.output<typeof outlineSchema>;

/** Rounds to the centimeter. */
export function formatOffset({ eastM, northM }: Offset, { formatInput }: Formatter): OffsetValues {
  const formatLength = (lengthM: number): string => formatInput(Number(lengthM.toFixed(2)));
  return { eastM: formatLength(eastM), northM: formatLength(northM) };
}

/** For drawing only: a component that is not a valid offset reads as 0. */
export function parseOffset({ eastM, northM }: OffsetValues): Offset {
  return {
    eastM: offsetSchema.safeParse(eastM).data ?? 0,
    northM: offsetSchema.safeParse(northM).data ?? 0,
  };
}

/** Returns the roof's corners around the origin, clockwise from the north-west one. */
export function createCornerValues(
  { lengthM, widthM, rotationDeg }: Outline,
  format: Formatter,
  t: TFunction,
): PointValues[] {
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const [x, y] = [lengthM / 2, widthM / 2];
  const corners = [
    { x: -x, y },
    { x, y },
    { x, y: -y },
    { x: -x, y: -y },
  ];
  return corners.map((corner, index) => ({
    name: t('studies.ese.cornerName', { number: index + 1 }),
    elevationM: '0',
    isCorner: true,
    ...formatOffset(
      { eastM: corner.x * cosine + corner.y * sine, northM: corner.y * cosine - corner.x * sine },
      format,
    ),
  }));
}

/** A site without a position gets an arbitrary origin, since only distances affect the result. */
function getSiteOrigin(site: Site): Schemas['EseOrigin'] {
  const coordinate = getCoordinate(site);
  return coordinate
    ? { ...coordinate, isGeoreferenced: true }
    : { lat: 0, lng: 0, isGeoreferenced: false };
}

/** Starts with one rod at the center, and the corners when the site has its dimensions. */
export function createInitialEseValues(
  site: Site,
  level: ProtectionLevel,
  format: Formatter,
  t: TFunction,
): EseValues {
  const { lengthM, widthM } = site;
  return {
    level,
    isRadiusReduced: false,
    buildingHeightM: format.formatInput(site.heightM),
    origin: getSiteOrigin(site),
    masts: [{ name: t('studies.ese.rodName', { number: 1 }), ...INITIAL_MAST }],
    points:
      lengthM && widthM ? createCornerValues({ lengthM, widthM, rotationDeg: 0 }, format, t) : [],
  };
}

export function createEseValues(
  inputs: Schemas['EseInputs'],
  format: Formatter,
  t: TFunction,
): EseValues {
  const [{ lat, lng }] = inputs.masts;
  const origin = inputs.origin ?? { lat, lng, isGeoreferenced: true };
  return {
    level: inputs.level,
    isRadiusReduced: inputs.isRadiusReduced ?? false,
    buildingHeightM: format.formatInput(inputs.buildingHeightM),
    origin,
    masts: inputs.masts.map((mast, index) => ({
      name: mast.name ?? t('studies.ese.rodName', { number: index + 1 }),
      deltaTUs: format.formatInput(mast.deltaTUs),
      heightM: format.formatInput(mast.heightM),
      ...formatOffset(computeOffset(origin, mast), format),
    })),
    points: (inputs.points ?? []).map((point) => ({
      name: point.name,
      elevationM: format.formatInput(point.elevationM),
      isCorner: point.isCorner ?? false,
      ...formatOffset(computeOffset(origin, point), format),
    })),
  };
}

/** A design that was made without a position moves to the site's, if it has one by now. */
export function duplicateEseValues(
  site: Site,
  inputs: Schemas['EseInputs'],
  format: Formatter,
  t: TFunction,
): EseValues {
  const values = createEseValues(inputs, format, t);
  return values.origin.isGeoreferenced ? values : { ...values, origin: getSiteOrigin(site) };
}
