import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ValueRow } from '../../components';
import { useSensorActions } from '../../hooks/monitoring/useSensors';
import type { ScreenProps } from '../navigation/types';
import { SensorForm } from './SensorForm';

export function SensorEditorScreen({
  route,
  navigation,
}: ScreenProps<'SensorEditor'>): ReactElement {
  const { t } = useTranslation();
  const { sensor } = route.params;
  const { updateSensor } = useSensorActions(sensor.installationId);
  return (
    <SensorForm
      sensor={sensor}
      submitLabel={t('common.actions.save')}
      saveSensor={(input) => updateSensor(sensor, input)}
      onSaved={() => navigation.goBack()}
    >
      <ListGroup>
        <ValueRow label={t('monitoring.key.url')} value={sensor.ingestUrl} />
      </ListGroup>
    </SensorForm>
  );
}
