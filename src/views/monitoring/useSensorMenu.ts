import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useOverlays } from '../../components';
import { useSensorActions } from '../../hooks/monitoring/useSensors';
import { useCommand } from '../shared/useCommand';

/** Returns the function that opens a sensor's actions. */
export function useSensorMenu(sensor: Schemas['Sensor']): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const { revokeSensor } = useSensorActions(sensor.installationId);
  const runCommand = useCommand();

  function confirmRevocation(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('monitoring.revocation.title', { name: sensor.name }),
        message: t('monitoring.revocation.message'),
        confirmLabel: t('common.actions.remove'),
        isDestructive: true,
      },
      execute: () => revokeSensor(sensor),
    });
  }

  return () =>
    showActionSheet({
      title: sensor.name,
      actions: [
        {
          label: t('monitoring.editor.title'),
          icon: Pencil,
          onPress: () => navigation.navigate('SensorEditor', { sensor }),
        },
        {
          label: t('monitoring.revocation.action'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmRevocation,
        },
      ],
    });
}
