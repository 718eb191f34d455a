import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button, ListGroup, Notice, Screen, Text, ValueRow } from '../../components';
import { useSensorActions } from '../../hooks/monitoring/useSensors';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../navigation/types';
import { useCommand } from '../shared/useCommand';
import { SensorForm } from './SensorForm';

export function SensorPairingScreen({
  route,
  navigation,
}: ScreenProps<'SensorPairing'>): ReactElement {
  const { t } = useTranslation();
  const { pairSensor } = useSensorActions(route.params.installationId);
  // The key is held only here, never in a cache or in the navigation state.
  const [pairing, setPairing] = useState<Schemas['SensorPairing']>();
  return pairing ? (
    <SensorKey pairing={pairing} onDone={() => navigation.goBack()} />
  ) : (
    <SensorForm
      submitLabel={t('monitoring.key.create')}
      saveSensor={pairSensor}
      onSaved={setPairing}
    />
  );
}

interface SensorKeyProps {
  pairing: Schemas['SensorPairing'];
  onDone: () => void;
}

function SensorKey({ pairing: { sensor, key }, onDone }: SensorKeyProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const runCommand = useCommand();
  const settingsText = `${sensor.name}\nPOST ${sensor.ingestUrl}\nAuthorization: Bearer ${key}`;
  const actions = (
    <>
      <Button
        variant="secondary"
        label={t('common.actions.share')}
        onPress={() => runCommand({ execute: () => share.shareText(settingsText) })}
      />
      <Button label={t('common.actions.done')} onPress={onDone} />
    </>
  );
  return (
    <Screen actions={actions}>
      <Notice tone="due" title={t('monitoring.key.title')} message={t('monitoring.key.message')} />
      <Text>{t(sensor.deviceEui ? 'monitoring.key.thingsStack' : 'monitoring.key.json')}</Text>
      <ListGroup>
        <ValueRow label={t('monitoring.key.url')} value={sensor.ingestUrl} />
        <ValueRow label={t('monitoring.key.header')} value={`Bearer ${key}`} />
      </ListGroup>
    </Screen>
  );
}
