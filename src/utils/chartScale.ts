const TARGET_INTERVAL_COUNT = 4;

/** Returns round, evenly spaced axis values that span zero and every one of `values`. */
export function computeTicks(values: readonly number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(1, ...values);
  const minStep = (max - min) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** Maps the extent of `domain` onto `start` to `end`. A single value maps to the middle. */
export function createLinearScale(
  domain: readonly number[],
  start: number,
  end: number,
): (value: number) => number {
  const min = Math.min(...domain);
  const span = Math.max(...domain) - min;
  return (value) => start + (end - start) * (span === 0 ? 0.5 : (value - min) / span);
}
