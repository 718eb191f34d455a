import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section, Text } from '../../components';
import { useSensors } from '../../hooks/monitoring/useSensors';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { SectionStatus } from './SectionStatus';
import { SensorCard } from './SensorCard';

export function InstallationSensorSection({
  installationId,
}: {
  installationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const installation = useCachedRecord('installation', installationId);
  const canEdit = useCachedRecord('site', installation?.siteId)?.permissions.canEdit ?? false;
  const query = useSensors(installationId);
  const isEmpty = query.data?.length === 0;
  const canPair = canEdit && !query.isOffline;
  if (query.isNotFound || (isEmpty && !canPair)) {
    return null;
  }
  const pairAction = {
    label: t('monitoring.sensors.pair'),
    onPress: () => navigation.navigate('SensorPairing', { installationId }),
  };
  return (
    <Section title={t('monitoring.sensors.title')} action={canPair ? pairAction : undefined}>
      <SectionStatus query={query} />
      {query.data?.map((sensor) => (
        <SensorCard key={sensor.id} sensor={sensor} canEdit={canEdit} />
      ))}
      {isEmpty && (
        <Card>
          <Text variant="caption" color="textSecondary">
            {t('monitoring.sensors.empty')}
          </Text>
        </Card>
      )}
    </Section>
  );
}
