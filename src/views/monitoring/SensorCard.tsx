import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import {
  Card,
  Columns,
  IconButton,
  IconTile,
  Metric,
  Notice,
  Row,
  Text,
  useFormat,
} from '../../components';
import { SensorChart } from './SensorChart';
import { useSensorMenu } from './useSensorMenu';

interface SensorCardProps {
  sensor: Schemas['Sensor'];
  canEdit: boolean;
}

export function SensorCard({ sensor, canEdit }: SensorCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatShortDateTime } = useFormat();
  const showMenu = useSensorMenu(sensor);
  const { strikeCount, earthOhm, lastSeenAt } = sensor;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Gauge} tone={sensor.faultReason ? 'alert' : 'primary'} />
        <View style={styles.title}>
          <Text variant="bodyStrong">{sensor.name}</Text>
          <Text variant="caption" color="textSecondary">
            {lastSeenAt
              ? t('monitoring.lastData', { time: formatShortDateTime(lastSeenAt) })
              : t('monitoring.noData')}
          </Text>
        </View>
        {canEdit && (
          <IconButton icon={Ellipsis} label={t('common.actions.more')} onPress={showMenu} />
        )}
      </Row>
      <SensorNotices sensor={sensor} />
      {(strikeCount !== undefined || earthOhm !== undefined) && (
        <Columns minColumnWidth={110}>
          {strikeCount !== undefined && (
            <Metric
              isLarge
              label={t('monitoring.readings.strike_count')}
              value={formatNumber(strikeCount)}
            />
          )}
          {earthOhm !== undefined && (
            <Metric
              isLarge
              label={t('monitoring.readings.earth_ohm')}
              value={formatQuantity(earthOhm, 'Ω')}
            />
          )}
        </Columns>
      )}
      <SensorChart sensor={sensor} />
    </Card>
  );
}

function SensorNotices({ sensor }: { sensor: Schemas['Sensor'] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const { faultReason, faultSince, unmatchedFields, lastTestedAt, lastSeenAt } = sensor;
  return (
    <>
      {faultReason && faultSince !== undefined && (
        <Notice
          tone="alert"
          title={t(`alerts.sensor.faults.${faultReason}`)}
          message={t('monitoring.sensors.faultSince', { time: formatShortDateTime(faultSince) })}
        />
      )}
      {unmatchedFields && (
        <Notice
          tone="due"
          title={t('monitoring.sensors.unmatchedTitle')}
          message={
            unmatchedFields.length > 0
              ? t('monitoring.sensors.unmatchedFields', { fields: unmatchedFields.join(', ') })
              : t('monitoring.sensors.emptyPayload')
          }
        />
      )}
      {lastTestedAt !== undefined && !lastSeenAt && (
        <Notice
          tone="ok"
          message={t('monitoring.sensors.tested', { time: formatShortDateTime(lastTestedAt) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
