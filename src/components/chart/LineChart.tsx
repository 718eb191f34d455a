import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { toEpochMs } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { spacing, useTheme } from '../theme';
import { useFormat } from '../useFormat';
import { ChartPlot } from './ChartPlot';
import { type ChartSeries, getLimitStroke, getSeriesStroke, type Stroke } from './series';

interface LineChartProps {
  /** The accessible name. */
  label: string;
  unit?: string;
  series: readonly ChartSeries[];
  limit?: { value: number; label: string };
}

const PLOT_HEIGHT = 180;

function LegendItem({ label, stroke }: { label: string; stroke: Stroke }): ReactElement {
  return (
    <Row style={styles.legendItem}>
      <Svg width={22} height={4}>
        <Line x1={0} x2={22} y1={2} y2={2} {...stroke} />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

/** Values over time. The legend gives each series' latest value. Renders nothing without points. */
export function LineChart({
  label,
  unit = '',
  series,
  limit,
}: LineChartProps): ReactElement | null {
  const theme = useTheme();
  const { formatQuantity } = useFormat();
  const [width, setWidth] = useState(0);
  const plottedSeries = series.filter(({ points }) => points.length > 0);

  function formatLegendLabel({ label: seriesLabel, points }: ChartSeries): string {
    const latestPoint = points.reduce((latest, point) =>
      toEpochMs(point.time) >= toEpochMs(latest.time) ? point : latest,
    );
    return joinDetails([seriesLabel, formatQuantity(latestPoint.value, unit).trim()]);
  }

  if (plottedSeries.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <ChartPlot
            series={plottedSeries}
            limitValue={limit?.value}
            unit={unit}
            width={width}
            height={PLOT_HEIGHT}
          />
        )}
      </View>
      <View style={styles.legend}>
        {plottedSeries.map((item, index) => (
          <LegendItem
            key={index}
            label={formatLegendLabel(item)}
            stroke={getSeriesStroke(theme, index)}
          />
        ))}
        {limit && <LegendItem label={limit.label} stroke={getLimitStroke(theme)} />}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { maxWidth: '100%' },
});
