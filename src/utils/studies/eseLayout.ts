import type { Schemas } from '../../api/types';
import type { Offset } from '../geo';
import { type EseValues, type MastValues, parseOffset, type PointValues } from './eseForm';
import type { EseCalculation } from './types';

export interface LayoutMast extends MastValues {
  offset: Offset;
  result?: Schemas['EseMastResult'];
}

export interface LayoutPoint extends PointValues {
  offset: Offset;
  result?: Schemas['EsePointResult'];
}

/** A design as it is drawn and listed. Without a calculation, as when offline, it has no results. */
export interface EseLayout {
  origin: Schemas['EseOrigin'];
  masts: LayoutMast[];
  points: LayoutPoint[];
}

export type LayoutListName = 'masts' | 'points';

const NEW_MAST_SPACING_M = 20;

export function buildEseLayout(
  values: EseValues,
  calculation: EseCalculation | undefined,
): EseLayout {
  // After an item is added or removed, the previous calculation's indexes no longer correspond.
  const isAligned =
    calculation?.masts.length === values.masts.length &&
    calculation.points.length === values.points.length;
  const results = isAligned ? calculation : undefined;
  return {
    origin: values.origin,
    masts: values.masts.map((mast, index) => ({
      ...mast,
      offset: parseOffset(mast),
      result: results?.masts[index],
    })),
    points: values.points.map((point, index) => ({
      ...point,
      offset: parseOffset(point),
      result: results?.points[index],
    })),
  };
}

/** Returns the uncovered points, the one with the lowest margin first. */
export function listUncoveredPoints({ points }: EseLayout): Required<LayoutPoint>[] {
  return points
    .filter((point): point is Required<LayoutPoint> => point.result?.isCovered === false)
    .sort((first, second) => first.result.marginM - second.result.marginM);
}

/** Rounds down to 0.1 m, so that a point 2 cm outside never reads as 0 m outside. */
export function floorMargin(marginM: number): number {
  return Math.floor(marginM * 10) / 10;
}

/** Returns where a new rod starts: on the worst uncovered point, or else beside the last rod. */
export function suggestMastOffset(layout: EseLayout): Offset {
  const { eastM, northM } = layout.masts[layout.masts.length - 1].offset;
  return listUncoveredPoints(layout).at(0)?.offset ?? { eastM: eastM + NEW_MAST_SPACING_M, northM };
}
