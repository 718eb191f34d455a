import type { Installation, Schemas } from '../../api/types';

export interface EarthSeries {
  label: string;
  points: { time: string; value: number }[];
}

/** Groups `readings`, oldest first, by test point. A renamed test point keeps one series. */
export function buildEarthSeries(
  readings: readonly Schemas['EarthReading'][],
  testPoints: Installation['earthTestPoints'],
  unnamedLabel: string,
): EarthSeries[] {
  const seriesByTestPoint = new Map<string | undefined, EarthSeries>();
  for (const { testPointId, name, date, valueOhm } of readings) {
    const label = testPoints.find(({ id }) => id === testPointId)?.name ?? name ?? unnamedLabel;
    const points = seriesByTestPoint.get(testPointId)?.points ?? [];
    points.push({ time: date, value: valueOhm });
    seriesByTestPoint.set(testPointId, { label, points });
  }
  return [...seriesByTestPoint.values()];
}

/** Returns the first of `readings` and each one that differs from its predecessor, latest first. */
export function listCounterChanges(
  readings: readonly Schemas['CounterReading'][],
): Schemas['CounterReading'][] {
  return readings
    .filter((reading, index) => reading.value !== readings[index - 1]?.value)
    .reverse();
}
