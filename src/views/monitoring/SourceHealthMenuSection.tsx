import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, Section } from '../../components';
import { useSourceHealth } from '../../hooks/monitoring/useMonitoring';

export function SourceHealthMenuSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useSourceHealth();
  const lacksData = data?.length === 0 || data?.some(({ source }) => !source.isLive);
  return (
    <Section title={t('monitoring.title')}>
      <ListGroup>
        <ListRow
          icon={Radio}
          title={t('monitoring.health.title')}
          trailing={
            lacksData && (
              <Badge tone="alert" icon={TriangleAlert} label={t('monitoring.sources.down')} />
            )
          }
          hasChevron
          onPress={() => navigation.navigate('SourceHealth')}
        />
      </ListGroup>
    </Section>
  );
}
