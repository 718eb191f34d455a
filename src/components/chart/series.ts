import type { Timestamp } from '../../utils/dates';
import type { ColorName, Theme } from '../theme';

export interface ChartSeries {
  label: string;
  points: readonly { time: Timestamp; value: number }[];
}

export interface Stroke {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

// Series differ by dash pattern as well as by color. The lengths are coprime: 20 combinations.
const SERIES_COLORS: ColorName[] = ['primary', 'ok', 'due', 'defect', 'textSecondary'];
const SERIES_DASHES = [undefined, '8 3', '2 3', '8 3 2 3'];

export function getSeriesStroke({ colors }: Theme, seriesIndex: number): Stroke {
  return {
    stroke: colors[SERIES_COLORS[seriesIndex % SERIES_COLORS.length]],
    strokeWidth: 2,
    strokeDasharray: SERIES_DASHES[seriesIndex % SERIES_DASHES.length],
  };
}

export function getLimitStroke({ colors }: Theme): Stroke {
  return { stroke: colors.alert, strokeWidth: 1.5, strokeDasharray: '4 4' };
}
