import type { Offset } from '../geo';
import type { EseLayout } from './eseLayout';

const MIN_SPAN_M = 20;

export interface PlanFrame {
  width: number;
  height: number;
  padding: number;
}

export interface PlanProjection {
  unitsPerMeter: number;
  projectOffset: (offset: Offset) => { x: number; y: number };
}

/** Fits every point and protection circle into `frame`, north up, at one scale on both axes. */
export function createPlanProjection(
  { masts, points }: EseLayout,
  frame: PlanFrame,
): PlanProjection {
  const circles = [
    ...masts.map(({ offset, result }) => ({ ...offset, radiusM: result?.rpM ?? 0 })),
    ...points.map(({ offset }) => ({ ...offset, radiusM: 0 })),
  ];
  const west = Math.min(...circles.map(({ eastM, radiusM }) => eastM - radiusM));
  const east = Math.max(...circles.map(({ eastM, radiusM }) => eastM + radiusM));
  const south = Math.min(...circles.map(({ northM, radiusM }) => northM - radiusM));
  const north = Math.max(...circles.map(({ northM, radiusM }) => northM + radiusM));
  const unitsPerMeter = Math.min(
    (frame.width - 2 * frame.padding) / Math.max(east - west, MIN_SPAN_M),
    (frame.height - 2 * frame.padding) / Math.max(north - south, MIN_SPAN_M),
  );
  return {
    unitsPerMeter,
    projectOffset: ({ eastM, northM }) => ({
      x: frame.width / 2 + (eastM - (west + east) / 2) * unitsPerMeter,
      y: frame.height / 2 - (northM - (south + north) / 2) * unitsPerMeter,
    }),
  };
}

/** Returns the largest length of the form 1, 2 or 5 × 10ⁿ that is at most `maxLengthM`. */
export function selectScaleLength(maxLengthM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  return magnitude * ([5, 2].find((step) => step * magnitude <= maxLengthM) ?? 1);
}
