import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { LineChart, SegmentedControl, useFormat } from '../../components';
import { useSensorReadings } from '../../hooks/monitoring/useSensors';
import { useInspectionRules } from '../../hooks/records/useInspectionRules';

const CHARTED_KINDS = ['strike_count', 'earth_ohm'] as const;

export function SensorChart({ sensor }: { sensor: Schemas['Sensor'] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { data: readings = [] } = useSensorReadings(sensor);
  const { data: rules } = useInspectionRules();
  const [selectedKind, setSelectedKind] = useState<(typeof CHARTED_KINDS)[number]>('earth_ohm');
  const options = CHARTED_KINDS.map((kind) => ({
    value: kind,
    label: t(`monitoring.readings.${kind}`),
    points: readings.filter((reading) => reading.kind === kind),
  })).filter(({ points }) => points.length > 0);
  const series = options.find(({ value }) => value === selectedKind) ?? options.at(0);
  if (!series) {
    return null;
  }
  const isEarth = series.value === 'earth_ohm';
  const earthLimit = rules && {
    value: rules.earthLimitOhm,
    label: t('installations.history.limit', { limit: formatQuantity(rules.earthLimitOhm, 'Ω') }),
  };
  return (
    <>
      {options.length > 1 && (
        <SegmentedControl
          label={t('monitoring.sensors.chart')}
          options={options}
          value={series.value}
          onChange={setSelectedKind}
        />
      )}
      <LineChart
        label={series.label}
        unit={isEarth ? 'Ω' : undefined}
        series={[series]}
        limit={isEarth ? earthLimit : undefined}
      />
    </>
  );
}
