import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { computeTicks, createLinearScale } from '../../utils/chartScale';
import { toEpochMs, toIsoDate } from '../../utils/dates';
import { fonts, useTheme } from '../theme';
import { useFormat } from '../useFormat';
import { type ChartSeries, getLimitStroke, getSeriesStroke } from './series';

interface ChartPlotProps {
  /** At least one series has a point. */
  series: readonly ChartSeries[];
  limitValue?: number;
  unit: string;
  width: number;
  height: number;
}

const MARGIN = { top: 10, right: 8, bottom: 24, left: 48 };
const MAX_MARKED_POINT_COUNT = 30;

export function ChartPlot({
  series,
  limitValue,
  unit,
  width,
  height,
}: ChartPlotProps): ReactElement {
  const theme = useTheme();
  const { formatQuantity, formatDate, formatShortDateTime } = useFormat();
  const allPoints = series.flatMap(({ points }) => points);
  const times = allPoints.map(({ time }) => toEpochMs(time));
  const [firstTime, lastTime] = [Math.min(...times), Math.max(...times)];
  const ticks = computeTicks([...allPoints.map(({ value }) => value), limitValue ?? 0]);
  const [left, right] = [MARGIN.left, width - MARGIN.right];
  const scaleTime = createLinearScale(times, left, right);
  const scaleValue = createLinearScale(ticks, height - MARGIN.bottom, MARGIN.top);
  const formatAxisTime =
    toIsoDate(firstTime) === toIsoDate(lastTime) ? formatShortDateTime : formatDate;
  const labelStyle = { fill: theme.colors.textSecondary, fontFamily: fonts.regular, fontSize: 12 };
  const timeLabelStyle = { ...labelStyle, y: height - 4 };

  function renderSeries({ points }: ChartSeries, seriesIndex: number): ReactElement {
    const stroke = getSeriesStroke(theme, seriesIndex);
    const positions = points
      .map(({ time, value }) => ({ x: scaleTime(toEpochMs(time)), y: scaleValue(value) }))
      .sort((first, second) => first.x - second.x);
    return (
      <G key={seriesIndex}>
        {positions.length > 1 && (
          <Polyline
            points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            strokeLinejoin="round"
            {...stroke}
          />
        )}
        {positions.length <= MAX_MARKED_POINT_COUNT &&
          positions.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={stroke.stroke} />
          ))}
      </G>
    );
  }

  return (
    <Svg width={width} height={height}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={scaleValue(tick)}
            y2={scaleValue(tick)}
            stroke={theme.colors.border}
          />
          <SvgText x={left - 8} y={scaleValue(tick) + 4} textAnchor="end" {...labelStyle}>
            {formatQuantity(tick, unit).trim()}
          </SvgText>
        </G>
      ))}
      {limitValue !== undefined && (
        <Line
          x1={left}
          x2={right}
          y1={scaleValue(limitValue)}
          y2={scaleValue(limitValue)}
          {...getLimitStroke(theme)}
        />
      )}
      {series.map(renderSeries)}
      {firstTime === lastTime ? (
        <SvgText x={scaleTime(firstTime)} textAnchor="middle" {...timeLabelStyle}>
          {formatDate(firstTime)}
        </SvgText>
      ) : (
        <G>
          <SvgText x={left} {...timeLabelStyle}>
            {formatAxisTime(firstTime)}
          </SvgText>
          <SvgText x={right} textAnchor="end" {...timeLabelStyle}>
            {formatAxisTime(lastTime)}
          </SvgText>
        </G>
      )}
    </Svg>
  );
}
